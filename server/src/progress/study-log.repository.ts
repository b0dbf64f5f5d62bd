import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import type { ExamProgress, StudyEventResult } from '../../../engine/src/index.ts';
import { runStatement } from '../database/database.ts';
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

@Injectable()
export class StudyLogRepository {
  async saveEvents(
    lock: UserLock,
    progress: PartialProgress,
    events: (NewEvent & Partial<StudyEventResult>)[],
  ): Promise<void> {
    const { examId, seenItems, cards, days, summary, lastEvent } = progress;
    const position = lastEvent && {
      id: lastEvent.id,
      occurredAt: lastEvent.occurredAt,
      reportedAt: lastEvent.reportedAt,
    };
    const documents = [events, seenItems, cards, days, summary, position].map(value =>
      JSON.stringify(value),
    );
    await runStatement(lock.transaction, SAVE_EVENTS, [
      lock.userId,
      examId,
      lock.version,
      ...documents,
    ]);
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

  async getDays({ transaction, userId }: UserLock, examId: string): Promise<ExamProgress['days']> {
    const rows = await transaction
      .select()
      .from(studyDays)
      .where(and(eq(studyDays.userId, userId), eq(studyDays.examId, examId)));
    return Object.fromEntries(rows.map(row => [row.localDate, row.state]));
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
