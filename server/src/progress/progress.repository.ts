import { Inject, Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import type { ExamProgress, ProgressSummary } from '../../../engine/src/index.ts';
import { BatchedStatement } from '../database/batched-statement.ts';
import { DATABASE, type Database, getSingleRow } from '../database/database.ts';
import type { UserLock } from '../users/user-lock.service.ts';
import type { ProgressChanges } from './progress.schemas.ts';
import { GET_PROGRESS_CHANGES } from './progress.statements.ts';
import { examProgress, seenItems } from './progress.table.ts';

type StoredChanges = Omit<ProgressChanges, 'serverTime'>;

@Injectable()
export class ProgressRepository {
  private readonly changesStatement: BatchedStatement<object, StoredChanges>;

  constructor(@Inject(DATABASE) private readonly database: Database) {
    this.changesStatement = new BatchedStatement(database, GET_PROGRESS_CHANGES);
  }

  getChanges(userId: string, cursor: number): Promise<StoredChanges> {
    return this.changesStatement.run(this.database, { userId, since: cursor });
  }

  /** Stores `summary` for a new exam. Existing progress is kept, and sent whole at the next sync. */
  async initializeProgress(
    { transaction, userId, version }: UserLock,
    examId: string,
    summary: ProgressSummary,
  ): Promise<void> {
    const versions = { version, resetVersion: version };
    await transaction
      .insert(examProgress)
      .values({ userId, examId, summary, ...versions })
      .onConflictDoUpdate({ target: [examProgress.userId, examProgress.examId], set: versions });
  }

  async getSummary({ transaction, userId }: UserLock, examId: string): Promise<ProgressSummary> {
    const rows = await transaction
      .select()
      .from(examProgress)
      .where(and(eq(examProgress.userId, userId), eq(examProgress.examId, examId)));
    return getSingleRow(rows).summary;
  }

  async getSeenItems(
    { transaction, userId }: UserLock,
    examId: string,
  ): Promise<ExamProgress['seenItems']> {
    const rows = await transaction
      .select()
      .from(seenItems)
      .where(and(eq(seenItems.userId, userId), eq(seenItems.examId, examId)));
    return Object.fromEntries(rows.map(row => [row.itemId, row.state]));
  }
}
