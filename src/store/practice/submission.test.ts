import { launchTestApp } from '../../../test/launchTestApp';
import { CORRECT_DRAFT, WRONG_DRAFT } from '../../../test/studyActions';
import { selectTodayAnswerCount } from '../progress/selectors';
import { startAdaptivePractice, startDomainPractice } from './adaptiveThunks';
import { recordSubmittedAnswer } from './answerThunks';
import { answerSubmitted, draftChanged } from './slice';
import { endPractice } from './stepThunks';

async function launchWithDraft() {
  const { store } = await launchTestApp();
  await store.dispatch(startAdaptivePractice());
  store.dispatch(draftChanged(WRONG_DRAFT));
  return store;
}

describe('an answer that is submitted and not recorded yet', () => {
  async function launchWithSubmittedAnswer() {
    const store = await launchWithDraft();
    store.dispatch(answerSubmitted(store.getState().practice.run.step.id));
    return store;
  }

  it('cannot be changed', async () => {
    const store = await launchWithSubmittedAnswer();

    store.dispatch(draftChanged(CORRECT_DRAFT));
    store.dispatch(recordSubmittedAnswer());

    expect(store.getState().practice.run.answers).toMatchObject([{ outcome: { answer: ['A'] } }]);
  });

  it('is recorded when the run ends', async () => {
    const store = await launchWithSubmittedAnswer();

    store.dispatch(endPractice());

    expect(selectTodayAnswerCount(store.getState())).toBe(1);
  });

  it('is recorded when another run starts', async () => {
    const store = await launchWithSubmittedAnswer();

    await store.dispatch(startDomainPractice('pnle-d2'));

    expect(selectTodayAnswerCount(store.getState())).toBe(1);
  });
});

it('does not record a draft that was not submitted when the run ends', async () => {
  const store = await launchWithDraft();

  store.dispatch(endPractice());

  expect(selectTodayAnswerCount(store.getState())).toBe(0);
});
