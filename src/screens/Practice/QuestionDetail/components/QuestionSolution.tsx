import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { gradeAnswer } from '../../../../../engine/src/index.ts';
import { Badge } from '../../../../components/atoms/Badge';
import { QuestionView } from '../../../../components/organisms/question/QuestionView';
import type { PracticeParamList } from '../../../../navigation/routes/practiceRoutes';
import { DomainBadge } from '../../../common/DomainBadge';
import { RationaleActions } from '../../components/RationaleActions';

function VerdictBadge({ isCorrect }: { isCorrect: boolean }): ReactElement {
  const { t } = useTranslation('practice', { keyPrefix: 'detail' });
  return isCorrect ? (
    <Badge tone="success" icon={Check} label={t('correct')} />
  ) : (
    <Badge tone="danger" icon={X} label={t('wrong')} />
  );
}

export function QuestionSolution({
  item,
  answer,
  choiceOrder,
}: PracticeParamList['QuestionDetail']): ReactElement {
  const correctAnswer = item.numericAnswer ?? item.correctKeys;
  const hasAnswer = answer !== undefined && answer !== null;
  return (
    <QuestionView
      item={item}
      choiceOrder={choiceOrder}
      submittedAnswer={answer === undefined ? correctAnswer : answer}
      tags={
        <>
          <DomainBadge domainId={item.domainId} />
          {hasAnswer && <VerdictBadge isCorrect={gradeAnswer(item, answer)} />}
        </>
      }
      rationaleActions={<RationaleActions item={item} />}
    />
  );
}
