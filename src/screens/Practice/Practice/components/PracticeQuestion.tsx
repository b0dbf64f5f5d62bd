import { memo, type ReactElement } from 'react';

import {
  QuestionView,
  type QuestionViewProps,
} from '../../../../components/organisms/question/QuestionView';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import type { Item } from '../../../../services/api/types';
import { selectDomainsById } from '../../../../store/exams/selectors';
import { draftChanged } from '../../../../store/practice/slice';
import type { QuestionStep } from '../../../../store/practice/types';
import { ReportProblemButton } from '../../../common/ReportProblemButton';
import { RationaleActions } from '../../components/RationaleActions';
import { QuestionTags } from './QuestionTags';

interface PracticeQuestionProps extends QuestionViewProps {
  item: Item;
  reason: QuestionStep['reason'];
}

export const PracticeQuestion = memo(function PracticeQuestion({
  item,
  reason,
  ...viewProps
}: PracticeQuestionProps): ReactElement {
  const dispatch = useAppDispatch();
  const domain = useAppSelector(state => selectDomainsById(state)[item.domainId]);
  const hasLabValues = useAppSelector(state => state.exams.examsById[item.examId]?.hasLabValues);
  return (
    <QuestionView
      {...viewProps}
      item={item}
      calculator={domain?.calculator}
      hasLabValues={hasLabValues}
      tags={domain && <QuestionTags domainName={domain.shortName} reason={reason} />}
      toolActions={<ReportProblemButton item={item} variant="link" />}
      rationaleActions={<RationaleActions item={item} />}
      onChangeDraft={draft => dispatch(draftChanged(draft))}
    />
  );
});
