import { Inject, Injectable } from '@nestjs/common';
import { and, count, desc, eq, gte, lt, type SQL, sql } from 'drizzle-orm';
import type {
  LocalDate,
  ProgressSummary,
  SessionKind,
  StudyDay,
} from '../../../engine/src/index.ts';
import { attempts } from '../attempts/attempts.table.ts';
import { DATABASE, type Database } from '../database/database.ts';
import type { ItemReference } from '../items/items.repository.ts';
import { examProgress, studyDays } from '../progress/progress.table.ts';
import { sessions } from '../sessions/sessions.table.ts';
import type { HistoryEntry, HistoryQuery, MockSummary, Trends } from './reports.schemas.ts';

type HistoryRow = Omit<HistoryEntry, 'item'> & { item: ItemReference };

const NEWEST_ATTEMPT_FIRST = [desc(attempts.occurredAt), desc(attempts.id)];

/** Is evaluated once, which saves a scan of the log for a kind that the learner never used. */
function hasSessionOfKind(userId: string, examId: string, kind: SessionKind): SQL {
  const condition = and(
    eq(sessions.userId, userId),
    eq(sessions.examId, examId),
    eq(sessions.kind, kind),
  );
  return sql`exists (select from ${sessions} where ${condition})`;
}

function buildAttemptCondition(userId: string, query: HistoryQuery): SQL | undefined {
  const { examId, cursor, domainId, result, sessionKind, startTime, endTime } = query;
  const conditions = [eq(attempts.userId, userId), eq(attempts.examId, examId)];
  if (cursor) {
    const [occurredAt, id] = cursor;
    conditions.push(sql`(${attempts.occurredAt}, ${attempts.id}) < (${occurredAt}, ${id})`);
  }
  if (domainId) conditions.push(eq(attempts.domainId, domainId));
  if (result) conditions.push(eq(attempts.isCorrect, result === 'correct'));
  if (sessionKind) {
    conditions.push(
      eq(attempts.sessionKind, sessionKind),
      hasSessionOfKind(userId, examId, sessionKind),
    );
  }
  if (startTime) conditions.push(gte(attempts.occurredAt, startTime));
  if (endTime) conditions.push(lt(attempts.occurredAt, endTime));
  return and(...conditions);
}

@Injectable()
export class ReportsRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  listHistory(userId: string, query: HistoryQuery, limit: number): Promise<HistoryRow[]> {
    const { id, answer, msTaken, occurredAt, sessionKind, isCorrect } = attempts;
    const item = { id: attempts.itemId, revision: attempts.itemRevision };
    return this.database
      .select({ id, answer, msTaken, occurredAt, sessionKind, isCorrect, item })
      .from(attempts)
      .where(buildAttemptCondition(userId, query))
      .orderBy(...NEWEST_ATTEMPT_FIRST)
      .limit(limit);
  }

  /** Counts among the latest `limit` attempts. */
  async countByConfidence(
    userId: string,
    examId: string,
    limit: number,
  ): Promise<Trends['confidence']> {
    const latestAttempts = this.database
      .select({ confidence: attempts.confidence, isCorrect: attempts.isCorrect })
      .from(attempts)
      .where(buildAttemptCondition(userId, { examId }))
      .orderBy(...NEWEST_ATTEMPT_FIRST)
      .limit(limit)
      .as('latest_attempts');
    const rows = await this.database
      .select({
        confidence: latestAttempts.confidence,
        attemptCount: count(),
        correctCount: sql`count(*) filter (where ${latestAttempts.isCorrect})`.mapWith(Number),
      })
      .from(latestAttempts)
      .groupBy(latestAttempts.confidence)
      .orderBy(latestAttempts.confidence);
    return rows.flatMap(({ confidence, ...counts }) =>
      confidence ? { confidence, ...counts } : [],
    );
  }

  async findSummary(userId: string, examId: string): Promise<ProgressSummary | undefined> {
    const [row] = await this.database
      .select({ summary: examProgress.summary })
      .from(examProgress)
      .where(and(eq(examProgress.userId, userId), eq(examProgress.examId, examId)));
    return row?.summary;
  }

  /** Returns the latest `limit` dates of study, oldest first. */
  async listStudyDates(userId: string, examId: string, limit: number): Promise<LocalDate[]> {
    const rows = await this.database
      .select({ localDate: studyDays.localDate })
      .from(studyDays)
      .where(and(eq(studyDays.userId, userId), eq(studyDays.examId, examId)))
      .orderBy(desc(studyDays.localDate))
      .limit(limit);
    return rows.map(row => row.localDate).toReversed();
  }

  /** Returns the days of study among `dates`, oldest first. */
  listDays(
    userId: string,
    examId: string,
    dates: LocalDate[],
  ): Promise<{ localDate: LocalDate; day: StudyDay }[]> {
    const hasDate = sql`${studyDays.localDate} = any(${sql.param(dates)})`;
    return this.database
      .select({ localDate: studyDays.localDate, day: studyDays.state })
      .from(studyDays)
      .where(and(eq(studyDays.userId, userId), eq(studyDays.examId, examId), hasDate))
      .orderBy(studyDays.localDate);
  }

  async listSubmittedMocks(userId: string, examId: string): Promise<MockSummary[]> {
    const { id, startedAt, sectionCode, isShortened } = sessions;
    const rows = await this.database
      .select({ id, startedAt, sectionCode, isShortened, result: sessions.result })
      .from(sessions)
      .where(
        and(eq(sessions.userId, userId), eq(sessions.examId, examId), eq(sessions.kind, 'mock')),
      )
      .orderBy(desc(startedAt));
    // Only a submitted mock has a result.
    return rows.flatMap(({ result, ...fields }) =>
      result
        ? { ...fields, score: result.score, band: result.band, scaledScore: result.scaledScore }
        : [],
    );
  }
}
