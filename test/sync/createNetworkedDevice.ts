import { createApiClient } from '../../src/services/api/apiClient';
import { createQueryClient } from '../../src/services/api/queryClient';
import type { Item, SignInResult } from '../../src/services/api/types';
import type { Clock } from '../../src/services/types';
import { loadStoredState } from '../../src/store/auth/thunks';
import { createStore } from '../../src/store/createStore';
import { startAdaptivePractice } from '../../src/store/practice/adaptiveThunks';
import { checkAnswer } from '../../src/store/practice/answerThunks';
import { draftChanged } from '../../src/store/practice/slice';
import { advancePractice } from '../../src/store/practice/stepThunks';
import { createAnswerDraft } from '../../src/utils/answerDraft';
import { createMemoryDatabases, createMemoryTokenStorage } from '../createMemoryStorage';
import { createMockDeviceServices } from '../createMockDeviceServices';
import { terminateApp } from '../terminateApp';

function buildAnswer({ choices, correctKeys, numericAnswer }: Item, isCorrect: boolean) {
  if (isCorrect) {
    return numericAnswer ?? correctKeys;
  }
  if (numericAnswer !== null) {
    return numericAnswer + 1_000;
  }
  return choices
    .map(({ key }) => key)
    .filter(key => !correctKeys.includes(key))
    .slice(0, 1);
}

/** The real store and API client, talking HTTP to `apiUrl`. */
export async function createNetworkedDevice(
  apiUrl: string,
  { token, user }: SignInResult,
  clock: Clock,
) {
  const deviceServices = {
    ...createMockDeviceServices(),
    clock,
    openStorage: createMemoryDatabases(),
    tokenStorage: createMemoryTokenStorage({ userId: user.id, token }),
  };

  async function launchApp() {
    const apiClient = createApiClient(apiUrl);
    // Node's axios would otherwise send loopback requests to a proxy named in the environment.
    apiClient.http.defaults.proxy = false;
    const store = createStore({ ...deviceServices, apiClient, queryClient: createQueryClient() });
    await store.dispatch(loadStoredState());
    return store;
  }

  const device = {
    store: await launchApp(),
    stopApp: () => device.store.dispatch(terminateApp()),

    async restartApp() {
      await device.stopApp();
      device.store = await launchApp();
    },

    /** Answers the next adaptive question and returns the attempt's id. */
    async answerQuestion(isCorrect: boolean) {
      const { dispatch, getState } = device.store;
      const startResult = await dispatch(startAdaptivePractice());
      const step = getState().practice.run?.step;
      if (step?.type !== 'question') {
        throw new Error(`Expected a question, received ${startResult}`);
      }
      dispatch(draftChanged(createAnswerDraft(buildAnswer(step.item, isCorrect))));
      dispatch(checkAnswer());
      dispatch(advancePractice());
      return step.id;
    },
  };
  return device;
}
