import { Inject, Injectable } from '@nestjs/common';
import { and, desc, eq } from 'drizzle-orm';
import {
  type ExamProgress,
  MAX_FIT_REVIEW_COUNT,
  type StudyEventResult,
} from '../../../engine/src/index.ts';
import { BatchedStatement } from '../database/batched-statement.ts';
import { DATABASE, type Database, type Executor, runStatement } from '../database/database.ts';
import type { UserLock } from '../users/user-lock.service.ts';
import type { PartialProgress } from './partial-progress.ts';
import { studyDays } from './progress.table.ts';
import type { LoggedEvent, NewEvent } from './study-events.ts';
import {
  LIST_ATTEMPT_EVENTS,
  LIST_GRADE_EVENTS,
  RESET_PROGRESS,
  SAVE_ATTEMPTS,
  SAVE_GRADES,
} from './study-log.statements.ts';

const DAY_PAGE_SIZE = 100;

/** A write that sets the user's progress version to `version`, if it is still `expectedVersion`. */
export interface ConditionalWrite {
  executor: Executor;
  userId: string;
  expectedVersion: number;
  version: number;
}

type SaveStatement = BatchedStatement<object, { isSaved: boolean }>;

@Injectable()
export class StudyLogRepository {
  private readonly saveAttemptsStatement: SaveStatement;
  private readonly saveGradesStatement: SaveStatement;

  constructor(@Inject(DATABASE) database: Database) {
    this.saveAttemptsStatement = new BatchedStatement(database, SAVE_ATTEMPTS);
    this.saveGradesStatement = new BatchedStatement(database, SAVE_GRADES);
  }

  /** Returns whether the write took place. `events` must all be of one kind. */
  async saveEvents(
    { executor, userId, expectedVersion, version }: ConditionalWrite,
    { examId, seenItems, cards, days, summary, lastEvent }: PartialProgress,
    events: (NewEvent & Partial<StudyEventResult>)[],
  ): Promise<boolean> {
    const statement =
      events[0]?.kind === 'attempt' ? this.saveAttemptsStatement : this.saveGradesStatement;
    const { isSaved } = await statement.run(executor, {
      userId,
      examId,
      expectedVersion,
      version,
      events,
      seenItems,
      cards,
      days,
      summary,
      lastEvent: lastEvent && {
        id: lastEvent.id,
        occurredAt: lastEvent.occurredAt,
        reportedAt: lastEvent.reportedAt,
      },
    });
    return isSaved;
  }

  async listEvents({ transaction, userId }: UserLock, examId: string): Promise<LoggedEvent[]> {
    const attempts = await runStatement<LoggedEvent>(transaction, LIST_ATTEMPT_EVENTS, [
      userId,
      examId,
    ]);
    const grades = await runStatement<LoggedEvent>(transaction, LIST_GRADE_EVENTS, [
      userId,
      examId,
    ]);
    return [...attempts, ...grades];
  }

  /** Reads days from the latest backwards, until a refit on `localDate` or later has its reviews. */
  async getRefitDays(
    { executor, userId }: ConditionalWrite,
    examId: string,
    localDate: string,
  ): Promise<ExamProgress['days']> {
    const days: ExamProgress['days'] = {};
    let reviewCount = 0;
    for (let offset = 0; reviewCount < MAX_FIT_REVIEW_COUNT; offset += DAY_PAGE_SIZE) {
      const rows = await executor
        .select()
        .from(studyDays)
        .where(and(eq(studyDays.userId, userId), eq(studyDays.examId, examId)))
        .orderBy(desc(studyDays.localDate))
        .offset(offset)
        .limit(DAY_PAGE_SIZE);
      for (const row of rows) {
        days[row.localDate] = row.state;
        if (row.localDate < localDate) reviewCount += row.state.reviews.length;
      }
      if (rows.length < DAY_PAGE_SIZE) break;
    }
    return days;
  }

  async resetProgress(
    lock: UserLock,
    examId: string,
    attemptResults: ({ id: string } & StudyEventResult)[],
  ): Promise<void> {
    const values = [lock.userId, examId, lock.version, JSON.stringify(attemptResults)];
    await runStatement(lock.transaction, RESET_PROGRESS, values);
  }
}
