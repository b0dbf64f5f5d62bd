import { buildExam, TEST_TIME } from '../../../test/builders';
import { launchTestApp } from '../../../test/launchTestApp';
import { practiceQuestions } from '../../../test/studyActions';
import { getLocalDate } from '../../utils/localDate';
import { loadStoredState } from '../auth/thunks';
import { downloadExam } from '../itemCache/thunks';
import { selectPendingAnswerCount } from '../outbox/selectors';
import { synchronize } from '../sync/thunks';

function buildAttemptEvents(items, attemptCount) {
  return Array.from({ length: attemptCount }, (_, index) => {
    const { id: itemId, examId, domainId } = items[index % items.length];
    const occurredAt = TEST_TIME - (attemptCount - index) * 1_200_000;
    const fields = { difficulty: 0, guessRate: 0.25, confidence: null, sessionKind: 'adaptive' };
    const localDate = getLocalDate(occurredAt);
    return {
      ...fields,
      kind: 'attempt',
      id: `attempt-${index}`,
      examId,
      itemId,
      domainId,
      isCorrect: index % 3 > 0,
      occurredAt,
      localDate,
    };
  });
}

async function launchOffline() {
  const app = await launchTestApp();
  app.device.setNetworkMode('offline');
  return { ...app, storage: app.services.openStorage('user-user-bea') };
}

it('loads 2,000 items and 10,000 attempts from a storage that rejects reads over 2 MB', async () => {
  const app = await launchTestApp({
    isPro: true,
    exams: [buildExam({ publishedItemCount: 2_000 })],
  });
  app.account.events = buildAttemptEvents(app.api.items, 10_000);
  await app.store.dispatch(downloadExam('pnle'));
  await app.store.dispatch(synchronize());
  const { itemCache, progress } = app.store.getState();
  app.device.setNetworkMode('offline');

  const { store } = await app.device.launchApp();

  expect(store.getState().itemCache).toEqual(itemCache);
  expect(store.getState().progress).toEqual(progress);
});

describe('a failed read', () => {
  async function restartWithFailedRead() {
    const app = await launchOffline();
    await practiceQuestions(app, 3);
    jest.spyOn(app.storage, 'getMany').mockRejectedValueOnce(new Error('Database is locked'));
    return app.device.launchApp();
  }

  it('stops the launch', async () => {
    const { store } = await restartWithFailedRead();

    expect(store.getState().auth.status).toBe('storageError');
  });

  it('leaves the stored answers intact for the next try', async () => {
    const { store } = await restartWithFailedRead();

    await store.dispatch(loadStoredState());

    expect(selectPendingAnswerCount(store.getState())).toBe(3);
  });
});

describe('writing', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('stores the outbox, the progress and the run of an answer in one transaction', async () => {
    const app = await launchOffline();
    await practiceQuestions(app, 0);
    await jest.advanceTimersByTimeAsync(0);
    const setMany = jest.spyOn(app.storage, 'setMany');

    await practiceQuestions(app, 1);
    await jest.advanceTimersByTimeAsync(0);

    const sliceNamesByCall = setMany.mock.calls.map(
      ([rows]) => new Set(Object.keys(rows).map(key => key.split('/')[0])),
    );
    expect(sliceNamesByCall).toEqual([new Set(['itemCache', 'outbox', 'practice', 'progress'])]);
  });

  it.each([
    { elapsedMs: 0, isFailureExpected: true },
    { elapsedMs: 5_000, isFailureExpected: false },
  ])(
    'sets hasWriteFailed to $isFailureExpected $elapsedMs ms after one failed write',
    async ({ elapsedMs, isFailureExpected }) => {
      const app = await launchOffline();
      jest.spyOn(app.storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));

      await practiceQuestions(app, 1);
      await jest.advanceTimersByTimeAsync(elapsedMs);

      expect(app.store.getState().persistence.hasWriteFailed).toBe(isFailureExpected);
    },
  );
});
