import { startAdaptivePractice } from '../src/store/practice/adaptiveThunks';
import { checkAnswer } from '../src/store/practice/answerThunks';
import { draftChanged } from '../src/store/practice/slice';
import { advancePractice } from '../src/store/practice/stepThunks';
import { submitTest } from '../src/store/testRuns/submissionThunks';
import { changeTestAnswer, showTestItem, startTest } from '../src/store/testRuns/thunks';
import { EMPTY_ANSWER_DRAFT } from '../src/utils/answerDraft';
import type { TestApp } from './launchTestApp';

type App = Pick<TestApp, 'clock' | 'store'>;

const ANSWER_DURATION_MS = 10_000;

// Drafts for the items of `buildItem`.
export const CORRECT_DRAFT = { ...EMPTY_ANSWER_DRAFT, selectedKeys: ['B'] };
export const WRONG_DRAFT = { ...EMPTY_ANSWER_DRAFT, selectedKeys: ['A'] };

/** Answers the current practice question and stays on its feedback. */
export function answerQuestion({ clock, store }: App, draft = CORRECT_DRAFT) {
  clock.advanceTime(ANSWER_DURATION_MS);
  store.dispatch(draftChanged(draft));
  store.dispatch(checkAnswer());
  return store.getState().practice.run.answers.at(-1).outcome;
}

/** Starts adaptive practice and answers `answerCount` questions. */
export async function practiceQuestions(app: App, answerCount: number, draft = CORRECT_DRAFT) {
  await app.store.dispatch(startAdaptivePractice());
  for (let index = 0; index < answerCount; index += 1) {
    answerQuestion(app, draft);
    app.store.dispatch(advancePractice());
  }
}

/** Answers the first `answerCount` items of a test and shows the item after them. */
export function answerTestItems(
  { clock, store }: App,
  sessionId: string,
  answerCount: number,
  draft = CORRECT_DRAFT,
) {
  const itemIds = store.getState().testRuns[sessionId]?.session.itemIds ?? [];
  for (const [index, itemId] of itemIds.slice(0, answerCount).entries()) {
    clock.advanceTime(ANSWER_DURATION_MS);
    store.dispatch(changeTestAnswer(sessionId, itemId, draft));
    store.dispatch(showTestItem(sessionId, index + 1));
  }
}

/** Answers every item of a PNLE test with `draft`, submits it and returns its session id. */
export async function completeTest(app: App, kind: 'diagnostic' | 'mock', draft = CORRECT_DRAFT) {
  const { id, itemIds } = await app.store.dispatch(startTest({ examId: 'pnle', kind }));
  answerTestItems(app, id, itemIds.length, draft);
  app.store.dispatch(submitTest(id));
  return id;
}
