import { Injectable } from '@nestjs/common';
import { and, desc, eq, inArray, isNull, lte, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Transaction } from '../database/database.ts';
import type { Entitlement } from '../entitlements/entitlements.schemas.ts';
import { entitlements } from '../entitlements/entitlements.table.ts';
import { users } from '../users/users.table.ts';
import type { Store } from './purchases.schemas.ts';
import { type PurchaseRow, purchases } from './purchases.table.ts';

@Injectable()
export class PurchasesRepository {
  /** Serializes the writes of one subscription, which may have neither a row nor an owner yet. */
  async lockSubscription(transaction: Transaction, subscriptionId: string): Promise<void> {
    await transaction.execute(
      sql`select pg_advisory_xact_lock(hashtextextended(${subscriptionId}, 0))`,
    );
  }

  /** Returns false if the user does not exist or is deleted. */
  async lockUser(transaction: Transaction, userId: string): Promise<boolean> {
    const rows = await transaction
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, userId), isNull(users.deletedAt)))
      .for('no key update');
    return rows.length === 1;
  }

  /** Returns the owner of the subscriptions' latest period. */
  async findOwnerId(
    transaction: Transaction,
    store: Store,
    subscriptionIds: string[],
  ): Promise<string | undefined> {
    const [owner] = await transaction
      .select({ id: users.id })
      .from(purchases)
      .innerJoin(users, eq(users.id, purchases.userId))
      .where(and(eq(purchases.store, store), inArray(purchases.subscriptionId, subscriptionIds)))
      .orderBy(desc(purchases.expiresAt))
      .limit(1);
    return owner?.id;
  }

  /** Keeps the most recently stated facts, so a repeated or late message changes nothing. */
  async savePurchase(transaction: Transaction, purchase: PurchaseRow): Promise<void> {
    const { store, transactionId, userId, gracePeriodExpiresAt, ...facts } = purchase;
    await transaction
      .insert(purchases)
      .values(purchase)
      .onConflictDoUpdate({
        target: [purchases.store, purchases.transactionId],
        set: facts,
        setWhere: lte(purchases.statedAt, facts.statedAt),
      });
    // A receipt of any age can claim an ownerless purchase, and no receipt mentions the grace period.
    await transaction
      .update(purchases)
      .set({
        userId,
        gracePeriodExpiresAt: sql`greatest(${purchases.gracePeriodExpiresAt}, ${gracePeriodExpiresAt})`,
      })
      .where(and(eq(purchases.store, store), eq(purchases.transactionId, transactionId)));
  }

  /** Lists the user's purchases that no later purchase has replaced. */
  listCurrentPurchases(transaction: Transaction, userId: string): Promise<PurchaseRow[]> {
    const successors = alias(purchases, 'successors');
    const successorQuery = transaction
      .select()
      .from(successors)
      .where(
        and(
          eq(successors.store, purchases.store),
          eq(successors.replacedTransactionId, purchases.transactionId),
        ),
      );
    return transaction
      .select()
      .from(purchases)
      .where(and(eq(purchases.userId, userId), notExists(successorQuery)));
  }

  async findEntitlement(transaction: Transaction, userId: string): Promise<Entitlement | null> {
    const [entitlement] = await transaction
      .select()
      .from(entitlements)
      .where(eq(entitlements.userId, userId));
    return entitlement ?? null;
  }
}
