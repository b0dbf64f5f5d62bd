import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../../components/atoms/IconButton';
import { RunnerHeader } from '../../../../components/organisms/RunnerHeader';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import type { Item } from '../../../../services/api/types';
import { undoLastGrade } from '../../../../store/practice/gradeThunks';
import { getStepPosition } from '../../../../store/practice/runResults';
import { endPractice } from '../../../../store/practice/stepThunks';
import { BookmarkButton } from '../../components/BookmarkButton';

interface PracticeHeaderProps {
  /** Null on a flashcard step. */
  item: Item | null;
}

export const PracticeHeader = memo(function PracticeHeader({
  item,
}: PracticeHeaderProps): ReactElement {
  const { t } = useTranslation('practice');
  const dispatch = useAppDispatch();
  const position = useAppSelector(({ practice: { run } }) => (run ? getStepPosition(run) : 1));
  const targetCount = useAppSelector(({ practice: { run } }) => run?.targetCount ?? 1);
  const canUndo = useAppSelector(({ practice: { run } }) => Boolean(run?.gradeUndo));

  return (
    <RunnerHeader
      position={position}
      // An upgrade or a new day during a run lifts the cap that limited `targetCount`.
      totalCount={Math.max(position, targetCount)}
      onEnd={() => dispatch(endPractice())}
      action={
        <>
          {(canUndo || !item) && (
            <IconButton
              icon={Undo2}
              label={t('flashcard.undo')}
              isDisabled={!canUndo}
              onPress={() => dispatch(undoLastGrade())}
            />
          )}
          {item && <BookmarkButton item={item} />}
        </>
      }
    />
  );
});
