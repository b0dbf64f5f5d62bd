import { Inject, Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, inArray, isNotNull, sql } from 'drizzle-orm';
import type { ProgressSummary, StoredReviewCard } from '../../../engine/src/index.ts';
import { attempts } from '../attempts/attempts.table.ts';
import { authTokens } from '../auth/auth.table.ts';
import { DATABASE, type Database, type Transaction } from '../database/database.ts';
import { passkeys } from '../passkeys/passkeys.table.ts';
import { examProgress, reviewCards, seenItems } from '../progress/progress.table.ts';
import { purchases } from '../purchases/purchases.table.ts';
import { users } from '../users/users.table.ts';
import type { ExportedTable } from './exported-tables.ts';

const PAGE_ROW_COUNT = 200;

/**
 * These tables gain a row with each answer, and a foreign key would add a query to each insert. They
 * are written only under the lock of a user who is not deleted.
 */
export const TABLES_WITHOUT_CASCADE = [attempts, seenItems, reviewCards];

export type ExportedRow = Record<string, unknown>;

interface CardState {
  cardId: string;
  state: StoredReviewCard;
  summary: ProgressSummary;
}

@Injectable()
export class AccountRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  /** Yields non-empty pages of the user's rows. It holds no connection between pages. */
  async *readPages(
    userId: string,
    { table, keyColumns, secretColumns = [] }: ExportedTable,
  ): AsyncGenerator<ExportedRow[]> {
    const exportedColumns = Object.entries(getTableColumns(table)).filter(
      ([, column]) => column !== table.userId && !secretColumns.includes(column),
    );
    const keyList = sql.join(keyColumns, sql`, `);
    let lastKey: unknown[] | undefined;
    do {
      const page = await this.database
        .select({
          key: sql<unknown[]>`json_build_array(${keyList})`,
          row: Object.fromEntries(exportedColumns),
        })
        .from(table)
        .where(and(eq(table.userId, userId), lastKey && sql`(${keyList}) > ${lastKey}`))
        .orderBy(...keyColumns)
        .limit(PAGE_ROW_COUNT);
      if (page.length > 0) yield page.map(({ row }) => row);
      lastKey = page[PAGE_ROW_COUNT - 1]?.key;
    } while (lastKey);
  }

  listCardStates(userId: string, cardIds: string[]): Promise<CardState[]> {
    return this.database
      .select({
        cardId: reviewCards.cardId,
        state: reviewCards.state,
        summary: examProgress.summary,
      })
      .from(reviewCards)
      .innerJoin(
        examProgress,
        and(eq(examProgress.userId, userId), eq(examProgress.examId, reviewCards.examId)),
      )
      .where(and(eq(reviewCards.userId, userId), inArray(reviewCards.cardId, cardIds)));
  }

  /** Ends all access and releases the purchases. `AccountDeletionService` purges the rest later. */
  async markUserDeleted(
    transaction: Transaction,
    userId: string,
    deletedAt: string,
  ): Promise<void> {
    await transaction.update(users).set({ deletedAt }).where(eq(users.id, userId));
    await transaction.delete(authTokens).where(eq(authTokens.userId, userId));
    await transaction.delete(passkeys).where(eq(passkeys.userId, userId));
    await transaction.update(purchases).set({ userId: null }).where(eq(purchases.userId, userId));
  }

  async purgeDeletedUsers(transaction: Transaction): Promise<void> {
    const purgedUsers = await transaction
      .delete(users)
      .where(isNotNull(users.deletedAt))
      .returning({ id: users.id });
    const userIds = sql.param(purgedUsers.map(user => user.id));
    for (const table of TABLES_WITHOUT_CASCADE) {
      await transaction.delete(table).where(sql`${table.userId} = any(${userIds})`);
    }
  }
}
