import { Inject, Injectable } from '@nestjs/common';
import { and, desc, eq, lt, type SQL, sql } from 'drizzle-orm';
import { DATABASE, type Database } from '../database/database.ts';
import type { UserLock } from '../users/user-lock.service.ts';
import { type TutorThreadRow, tutorThreads } from './tutor.table.ts';

/** What a thread is about. Its first message fixes it. */
export type ThreadContext = Pick<TutorThreadRow, 'examId' | 'itemId' | 'itemRevision' | 'answer'>;
type ThreadActivity = Pick<TutorThreadRow, 'language' | 'preview' | 'updatedAt'>;

function matchThread(userId: string, id: string): SQL | undefined {
  return and(eq(tutorThreads.userId, userId), eq(tutorThreads.id, id));
}

@Injectable()
export class TutorThreadsRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  async findThread(id: string): Promise<TutorThreadRow | undefined> {
    const [thread] = await this.database.select().from(tutorThreads).where(eq(tutorThreads.id, id));
    return thread;
  }

  /** Lists the most recently active threads whose sequence number is below `cursor`. */
  listThreads(userId: string, maxCount: number, cursor?: number): Promise<TutorThreadRow[]> {
    const isAfterCursor = cursor ? lt(tutorThreads.sequenceNumber, cursor) : undefined;
    return this.database
      .select()
      .from(tutorThreads)
      .where(and(eq(tutorThreads.userId, userId), isAfterCursor))
      .orderBy(desc(tutorThreads.sequenceNumber))
      .limit(maxCount);
  }

  /** Does nothing if a concurrent message has inserted the thread. */
  async insertThread(
    { transaction, userId }: UserLock,
    thread: Omit<typeof tutorThreads.$inferInsert, 'userId'>,
  ): Promise<void> {
    await transaction
      .insert(tutorThreads)
      .values({ ...thread, userId })
      .onConflictDoNothing();
  }

  /** Returns false if the user has no such thread. */
  async updateActivity(
    { transaction, userId }: UserLock,
    id: string,
    activity: ThreadActivity,
  ): Promise<boolean> {
    const { rowCount } = await transaction
      .update(tutorThreads)
      .set({ ...activity, sequenceNumber: sql`default` })
      .where(matchThread(userId, id));
    return rowCount === 1;
  }

  async deleteThread(userId: string, id: string): Promise<void> {
    await this.database.delete(tutorThreads).where(matchThread(userId, id));
  }
}
