import { answerTestItems, WRONG_DRAFT } from '../../../test/studyActions';
import { joinOnSecondDevice, launchWithTest } from '../../../test/testRunActions';
import { EMPTY_ANSWER_DRAFT } from '../../utils/answerDraft';
import { synchronize } from '../sync/thunks';
import { submitTest } from './submissionThunks';
import { saveTestDrafts } from './thunks';

async function saveDrafts({ store }, sessionId) {
  store.dispatch(saveTestDrafts(sessionId));
  await store.dispatch(synchronize());
}

async function submitAndSync({ store }, sessionId) {
  store.dispatch(submitTest(sessionId));
  await store.dispatch(synchronize());
}

/** The first phone answers two questions wrongly, and the second then joins the mock. */
async function startSharedMock() {
  const firstApp = await launchWithTest('mock');
  const { sessionId } = firstApp;
  answerTestItems(firstApp, sessionId, 2, WRONG_DRAFT);
  await saveDrafts(firstApp, sessionId);
  const secondApp = await joinOnSecondDevice(firstApp, 'mock');
  return { firstApp, secondApp, sessionId };
}

it("counts the other phone's later answers when a stale phone submits", async () => {
  const { firstApp, secondApp, sessionId } = await startSharedMock();
  answerTestItems(secondApp, sessionId, 20);
  await saveDrafts(secondApp, sessionId);

  await submitAndSync(firstApp, sessionId);

  expect(firstApp.store.getState().testRuns[sessionId].session.result.correctCount).toBe(20);
});

it('keeps an answer cleared on one phone when the other submits', async () => {
  const { firstApp, secondApp, sessionId } = await startSharedMock();
  answerTestItems(secondApp, sessionId, 1, EMPTY_ANSWER_DRAFT);
  await saveDrafts(secondApp, sessionId);

  await submitAndSync(firstApp, sessionId);

  expect(firstApp.account.sessions[sessionId].answers).toHaveLength(1);
});

it('downloads the whole progress after a submission, so that no answer stays applied twice', async () => {
  const { firstApp, secondApp, sessionId } = await startSharedMock();
  await submitAndSync(secondApp, sessionId);
  await firstApp.store.dispatch(synchronize());
  const sendGetRequest = jest.spyOn(firstApp.services.apiClient.http, 'get');

  await submitAndSync(firstApp, sessionId);

  expect(sendGetRequest).toHaveBeenCalledWith('/progress', { params: { cursor: 0 } });
});
