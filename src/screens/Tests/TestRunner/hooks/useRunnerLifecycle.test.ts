import { act, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { renderRoute } from '../../../../../test/renderApp';
import { answerTestItems } from '../../../../../test/studyActions';
import { getTestRun, joinOnSecondDevice, launchWithTest } from '../../../../../test/testRunActions';
import { synchronize } from '../../../../store/sync/thunks';
import { listTestAnswers } from '../../../../store/testRuns/testRun';
import { saveTestDrafts } from '../../../../store/testRuns/thunks';

async function foregroundApp() {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener('active')));
}

it("merges another phone's drafts on returning to the foreground", async () => {
  const app = await launchWithTest('diagnostic');
  const { sessionId } = app;
  await renderRoute(app, 'DiagnosticRunner', { sessionId });
  const secondApp = await joinOnSecondDevice(app, 'diagnostic');
  answerTestItems(secondApp, sessionId, 3);
  secondApp.store.dispatch(saveTestDrafts(sessionId));
  await secondApp.store.dispatch(synchronize());

  await foregroundApp();

  await waitFor(() => expect(listTestAnswers(getTestRun(app, sessionId))).toHaveLength(3));
});
