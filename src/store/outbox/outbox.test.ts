import { refuseRequest } from '../../../test/api/rows';
import { launchTestApp } from '../../../test/launchTestApp';
import { answerQuestion, practiceQuestions } from '../../../test/studyActions';
import { selectTodayAnswerCount } from '../progress/selectors';
import { synchronize } from '../sync/thunks';
import { selectPendingAnswerCount, selectRejectedEntries } from './selectors';

async function practiceWithoutServer(answerCount, networkMode = 'offline') {
  const app = await launchTestApp();
  app.device.setNetworkMode(networkMode);
  await practiceQuestions(app, answerCount);
  await app.store.dispatch(synchronize());
  return { ...app, answers: app.store.getState().practice.run.answers };
}

async function reconnectDevice({ device, store }) {
  device.setNetworkMode('online');
  await store.dispatch(synchronize());
}

it('uploads offline answers once, in order', async () => {
  const app = await practiceWithoutServer(5);

  await reconnectDevice(app);

  expect(app.account.events.map(({ id }) => id)).toEqual(app.answers.map(({ id }) => id));
});

it('uploads consecutive answers in one request', async () => {
  const app = await practiceWithoutServer(5);

  await reconnectDevice(app);

  expect(app.api.requestLog.filter(line => line === 'post /attempts')).toHaveLength(1);
});

it.each(['offline', 'unresponsive', 'captivePortal'])(
  'keeps every answer while the network is %s',
  async networkMode => {
    const { store } = await practiceWithoutServer(3, networkMode);

    expect(selectPendingAnswerCount(store.getState())).toBe(3);
  },
);

it.each([429, 500, 503])('keeps every answer after status %i', async status => {
  const app = await practiceWithoutServer(3);
  app.api.addRoute('post', '/attempts', () => refuseRequest(status, 'service_unavailable'));

  await reconnectDevice(app);

  expect(selectPendingAnswerCount(app.store.getState())).toBe(3);
});

it('counts an answer once when its response is lost', async () => {
  const app = await launchTestApp();
  await practiceQuestions(app, 0);
  await app.store.dispatch(synchronize());
  app.device.setNetworkMode('responsesLost');
  await practiceQuestions(app, 1);
  await app.store.dispatch(synchronize());

  await reconnectDevice(app);

  const { masteryByDomainId } = app.store.getState().progress.byExamId.pnle.summary;
  expect(Object.values(masteryByDomainId)).toMatchObject([{ theta: 0.2, attemptCount: 1 }]);
});

describe('an answer to an item that the server does not know', () => {
  async function uploadWithUnknownItem() {
    const app = await practiceWithoutServer(5);
    app.api.items = app.api.items.filter(({ id }) => id !== app.answers[1].item.id);
    await reconnectDevice(app);
    return app.store.getState();
  }

  it('is set aside with the reason', async () => {
    expect(selectRejectedEntries(await uploadWithUnknownItem())).toMatchObject([
      { reason: 'unknown_item' },
    ]);
  });

  it('does not block the other answers', async () => {
    expect(selectPendingAnswerCount(await uploadWithUnknownItem())).toBe(0);
  });

  it("is removed from the phone's progress", async () => {
    expect(selectTodayAnswerCount(await uploadWithUnknownItem())).toBe(4);
  });
});

it('sets aside only the malformed answer of a refused batch', async () => {
  const app = await practiceWithoutServer(3);
  const malformedId = app.answers[1].id;
  app.api.addRoute('post', '/attempts', ({ body }) => ({
    results: body.attempts.map(({ id }) =>
      id === malformedId ? refuseRequest(422, 'validation_failed') : { id, status: 'stored' },
    ),
  }));

  await reconnectDevice(app);

  expect(selectRejectedEntries(app.store.getState())).toMatchObject([
    { mutation: { attempt: { id: malformedId } } },
  ]);
});

describe('automatic uploads', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('uploads after each answer', async () => {
    const app = await launchTestApp();

    await practiceQuestions(app, 1);
    await jest.advanceTimersByTimeAsync(0);

    expect(app.account.events).toHaveLength(1);
  });

  it('uploads on reconnect', async () => {
    const app = await practiceWithoutServer(1);

    app.device.setNetworkMode('online');
    await jest.advanceTimersByTimeAsync(0);

    expect(app.account.events).toHaveLength(1);
  });

  it('retries on a timer when the phone reported no lost connection', async () => {
    const app = await practiceWithoutServer(1, 'unresponsive');
    app.device.setNetworkMode('online');

    await jest.advanceTimersByTimeAsync(10_000);

    expect(app.account.events).toHaveLength(1);
  });

  it('uploads an answer given during a retry, after that retry has uploaded', async () => {
    const app = await practiceWithoutServer(1, 'unresponsive');
    app.device.setNetworkMode('online');
    app.api.addRoute('get', '/entitlements', ({ account }) => {
      answerQuestion(app);
      return account.entitlement;
    });

    await jest.advanceTimersByTimeAsync(10_000);

    expect(app.account.events).toHaveLength(2);
  });

  it('retries at most once a minute during a long outage', async () => {
    const app = await practiceWithoutServer(1, 'responsesLost');
    await jest.advanceTimersByTimeAsync(600_000);
    app.api.requestLog.length = 0;

    await jest.advanceTimersByTimeAsync(600_000);

    expect(app.api.requestLog.length).toBeLessThanOrEqual(10);
  });
});
