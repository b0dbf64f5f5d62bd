import {
  type AttemptEvent,
  computeScoreTrend,
  type Confidence,
  isProActive,
} from '../../engine/src/index.ts';
import type {
  HistoryEntry,
  HistoryPage,
  MockSummary,
  Trends,
} from '../../src/services/api/reportsApi';
import { formatIsoTime } from '../../src/utils/localDate';
import { computeProgress, findExam, listBank, refuseRequest } from './rows';
import type { Account, InMemoryApi } from './types';

const CONFIDENCE_LEVELS: Confidence[] = ['low', 'mid', 'high'];

function listAttempts(account: Account, examId: string | undefined): AttemptEvent[] {
  return account.events
    .filter(event => event.kind === 'attempt')
    .filter(event => event.examId === examId);
}

/** The stored events hold no answer, so an entry gets the key or the first wrong choice. */
function buildHistoryEntry(api: InMemoryApi, attempt: AttemptEvent): HistoryEntry {
  const { id, itemId, isCorrect, sessionKind } = attempt;
  const item =
    api.items.find(candidate => candidate.id === itemId) ?? refuseRequest(404, 'not_found');
  const wrongKeys = item.choices
    .map(({ key }) => key)
    .filter(key => !item.correctKeys.includes(key));
  const answer = isCorrect ? item.correctKeys : wrongKeys.slice(0, 1);
  return {
    id,
    item,
    answer,
    isCorrect,
    sessionKind,
    msTaken: 10_000,
    occurredAt: formatIsoTime(attempt.occurredAt),
  };
}

function countByConfidence(attempts: AttemptEvent[]): Trends['confidence'] {
  return CONFIDENCE_LEVELS.flatMap(confidence => {
    const matches = attempts.filter(attempt => attempt.confidence === confidence);
    const correctCount = matches.filter(attempt => attempt.isCorrect).length;
    return matches.length > 0 ? { confidence, attemptCount: matches.length, correctCount } : [];
  });
}

export function addReportRoutes(api: InMemoryApi, { pageSize = 25 } = {}): void {
  function assertPro(account: Account): void {
    if (!isProActive(account.entitlement, api.clock.now())) {
      refuseRequest(403, 'pro_required');
    }
  }

  api.addRoute('get', '/reports/history', ({ account, query }): HistoryPage => {
    const { examId, cursor = '0', domainId, result, sessionKind, startTime, endTime } = query;
    if (domainId ?? result ?? sessionKind ?? startTime ?? endTime) {
      assertPro(account);
    }
    const entries = listAttempts(account, examId)
      .map(attempt => buildHistoryEntry(api, attempt))
      .filter(entry => !domainId || entry.item.domainId === domainId)
      .filter(entry => !result || entry.isCorrect === (result === 'correct'))
      .filter(entry => !sessionKind || entry.sessionKind === sessionKind)
      .filter(entry => !startTime || entry.occurredAt >= startTime)
      .filter(entry => !endTime || entry.occurredAt < endTime)
      .reverse();
    const endIndex = Number(cursor) + pageSize;
    return {
      entries: entries.slice(Number(cursor), endIndex),
      nextCursor: endIndex < entries.length ? String(endIndex) : null,
    };
  });

  api.addRoute('get', '/reports/trends', ({ account, query }): Trends => {
    assertPro(account);
    const exam = findExam(api, query.examId);
    const progress = computeProgress(account, exam.id);
    return {
      scores: computeScoreTrend({ blueprint: exam, bank: listBank(api, exam.id), progress }),
      confidence: countByConfidence(listAttempts(account, exam.id)),
      activity: Object.entries(progress.days).map(
        ([localDate, { attemptCount, flashcardCount }]) => ({
          localDate,
          attemptCount,
          flashcardCount,
        }),
      ),
    };
  });

  api.addRoute('get', '/reports/mocks', ({ account, query }) => {
    assertPro(account);
    const mocks = Object.values(account.sessions)
      .filter(({ examId, kind }) => examId === query.examId && kind === 'mock')
      .flatMap(({ id, startedAt, sectionCode, isShortened, result }): MockSummary[] => {
        if (!result) {
          return [];
        }
        const { score, band, scaledScore } = result;
        return [{ id, startedAt, sectionCode, isShortened, score, band, scaledScore }];
      });
    return { mocks: mocks.reverse() };
  });
}
