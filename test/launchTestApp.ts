import type { Exam, Item, User } from '../src/services/api/types';
import { createInMemoryApi } from './api/createInMemoryApi';
import { insertAccount, insertEnrollment } from './api/rows';
import { buildBank, buildExam, buildUser, TEST_TIME } from './builders';
import { createTestDevice } from './createTestDevice';

export interface TestAppOptions {
  exams?: Exam[];
  items?: Item[];
  /** Defaults to every exam. The first one is active. */
  enrolledExamIds?: string[];
  targetDate?: string | null;
  user?: Partial<User>;
  isPro?: boolean;
  isSignedIn?: boolean;
}

function createTestClock() {
  let time = TEST_TIME;
  return {
    now: () => time,
    advanceTime(durationMs: number) {
      time += durationMs;
    },
    setTime(isoTime: string) {
      time = Date.parse(isoTime);
    },
  };
}

/** Starts the real store, without screens, against a new in-memory API. */
export async function launchTestApp(options: TestAppOptions = {}) {
  const { exams = [buildExam()], targetDate = null, isPro = false, isSignedIn = true } = options;
  const clock = createTestClock();
  const items = options.items ?? exams.flatMap(exam => buildBank(exam));
  const api = createInMemoryApi({ clock, exams, items });

  const account = insertAccount(api, buildUser(options.user));
  if (isPro) {
    account.entitlement = { pro: true, expiresAt: '2028-01-10T00:00:00.000Z', source: 'appStore' };
  }
  for (const examId of options.enrolledExamIds ?? exams.map(({ id }) => id)) {
    insertEnrollment(api, account, { examId, targetDate });
  }

  const device = createTestDevice(api, isSignedIn ? account.user : null);
  return { account, api, clock, device, ...(await device.launchApp()) };
}

export type TestApp = Awaited<ReturnType<typeof launchTestApp>>;

/** Signs the same account in on another phone. */
export async function launchSecondDevice({ account, api, clock }: TestApp) {
  const device = createTestDevice(api, account.user);
  return { account, api, clock, device, ...(await device.launchApp()) };
}
