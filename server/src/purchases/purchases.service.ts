import { Inject, Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error.ts';
import { CLOCK, type Clock } from '../common/clock.ts';
import { uuidSchema } from '../common/common.schemas.ts';
import {
  DATABASE,
  type Database,
  runInTransaction,
  type Transaction,
} from '../database/database.ts';
import { EntitlementsRepository } from '../entitlements/entitlements.repository.ts';
import type { Entitlement } from '../entitlements/entitlements.schemas.ts';
import { resolveEntitlement } from '../entitlements/resolve-entitlement.ts';
import { deriveEntitlement } from './derive-entitlement.ts';
import {
  PURCHASE_VERIFIER,
  type PurchaseVerifier,
  type StoreNotification,
  type VerifiedPurchase,
} from './purchase-verifier.ts';
import { PurchasesRepository } from './purchases.repository.ts';
import type { Store, VerifyPurchaseRequest } from './purchases.schemas.ts';

interface PurchaseOwner {
  id: string;
  entitlement: Entitlement;
}

@Injectable()
export class PurchasesService {
  constructor(
    private readonly repository: PurchasesRepository,
    private readonly entitlementsRepository: EntitlementsRepository,
    @Inject(PURCHASE_VERIFIER) private readonly verifier: PurchaseVerifier,
    @Inject(DATABASE) private readonly database: Database,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  async verifyPurchase(
    userId: string,
    { store, receipt }: VerifyPurchaseRequest,
  ): Promise<Entitlement> {
    const purchase = await this.verifier[store].verifyReceipt(receipt);
    const owner = await this.recordPurchase(store, purchase, userId);
    if (owner?.id !== userId) {
      throw new ApiError('purchase_of_another_account', 'receipt belongs to another account');
    }
    return resolveEntitlement(owner.entitlement, this.clock.now());
  }

  async handleNotification(store: Store, notification: StoreNotification): Promise<void> {
    const purchase = await this.verifier[store].verifyNotification(notification);
    if (purchase) await this.recordPurchase(store, purchase);
  }

  /** Acknowledges only after the commit, so the store refunds a purchase that was never granted. */
  private async recordPurchase(
    store: Store,
    purchase: VerifiedPurchase,
    senderId?: string,
  ): Promise<PurchaseOwner | null> {
    const { accountId, isAcknowledgementDue, ...facts } = purchase;
    const { subscriptionId, replacedTransactionId } = facts;

    const owner = await runInTransaction(this.database, async transaction => {
      await this.repository.lockSubscription(transaction, subscriptionId);
      const relatedIds = [subscriptionId, replacedTransactionId].filter(id => id !== null);
      const previousOwnerId = await this.repository.findOwnerId(transaction, store, relatedIds);
      const buyerId = uuidSchema.safeParse(accountId).data;
      const userId = await this.lockFirstActiveUser(transaction, [
        buyerId,
        previousOwnerId,
        senderId,
      ]);

      await this.repository.savePurchase(transaction, { ...facts, store, userId });
      if (previousOwnerId && previousOwnerId !== userId) {
        await this.repository.lockUser(transaction, previousOwnerId);
        await this.updateEntitlement(transaction, previousOwnerId);
      }
      if (userId === null) return null;
      return { id: userId, entitlement: await this.updateEntitlement(transaction, userId) };
    });

    if (owner && isAcknowledgementDue) await this.verifier[store].acknowledgePurchase?.(purchase);
    return owner;
  }

  private async lockFirstActiveUser(
    transaction: Transaction,
    userIds: (string | undefined)[],
  ): Promise<string | null> {
    for (const userId of userIds) {
      if (userId && (await this.repository.lockUser(transaction, userId))) return userId;
    }
    return null;
  }

  private async updateEntitlement(transaction: Transaction, userId: string): Promise<Entitlement> {
    const entitlement = deriveEntitlement(
      await this.repository.listCurrentPurchases(transaction, userId),
      await this.repository.findEntitlement(transaction, userId),
    );
    await this.entitlementsRepository.saveEntitlement(userId, entitlement, transaction);
    return entitlement;
  }
}
