import { getToken, insertAccount, refuseRequest } from '../../../test/api/rows';
import { buildUser } from '../../../test/builders';
import { launchTestApp } from '../../../test/launchTestApp';
import { practiceQuestions } from '../../../test/studyActions';
import { selectPendingAnswerCount } from '../outbox/selectors';
import { settingsChanged } from '../settings/slice';
import { synchronize } from '../sync/thunks';
import { completeSignIn, eraseLocalUserData, signOut } from './thunks';

async function signInAs(store, { user }) {
  await store.dispatch(completeSignIn({ token: getToken(user), user }));
  await store.dispatch(synchronize());
}

async function signOutWithUnsyncedAnswers() {
  const app = await launchTestApp();
  app.device.setNetworkMode('offline');
  await practiceQuestions(app, 3);
  await app.store.dispatch(signOut());
  app.device.setNetworkMode('online');
  return app;
}

it('uploads unsynced answers when their owner signs in again', async () => {
  const { account, store } = await signOutWithUnsyncedAnswers();

  await signInAs(store, account);

  expect(account.events).toHaveLength(3);
});

describe('another person who signs in', () => {
  it("does not upload the first person's answers", async () => {
    const { api, store } = await signOutWithUnsyncedAnswers();

    await signInAs(store, insertAccount(api, buildUser({ id: 'user-miguel' })));

    expect(api.requestLog).not.toContain('post /attempts');
  });

  it("does not see the first person's progress", async () => {
    const { api, store } = await signOutWithUnsyncedAnswers();

    await signInAs(store, insertAccount(api, buildUser({ id: 'user-miguel' })));

    expect(store.getState().progress.byExamId).toEqual({});
  });
});

describe('a 401', () => {
  async function launchWithExpiredToken() {
    const app = await launchTestApp();
    app.api.addRoute('post', '/attempts', () => refuseRequest(401, 'unauthorized'));
    await practiceQuestions(app, 3);
    await app.store.dispatch(synchronize());
    return app;
  }

  it('signs out and records why', async () => {
    const { store } = await launchWithExpiredToken();

    expect(store.getState().auth).toEqual({ status: 'signedOut', signOutReason: 'expired' });
  });

  it('keeps the outbox for the next sign-in', async () => {
    const { account, device, store } = await launchWithExpiredToken();
    device.setNetworkMode('offline');

    await signInAs(store, account);

    expect(selectPendingAnswerCount(store.getState())).toBe(3);
  });
});

describe('signing out', () => {
  it('removes the token from the keychain', async () => {
    const { services, store } = await launchTestApp();

    await store.dispatch(signOut());

    expect(await services.tokenStorage.getCredentials()).toBeNull();
  });

  it('revokes the token on the server', async () => {
    const { api, store } = await launchTestApp();

    await store.dispatch(signOut());

    expect(api.requestLog).toContain('post /auth/sign-out');
  });

  it('clears the query cache', async () => {
    const { services, store } = await launchTestApp();
    services.queryClient.setQueryData(['history'], ['answer']);

    await store.dispatch(signOut());

    expect(services.queryClient.getQueryData(['history'])).toBeUndefined();
  });
});

it("erases the user's stored state after account deletion", async () => {
  const { services, store } = await launchTestApp();
  const storage = services.openStorage('user-user-bea');

  await store.dispatch(eraseLocalUserData('user-bea'));

  expect(await storage.getAllKeys()).toEqual([]);
});

it('records the disclaimer, accepted before sign-in, on the account', async () => {
  const { account, store } = await launchTestApp({
    isSignedIn: false,
    user: { disclaimerAcceptedAt: null },
  });
  store.dispatch(settingsChanged({ disclaimerAcceptedAt: '2027-01-10T16:00:00.000Z' }));

  await signInAs(store, { user: { ...account.user } });

  expect(account.user.disclaimerAcceptedAt).toBe('2027-01-10T16:00:00.000Z');
});
