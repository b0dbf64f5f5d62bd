import { Inject, Injectable } from '@nestjs/common';
import { and, desc, eq, gt, inArray, isNull, type SQL } from 'drizzle-orm';
import { DATABASE, type Database, type Executor, getSingleRow } from '../database/database.ts';
import type { UserLock } from '../users/user-lock.service.ts';
import { type SessionRow, sessions } from './sessions.table.ts';

export type SessionFields = Omit<typeof sessions.$inferInsert, 'userId'>;

@Injectable()
export class SessionsRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  async findSession(
    id: string,
    executor: Executor = this.database,
  ): Promise<SessionRow | undefined> {
    const [session] = await executor.select().from(sessions).where(eq(sessions.id, id));
    return session;
  }

  findDiagnostic(lock: UserLock, examId: string): Promise<SessionRow | undefined> {
    return this.findLatestSession(lock, examId, [eq(sessions.kind, 'diagnostic')]);
  }

  findRunningMock(lock: UserLock, examId: string, now: string): Promise<SessionRow | undefined> {
    return this.findLatestSession(lock, examId, [
      eq(sessions.kind, 'mock'),
      inArray(sessions.state, ['active', 'paused']),
      gt(sessions.endsAt, now),
    ]);
  }

  findSubmittedMock(
    lock: UserLock,
    examId: string,
    sectionCode: string | null,
  ): Promise<SessionRow | undefined> {
    return this.findLatestSession(lock, examId, [
      eq(sessions.kind, 'mock'),
      eq(sessions.state, 'submitted'),
      sectionCode ? eq(sessions.sectionCode, sectionCode) : isNull(sessions.sectionCode),
    ]);
  }

  async insertSession(
    { transaction, userId }: UserLock,
    fields: SessionFields,
  ): Promise<SessionRow> {
    return getSingleRow(
      await transaction
        .insert(sessions)
        .values({ ...fields, userId })
        .returning(),
    );
  }

  /** Returns `session` with `changes`, which saves reading up to 500 answers back. */
  async updateSession(
    { transaction }: UserLock,
    session: SessionRow,
    changes: Partial<SessionRow>,
  ): Promise<SessionRow> {
    await transaction.update(sessions).set(changes).where(eq(sessions.id, session.id));
    return { ...session, ...changes };
  }

  private async findLatestSession(
    { transaction, userId }: UserLock,
    examId: string,
    conditions: SQL[],
  ): Promise<SessionRow | undefined> {
    const [session] = await transaction
      .select()
      .from(sessions)
      .where(and(eq(sessions.userId, userId), eq(sessions.examId, examId), ...conditions))
      .orderBy(desc(sessions.startedAt))
      .limit(1);
    return session;
  }
}
