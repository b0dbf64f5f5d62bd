import { Injectable } from '@nestjs/common';
import { and, desc, eq } from 'drizzle-orm';
import {
  type ExamProgress,
  MAX_FIT_REVIEW_COUNT,
  type StudyEventResult,
} from '../../../engine/src/index.ts';
import { enqueueWrite, runStatement } from '../database/database.ts';
import type { UserLock } from '../users/user-lock.service.ts';
import type { PartialProgress } from './partial-progress.ts';
import { studyDays } from './progress.table.ts';
import type { LoggedEvent, NewEvent } from './study-events.ts';
import {
  LIST_ATTEMPT_EVENTS,
  LIST_GRADE_EVENTS,
  RESET_PROGRESS,
  SAVE_EVENTS,
} from './study-log.statements.ts';

const DAY_PAGE_SIZE = 100;

@Injectable()
export class StudyLogRepository {
  saveEvents(
    lock: UserLock,
    progress: PartialProgress,
    events: (NewEvent & Partial<StudyEventResult>)[],
  ): void {
    const { examId, seenItems, cards, days, summary, lastEvent } = progress;
    const position = lastEvent && {
      id: lastEvent.id,
      occurredAt: lastEvent.occurredAt,
      reportedAt: lastEvent.reportedAt,
    };
    const documents = [events, seenItems, cards, days, summary, position].map(value =>
      JSON.stringify(value),
    );
    enqueueWrite(lock.transaction, SAVE_EVENTS, [lock.userId, examId, lock.version, ...documents]);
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
    { transaction, userId }: UserLock,
    examId: string,
    localDate: string,
  ): Promise<ExamProgress['days']> {
    const days: ExamProgress['days'] = {};
    let reviewCount = 0;
    for (let offset = 0; reviewCount < MAX_FIT_REVIEW_COUNT; offset += DAY_PAGE_SIZE) {
      const rows = await transaction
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
