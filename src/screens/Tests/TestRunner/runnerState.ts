import type { Exam, Item } from '../../../services/api/types';
import { isTestOpen } from '../../../store/testRuns/testRun';
import type { TestRun } from '../../../store/testRuns/types';
import type { RootState } from '../../../store/types';
import { EMPTY_ANSWER_DRAFT, parseAnswerDraft } from '../../../utils/answerDraft';

/** Leaves out the run's clock, so that storing the clock does not render the runner. */
export interface RunnerState extends Pick<
  TestRun,
  'session' | 'items' | 'responsesByItemId' | 'currentItemIndex'
> {
  exam: Exam;
  item: Item;
  choiceOrder: string[] | undefined;
}

export interface ItemStatus {
  itemIndex: number;
  isAnswered: boolean;
  isFlagged: boolean;
}

/** Null once the test is over. */
export function selectRunnerState(state: RootState, sessionId: string): RunnerState | null {
  const run = state.testRuns[sessionId];
  if (!run || !isTestOpen(run)) {
    return null;
  }
  const { session, items, responsesByItemId, currentItemIndex } = run;
  const exam = state.exams.examsById[session.examId];
  const item = items[currentItemIndex];
  if (!exam || !item) {
    return null;
  }
  const choiceOrder = run.choiceOrdersByItemId[item.id];
  return { session, items, responsesByItemId, currentItemIndex, exam, item, choiceOrder };
}

export function listItemStatuses({ session, items, responsesByItemId }: RunnerState): ItemStatus[] {
  return items.map(({ id, type }, itemIndex) => ({
    itemIndex,
    isAnswered: parseAnswerDraft(type, responsesByItemId[id]?.draft ?? EMPTY_ANSWER_DRAFT) !== null,
    isFlagged: session.flagged.includes(id),
  }));
}
