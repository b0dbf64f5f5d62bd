import { Inject, Injectable } from '@nestjs/common';
import { and, eq, gt, isNull, lt, lte, or, type SQL } from 'drizzle-orm';
import { DATABASE, type Database, type Executor } from '../database/database.ts';
import type { UserLock } from '../users/user-lock.service.ts';
import { tutorUsage } from './tutor.table.ts';

export interface UsageTime {
  utcDate: string;
  now: string;
}

function matchUsage(userId: string, messageId: string): SQL | undefined {
  return and(eq(tutorUsage.userId, userId), eq(tutorUsage.messageId, messageId));
}

@Injectable()
export class TutorUsageRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  countUsage(
    userId: string,
    { utcDate, now }: UsageTime,
    executor: Executor = this.database,
  ): Promise<number> {
    const isCounted = or(isNull(tutorUsage.reservedUntil), gt(tutorUsage.reservedUntil, now));
    return executor.$count(
      tutorUsage,
      and(eq(tutorUsage.userId, userId), eq(tutorUsage.utcDate, utcDate), isCounted),
    );
  }

  async deleteExpiredUsage(
    { transaction, userId }: UserLock,
    { utcDate, now }: UsageTime,
  ): Promise<void> {
    const isExpired = or(
      lte(tutorUsage.reservedUntil, now),
      and(isNull(tutorUsage.reservedUntil), lt(tutorUsage.utcDate, utcDate)),
    );
    await transaction.delete(tutorUsage).where(and(eq(tutorUsage.userId, userId), isExpired));
  }

  /** Returns false if the message already has a row. */
  async insertReservation(
    { transaction, userId }: UserLock,
    reservation: { messageId: string; utcDate: string; reservedUntil: string },
  ): Promise<boolean> {
    const { rowCount } = await transaction
      .insert(tutorUsage)
      .values({ ...reservation, userId })
      .onConflictDoNothing();
    return rowCount === 1;
  }

  async confirmReservation({ transaction, userId }: UserLock, messageId: string): Promise<void> {
    await transaction
      .update(tutorUsage)
      .set({ reservedUntil: null })
      .where(matchUsage(userId, messageId));
  }

  async deleteReservation(userId: string, messageId: string): Promise<void> {
    await this.database.delete(tutorUsage).where(matchUsage(userId, messageId));
  }
}
