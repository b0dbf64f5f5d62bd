import { Fragment, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Answer } from '../../../../engine/src/index.ts';
import { useTheme } from '../../../theme';
import { type AnswerDraft, EMPTY_ANSWER_DRAFT } from '../../../utils/answerDraft';
import { Card } from '../../atoms/Card';
import { Deferred } from '../../atoms/Deferred';
import { Row } from '../../atoms/Row';
import { Stack } from '../../atoms/Stack';
import { Callout } from '../../molecules/Callout';
import { MarkdownText } from '../markdown/MarkdownText';
import { ChoiceList } from './ChoiceList';
import { NumericField } from './NumericField';
import { NumericKeypad } from './NumericKeypad';
import { NumericResult } from './NumericResult';
import { PassageCard } from './PassageCard';
import type { QuestionItem } from './QuestionItem';
import { type ExamTools, QuestionTools } from './QuestionTools';
import { RationaleCard } from './RationaleCard';

export interface QuestionViewProps extends ExamTools {
  item: QuestionItem;
  /** Choice keys in display order. Defaults to the item's own order. */
  choiceOrder?: string[];
  draft?: AnswerDraft;
  onChangeDraft?: (draft: AnswerDraft) => void;
  /** Undefined while answering. An answer, or null for "unanswered", shows the key and rationale. */
  submittedAnswer?: Answer | null;
  tags?: ReactNode;
  /** Shown under the tools, until the answer is submitted. */
  toolActions?: ReactNode;
  rationaleActions?: ReactNode;
  /** True when the screen pins its own `NumericKeypad`. */
  isKeypadHidden?: boolean;
  /** Receives the rationale's offset from the top of this view whenever it changes. */
  onRationaleLayout?: (offsetY: number) => void;
}

export function QuestionView({
  item,
  choiceOrder = [],
  draft = EMPTY_ANSWER_DRAFT,
  onChangeDraft,
  submittedAnswer,
  tags,
  toolActions,
  rationaleActions,
  isKeypadHidden = false,
  onRationaleLayout,
  ...examTools
}: QuestionViewProps): ReactElement {
  const { t } = useTranslation('question');
  const { spacing } = useTheme();
  const [crossOutItemId, setCrossOutItemId] = useState<string | null>(null);
  const isCrossOutMode = crossOutItemId === item.id;
  const isGraded = submittedAnswer !== undefined;
  const isNumeric = item.type === 'numeric';

  // The passage is keyed by its text, so it keeps its scroll position across the items that share it.
  return (
    <Stack>
      {tags ? <Row shouldWrap>{tags}</Row> : null}
      {item.passage && (
        <PassageCard key={item.passage.text} title={item.passage.title} text={item.passage.text} />
      )}
      <Stack style={{ marginBottom: spacing.xs }}>
        <MarkdownText text={item.stem} variant="stem" />
      </Stack>
      {submittedAnswer === null && <Callout tone="warning" message={t('unanswered')} />}
      <Fragment key={item.id}>
        {!isNumeric && (
          <ChoiceList
            item={item}
            choiceOrder={choiceOrder}
            draft={draft}
            onChangeDraft={onChangeDraft}
            submittedAnswer={submittedAnswer}
            isCrossOutMode={isCrossOutMode}
          />
        )}
        {isNumeric && isGraded && <NumericResult item={item} submittedAnswer={submittedAnswer} />}
        {isNumeric && !isGraded && <NumericField text={draft.numericText} unit={item.unit} />}
        {isNumeric && !isGraded && !isKeypadHidden && (
          <Card padding="compact">
            <NumericKeypad
              text={draft.numericText}
              onChangeText={numericText => onChangeDraft?.({ ...draft, numericText })}
            />
          </Card>
        )}
        {isGraded && (
          <RationaleCard
            rationale={item.rationale}
            actions={rationaleActions}
            onLayout={event => onRationaleLayout?.(event.nativeEvent.layout.y)}
          />
        )}
      </Fragment>
      {!isGraded && (
        <Deferred>
          <QuestionTools
            key={item.id}
            {...examTools}
            actions={toolActions}
            canCrossOut={!isNumeric}
            isCrossOutMode={isCrossOutMode}
            onToggleCrossOutMode={() => setCrossOutItemId(isCrossOutMode ? null : item.id)}
          />
        </Deferred>
      )}
    </Stack>
  );
}
