import { isAnswerCleared, type Timestamp } from '../../../engine/src/index.ts';
import type { SessionAnswer } from '../../services/api/types';
import { createAnswerDraft, parseAnswerDraft } from '../../utils/answerDraft';
import type { TestResponse, TestRun } from './types';

export function isTestOpen({ session }: TestRun): boolean {
  return session.state === 'active' || session.state === 'paused';
}

export function estimateServerTime(run: TestRun, deviceTime: Timestamp): Timestamp {
  return Math.max(deviceTime + run.clockOffsetMs, run.latestServerTime);
}

/** Returns the time left in a mock, or `Infinity` for a diagnostic. */
export function computeRemainingMs(run: TestRun, deviceTime: Timestamp): number {
  if (run.session.endsAt === null) {
    return Infinity;
  }
  return Math.max(0, Date.parse(run.session.endsAt) - estimateServerTime(run, deviceTime));
}

export function buildTestResponse({ answer, ...fields }: SessionAnswer): TestResponse {
  return { ...fields, draft: createAnswerDraft(answer) };
}

/** Returns every draft, in order of the last change. One that cannot be graded is a cleared answer. */
export function listTestDrafts({ items, responsesByItemId }: TestRun): SessionAnswer[] {
  const answers: SessionAnswer[] = [];
  for (const item of items) {
    const response = responsesByItemId[item.id];
    if (!response) {
      continue;
    }
    const { draft, ...fields } = response;
    answers.push({ ...fields, answer: parseAnswerDraft(item.type, draft) ?? [] });
  }
  return answers.sort(
    (first, second) => Date.parse(first.answeredAt) - Date.parse(second.answeredAt),
  );
}

/** Returns the drafts that can be graded. */
export function listTestAnswers(run: TestRun): SessionAnswer[] {
  return listTestDrafts(run).filter(answer => !isAnswerCleared(answer));
}
