import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../../components/atoms/Badge';
import { useAppSelector } from '../../../../hooks/useStore';
import type { Item } from '../../../../services/api/types';
import type { RootState } from '../../../../store/types';
import { QuestionCard } from '../../../common/QuestionCard';

const STATUS_TONES = { unseen: 'info', missed: 'danger', correct: 'success' } as const;

function selectAnswerStatus(state: RootState, item: Item): keyof typeof STATUS_TONES {
  const seenItem = state.progress.byExamId[item.examId]?.seenItems[item.id];
  if (!seenItem) {
    return 'unseen';
  }
  return seenItem.isMissed ? 'missed' : 'correct';
}

export function BookmarkCard({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation('library');
  const status = useAppSelector(state => selectAnswerStatus(state, item));
  const statusLabel = t(`bookmarks.status.${status}`);
  return (
    <QuestionCard
      question={{ item }}
      description={statusLabel}
      badge={<Badge tone={STATUS_TONES[status]} label={statusLabel} />}
    />
  );
}
