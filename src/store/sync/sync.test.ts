import { MS_PER_DAY } from '../../../engine/src/index.ts';
import { buildExam } from '../../../test/builders';
import { launchSecondDevice, launchTestApp } from '../../../test/launchTestApp';
import { answerQuestion, practiceQuestions, WRONG_DRAFT } from '../../../test/studyActions';
import { selectIsPro } from '../account/selectors';
import { updateClock } from '../clock/thunks';
import { selectCachedBank, selectUnseenCachedIds } from '../itemCache/selectors';
import { downloadExam } from '../itemCache/thunks';
import { startReview } from '../practice/queueThunks';
import { selectReviewQueue, selectTodayAnswerCount } from '../progress/selectors';
import { flushOutbox, synchronize } from './thunks';

async function launchWithDueReview() {
  const app = await launchTestApp();
  await practiceQuestions(app, 1, WRONG_DRAFT);
  app.clock.advanceTime(3 * MS_PER_DAY);
  await app.store.dispatch(synchronize());
  return { ...app, itemId: app.store.getState().practice.run.answers[0].item.id };
}

describe('the item cache', () => {
  it('holds 40 upcoming questions for an exam that is not the active one', async () => {
    const { store } = await launchTestApp({ exams: [buildExam(), buildExam({ id: 'let' })] });

    expect(selectUnseenCachedIds(store.getState(), 'let')).toHaveLength(40);
  });

  it('is refilled after five answers', async () => {
    const app = await launchTestApp();
    await practiceQuestions(app, 5);

    await app.store.dispatch(flushOutbox());

    expect(selectUnseenCachedIds(app.store.getState(), 'pnle').length).toBeGreaterThanOrEqual(40);
  });

  it('holds the whole exam after a download', async () => {
    const { store } = await launchTestApp({ isPro: true });

    await store.dispatch(downloadExam('pnle'));

    expect(selectCachedBank(store.getState(), 'pnle')).toHaveLength(150);
  });

  it('replaces an edited item that has a review card', async () => {
    const { api, itemId, store } = await launchWithDueReview();
    Object.assign(
      api.items.find(({ id }) => id === itemId),
      { revision: 2, stem: 'Corrected stem' },
    );
    api.exams[0].contentVersion += 1;

    await store.dispatch(synchronize());

    expect(store.getState().itemCache.itemsById[itemId].stem).toBe('Corrected stem');
  });
});

it('removes a retired item from the review queue', async () => {
  const { api, itemId, store } = await launchWithDueReview();
  api.items = api.items.filter(({ id }) => id !== itemId);
  api.exams[0].contentVersion += 1;

  await store.dispatch(synchronize());

  expect(selectReviewQueue(store.getState())).toEqual([]);
});

it("keeps an answer given while the server's progress was downloading", async () => {
  const app = await launchTestApp();
  await practiceQuestions(app, 0);
  await app.store.dispatch(synchronize());
  const { data: staleChanges } = await app.services.apiClient.http.get('/progress');
  app.api.addRoute('get', '/progress', () => {
    app.device.setNetworkMode('unresponsive');
    answerQuestion(app);
    return staleChanges;
  });

  await app.store.dispatch(synchronize());

  expect(selectTodayAnswerCount(app.store.getState())).toBe(1);
});

describe('a second phone', () => {
  it('restores the progress at sign-in', async () => {
    const app = await launchWithDueReview();

    const { store } = await launchSecondDevice(app);

    expect(store.getState().progress.byExamId).toEqual(app.store.getState().progress.byExamId);
  });

  it('can run the due reviews offline', async () => {
    const { device, store } = await launchSecondDevice(await launchWithDueReview());
    device.setNetworkMode('offline');

    expect(await store.dispatch(startReview())).toBe('started');
  });

  it('stores 20 free offline answers beside the 20 of the first', async () => {
    const firstApp = await launchTestApp();
    const secondApp = await launchSecondDevice(firstApp);
    secondApp.device.setNetworkMode('offline');
    await practiceQuestions(firstApp, 20);
    await practiceQuestions(secondApp, 20);
    await firstApp.store.dispatch(synchronize());

    secondApp.device.setNetworkMode('online');
    await secondApp.store.dispatch(synchronize());

    expect(selectTodayAnswerCount(secondApp.store.getState())).toBe(40);
  });
});

it.each([
  { time: '2028-01-09T23:59:59Z', isProExpected: true },
  { time: '2028-01-10T00:00:00Z', isProExpected: false },
])(
  'holds the last known entitlement offline: at $time isPro is $isProExpected',
  async ({ time, isProExpected }) => {
    const { clock, device } = await launchTestApp({ isPro: true });
    device.setNetworkMode('offline');
    const { store } = await device.launchApp();

    clock.setTime(time);
    store.dispatch(updateClock());

    expect(selectIsPro(store.getState())).toBe(isProExpected);
  },
);
