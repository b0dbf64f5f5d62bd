import { startTest } from '../src/store/testRuns/thunks';
import type { TestKind } from '../src/store/testRuns/types';
import { buildExam } from './builders';
import {
  launchSecondDevice,
  launchTestApp,
  type TestApp,
  type TestAppOptions,
} from './launchTestApp';

export const MINUTE_MS = 60_000;

/** Starts a PNLE test for a Pro learner. The default mock has 25 items and ends at 17:30Z. */
export async function launchWithTest(kind: TestKind, options: TestAppOptions = {}) {
  const app = await launchTestApp({ isPro: true, ...options });
  const session = await app.store.dispatch(startTest({ examId: 'pnle', kind }));
  return { ...app, sessionId: session.id };
}

export function getTestRun({ store }: Pick<TestApp, 'store'>, sessionId: string) {
  const run = store.getState().testRuns[sessionId];
  if (!run) {
    throw new Error(`The store has no test run ${sessionId}`);
  }
  return run;
}

/** Opens the same session on another phone of the same learner. */
export async function joinOnSecondDevice(app: TestApp, kind: TestKind) {
  const secondApp = await launchSecondDevice(app);
  await secondApp.store.dispatch(startTest({ examId: 'pnle', kind }));
  return secondApp;
}

/** "Paper One" covers the first three domains, and "Paper Two" the other two. */
export function buildSectionedExam(
  overrides: Parameters<typeof buildExam>[0] = {},
  scaleAnchors: number[][] | null = null,
) {
  return buildExam({
    sections: [
      { code: 'P1', name: 'Paper One', itemCount: 30, minutes: 45, scaleAnchors },
      { code: 'P2', name: 'Paper Two', itemCount: 100, minutes: 150, scaleAnchors },
    ],
    domains: buildExam().domains.map((domain, index) => ({
      ...domain,
      sectionCode: index < 3 ? 'P1' : 'P2',
    })),
    ...overrides,
  });
}
