import { Inject, Injectable } from '@nestjs/common';
import { and, eq, gt, sql } from 'drizzle-orm';
import { DATABASE, type Database } from '../database/database.ts';
import { signInCodes } from './auth.table.ts';

@Injectable()
export class SignInCodesRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  /** Replaces any earlier code of the same address. */
  async saveCode(code: typeof signInCodes.$inferInsert): Promise<void> {
    await this.database
      .insert(signInCodes)
      .values(code)
      .onConflictDoUpdate({ target: signInCodes.emailHash, set: code });
  }

  /** Returns the new count, or undefined when the address has no unexpired code. */
  async incrementAttemptCount(emailHash: string, now: string): Promise<number | undefined> {
    const [row] = await this.database
      .update(signInCodes)
      .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
      .where(and(eq(signInCodes.emailHash, emailHash), gt(signInCodes.expiresAt, now)))
      .returning({ attemptCount: signInCodes.attemptCount });
    return row?.attemptCount;
  }

  /** Deletes the code if it matches. Of concurrent callers, only one receives true. */
  async consumeCode(emailHash: string, codeHash: string): Promise<boolean> {
    const { rowCount } = await this.database
      .delete(signInCodes)
      .where(and(eq(signInCodes.emailHash, emailHash), eq(signInCodes.codeHash, codeHash)));
    return rowCount === 1;
  }
}
