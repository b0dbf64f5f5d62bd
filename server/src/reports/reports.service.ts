import { Injectable } from '@nestjs/common';
import { computeScoreTrend } from '../../../engine/src/index.ts';
import type { AuthUser } from '../auth/auth.decorators.ts';
import { ApiError } from '../common/api-error.ts';
import { ExamsService } from '../exams/exams.service.ts';
import { ReportsRepository } from './reports.repository.ts';
import {
  CURSOR_SEPARATOR,
  type HistoryPage,
  type HistoryQuery,
  type MockHistory,
  type Trends,
} from './reports.schemas.ts';

const HISTORY_PAGE_SIZE = 25;
const MAX_TREND_DAY_COUNT = 180;
const MAX_CONFIDENCE_ATTEMPT_COUNT = 1_000;

function hasFilter({ examId: _examId, cursor: _cursor, ...filters }: HistoryQuery): boolean {
  return Object.values(filters).some(value => value !== undefined);
}

@Injectable()
export class ReportsService {
  constructor(
    private readonly reportsRepository: ReportsRepository,
    private readonly examsService: ExamsService,
  ) {}

  async listHistory(user: AuthUser, query: HistoryQuery): Promise<HistoryPage> {
    if (hasFilter(query) && !user.entitlement.pro) {
      throw new ApiError('pro_required', 'History filters require a Pro entitlement');
    }
    // One extra row tells whether another page follows.
    const rows = await this.reportsRepository.listHistory(user.id, query, HISTORY_PAGE_SIZE + 1);
    const entries = rows.slice(0, HISTORY_PAGE_SIZE);
    const lastEntry = entries.at(-1);
    if (!lastEntry || rows.length === entries.length) return { entries, nextCursor: null };
    return { entries, nextCursor: `${lastEntry.occurredAt}${CURSOR_SEPARATOR}${lastEntry.id}` };
  }

  async getTrends(userId: string, examId: string): Promise<Trends> {
    const [{ exam, bank }, summary, dayRows, confidence] = await Promise.all([
      this.examsService.getContent(examId),
      this.reportsRepository.findSummary(userId, examId),
      this.reportsRepository.listDays(userId, examId, MAX_TREND_DAY_COUNT),
      this.reportsRepository.countByConfidence(userId, examId, MAX_CONFIDENCE_ATTEMPT_COUNT),
    ]);
    if (!summary) throw new ApiError('not_found', `No enrollment in exam ${examId}`);

    const days = Object.fromEntries(dayRows.map(({ localDate, day }) => [localDate, day]));
    return {
      scores: computeScoreTrend({ blueprint: exam, bank, progress: { summary, days } }),
      confidence,
      activity: dayRows.map(({ localDate, day: { attemptCount, flashcardCount } }) => ({
        localDate,
        attemptCount,
        flashcardCount,
      })),
    };
  }

  async listMocks(userId: string, examId: string): Promise<MockHistory> {
    return { mocks: await this.reportsRepository.listSubmittedMocks(userId, examId) };
  }
}
