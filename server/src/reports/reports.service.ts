import { Inject, Injectable } from '@nestjs/common';
import { computeScoreTrend, getElement, shiftLocalDate } from '../../../engine/src/index.ts';
import type { AuthUser } from '../auth/auth.decorators.ts';
import { ApiError } from '../common/api-error.ts';
import { CLOCK, type Clock, getUtcDate } from '../common/clock.ts';
import { ExamsService } from '../exams/exams.service.ts';
import { ReportsRepository } from './reports.repository.ts';
import {
  CURSOR_SEPARATOR,
  type HistoryPage,
  type HistoryQuery,
  type MockHistory,
  type Trends,
} from './reports.schemas.ts';
import { selectActivityDates, selectScoreDates } from './select-trend-dates.ts';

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
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  async listHistory(user: AuthUser, query: HistoryQuery): Promise<HistoryPage> {
    if (hasFilter(query) && !user.entitlement.pro) {
      throw new ApiError('pro_required', 'History filters require a Pro entitlement');
    }
    // One extra row tells whether another page follows.
    const rows = await this.reportsRepository.listHistory(user.id, query, HISTORY_PAGE_SIZE + 1);
    const pageRows = rows.slice(0, HISTORY_PAGE_SIZE);
    const items = await this.examsService.findRevisions(
      query.examId,
      pageRows.map(row => row.item),
    );
    const entries = pageRows.map((row, index) => ({ ...row, item: getElement(items, index) }));
    const lastEntry = entries.at(-1);
    if (!lastEntry || rows.length === entries.length) return { entries, nextCursor: null };
    return { entries, nextCursor: `${lastEntry.occurredAt}${CURSOR_SEPARATOR}${lastEntry.id}` };
  }

  async getTrends(userId: string, examId: string): Promise<Trends> {
    const [{ exam, bank }, summary, storedDates, confidence] = await Promise.all([
      this.examsService.getContent(examId),
      this.reportsRepository.findSummary(userId, examId),
      this.reportsRepository.listStudyDates(userId, examId, MAX_TREND_DAY_COUNT),
      this.reportsRepository.countByConfidence(userId, examId, MAX_CONFIDENCE_ATTEMPT_COUNT),
    ]);
    if (!summary) throw new ApiError('not_found', `No enrollment in exam ${examId}`);

    // A later date came from a phone whose clock was ahead, and would displace the real ones.
    const latestDate = shiftLocalDate(getUtcDate(this.clock), 1);
    const dates = storedDates.filter(date => date <= latestDate);
    const scoreDates = selectScoreDates(dates);
    const activityDates = selectActivityDates(dates);
    const dayRows = await this.reportsRepository.listDays(userId, examId, [
      ...scoreDates,
      ...activityDates,
    ]);
    const scoreRows = dayRows.filter(row => scoreDates.includes(row.localDate));
    const activityRows = dayRows.filter(row => activityDates.includes(row.localDate));
    const days = Object.fromEntries(scoreRows.map(({ localDate, day }) => [localDate, day]));
    return {
      scores: computeScoreTrend({ blueprint: exam, bank, progress: { summary, days } }),
      confidence,
      activity: activityRows.map(({ localDate, day: { attemptCount, flashcardCount } }) => ({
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
