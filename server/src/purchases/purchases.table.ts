import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/columns.ts';
import { users } from '../users/users.table.ts';
import type { Store } from './purchases.schemas.ts';

/** The latest `VerifiedPurchase` of each transaction. A user's entitlement derives from these rows. */
export const purchases = pgTable(
  'purchases',
  {
    store: text().$type<Store>().notNull(),
    transactionId: text().notNull(),
    /**
     * Null after the account is deleted. A new account can then restore the subscription, and a
     * refund still overrides the receipt that was signed before it.
     */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    subscriptionId: text().notNull(),
    replacedTransactionId: text(),
    planId: text().notNull(),
    expiresAt: isoTimestamp(),
    gracePeriodExpiresAt: isoTimestamp(),
    isRevoked: boolean().notNull(),
    statedAt: isoTimestamp().notNull(),
  },
  table => [
    primaryKey({ columns: [table.store, table.transactionId] }),
    index().on(table.userId),
    index().on(table.subscriptionId),
    index().on(table.replacedTransactionId),
  ],
);

export type PurchaseRow = typeof purchases.$inferSelect;
