import { Inject, Injectable } from '@nestjs/common';
import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import { DATABASE, type Database, getSingleRow } from '../database/database.ts';
import { exams } from '../exams/exams.table.ts';
import { sessions } from '../sessions/sessions.table.ts';
import type { UserLock } from '../users/user-lock.service.ts';
import type { CreateEnrollmentRequest, Enrollment } from './enrollments.schemas.ts';
import { enrollments } from './enrollments.table.ts';

const diagnosticState = sql<Enrollment['diagnosticState']>`case
  when ${sessions.id} is null then 'notStarted'
  when ${sessions.state} = 'submitted' then 'done'
  else 'inProgress' end`;

@Injectable()
export class EnrollmentsRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  listEnrollments(userId: string): Promise<Enrollment[]> {
    return this.selectEnrollments(
      and(eq(enrollments.userId, userId), isNull(enrollments.removedAt)),
    );
  }

  async getEnrollment(id: string): Promise<Enrollment> {
    return getSingleRow(await this.selectEnrollments(eq(enrollments.id, id)));
  }

  /** True for a removed enrollment too, whose queued sessions must still be accepted. */
  async hasEnrollment({ transaction, userId }: UserLock, examId: string): Promise<boolean> {
    const condition = and(eq(enrollments.userId, userId), eq(enrollments.examId, examId));
    return (await transaction.$count(enrollments, condition)) > 0;
  }

  /** Creates or restores the enrollment and returns its id. */
  async saveEnrollment(
    { transaction, userId }: UserLock,
    request: CreateEnrollmentRequest,
    createdAt: string,
  ): Promise<string> {
    const rows = await transaction
      .insert(enrollments)
      .values({ ...request, userId, createdAt })
      .onConflictDoUpdate({
        target: [enrollments.userId, enrollments.examId],
        set: { targetDate: request.targetDate, removedAt: null },
      })
      .returning({ id: enrollments.id });
    return getSingleRow(rows).id;
  }

  /** Returns whether the user has an enrollment with `id`. */
  async updateEnrollment(
    userId: string,
    id: string,
    changes: Partial<typeof enrollments.$inferInsert>,
  ): Promise<boolean> {
    const { rowCount } = await this.database
      .update(enrollments)
      .set(changes)
      .where(and(eq(enrollments.userId, userId), eq(enrollments.id, id)));
    return rowCount === 1;
  }

  private selectEnrollments(condition: SQL | undefined): Promise<Enrollment[]> {
    return this.database
      .select({
        id: enrollments.id,
        examId: enrollments.examId,
        targetDate: enrollments.targetDate,
        diagnosticState,
        diagnosticSessionId: sessions.id,
        contentVersion: exams.contentVersion,
        createdAt: enrollments.createdAt,
      })
      .from(enrollments)
      .innerJoin(exams, eq(exams.id, enrollments.examId))
      .leftJoin(
        sessions,
        and(
          eq(sessions.userId, enrollments.userId),
          eq(sessions.examId, enrollments.examId),
          eq(sessions.kind, 'diagnostic'),
        ),
      )
      .where(condition)
      .orderBy(enrollments.createdAt, exams.sortOrder);
  }
}
