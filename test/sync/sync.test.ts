import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { createSeededRandom, MS_PER_DAY } from '../../engine/src/index.ts';
import { downloadExam } from '../../src/store/itemCache/thunks';
import { flushOutbox, synchronize } from '../../src/store/sync/thunks';
import { createNetworkedDevice } from './createNetworkedDevice';
import {
  createLearner,
  dropDatabase,
  incrementContentVersion,
  killServer,
  listStoredAttemptIds,
  startServer,
} from './serverProcess';
import { FAULTS, startProxy } from './startProxy';

const ANSWER_COUNT = 1_000;
const ANSWER_INTERVAL_MS = (40 * MS_PER_DAY) / ANSWER_COUNT;
const SERVER_RESTART_INDEXES = [300, 700];
const FAULT_PROBABILITY = 0.25;
const APP_RESTART_PROBABILITY = 0.02;
const SYNC_PROBABILITY = 0.15;

let proxy;
const devices = [];

async function launchDevice(learner, clock) {
  const device = await createNetworkedDevice(proxy.url, learner, clock);
  devices.push(device);
  await device.store.dispatch(synchronize());
  return device;
}

function getProgress({ store }) {
  return store.getState().progress.byExamId.pnle;
}

beforeAll(async () => {
  dropDatabase();
  await startServer();
  proxy = await startProxy();
});

afterAll(async () => {
  await Promise.all(devices.map(device => device.stopApp()));
  proxy.stop();
  await killServer();
});

it("moves under 60 kB of compressed bodies in a free learner's day", async () => {
  const learner = await createLearner({ historyDayCount: 14 });
  const device = await launchDevice(learner, Date);
  proxy.network.bodyByteCount = 0;

  await incrementContentVersion('pnle');
  await device.restartApp();
  await answerInSequence(device, 20);

  console.info(`A free learner's day moved ${proxy.network.bodyByteCount} bytes`);
  expect(proxy.network.bodyByteCount).toBeLessThan(60_000);
});

/** Lets the sync at launch and each upload finish before the next answer, as at a person's pace. */
async function answerInSequence(device, answerCount) {
  await device.store.dispatch(synchronize());
  for (let index = 0; index < answerCount; index += 1) {
    await device.answerQuestion(index % 3 > 0);
    await device.store.dispatch(flushOutbox());
  }
  await device.store.dispatch(synchronize());
}

describe('1,000 answers on two devices over a faulty network, with app and server restarts', () => {
  const attemptIds = [];
  let learner;
  let phones;

  beforeAll(async () => {
    const random = createSeededRandom('answers');
    const faultRandom = createSeededRandom('faults');
    let time = Date.now() - (ANSWER_COUNT + 1) * ANSWER_INTERVAL_MS;
    const clock = { now: () => time };
    learner = await createLearner({ isPro: true });
    phones = [await launchDevice(learner, clock), await launchDevice(learner, clock)];
    for (const { store } of phones) {
      await store.dispatch(downloadExam('pnle'));
    }
    proxy.network.selectFault = () =>
      faultRandom() < FAULT_PROBABILITY
        ? FAULTS[Math.floor(faultRandom() * FAULTS.length)]
        : undefined;

    for (let index = 0; index < ANSWER_COUNT; index += 1) {
      const phone = phones[Math.floor(random() * phones.length)];
      time += ANSWER_INTERVAL_MS;
      attemptIds.push(await phone.answerQuestion(random() < 0.65));
      await yieldToEventLoop();
      if (SERVER_RESTART_INDEXES.includes(index)) {
        await killServer().then(startServer);
      }
      if (random() < APP_RESTART_PROBABILITY) {
        await phone.restartApp();
      }
      if (random() < SYNC_PROBABILITY) {
        await phone.store.dispatch(synchronize());
      }
    }

    proxy.network.selectFault = () => undefined;
    for (const { store } of [...phones, ...phones]) {
      await store.dispatch(synchronize());
    }
  });

  it('stores exactly those 1,000 rows', async () => {
    const storedIds = await listStoredAttemptIds(learner);

    expect(storedIds).toHaveLength(1_000);
    expect(new Set(storedIds)).toEqual(new Set(attemptIds));
  });

  it("leaves the server's mastery and review cards on both devices", async () => {
    const serverProgress = getProgress(await launchDevice(learner, Date));

    expect(phones.map(getProgress)).toEqual([serverProgress, serverProgress]);
  });
});
