import type { Store } from './purchases.schemas.ts';

export const PURCHASE_VERIFIER = Symbol('PURCHASE_VERIFIER');

/** The subscription products that grant Pro, in both stores. */
export const PRO_PLAN_IDS = new Set(['pro_monthly', 'pro_yearly']);

/** What a store has confirmed about a transaction (App Store) or a purchase token (Google Play). */
export interface VerifiedPurchase {
  transactionId: string;
  /** Shared by a subscription's renewals. */
  subscriptionId: string;
  /** The earlier purchase that this one invalidates. */
  replacedTransactionId: string | null;
  /** The user id that the app attached. Null for a purchase made outside the app. */
  accountId: string | null;
  planId: string;
  /** The end of the period, or the time of an earlier refund. Null while the payment is pending. */
  expiresAt: string | null;
  gracePeriodExpiresAt: string | null;
  isRevoked: boolean;
  /** When the store stated these facts. */
  statedAt: string;
  isAcknowledgementDue: boolean;
}

export interface StoreNotification {
  payload: string;
  /** The request's Authorization header. */
  authorization?: string;
}

/** Each method throws an `ApiError` for input that the store did not issue. */
export interface StoreVerifier {
  verifyReceipt(receipt: string): Promise<VerifiedPurchase>;
  /** Resolves to null for a genuine notification that concerns no Pro subscription. */
  verifyNotification(notification: StoreNotification): Promise<VerifiedPurchase | null>;
  /** Absent for a store whose purchases the app finishes. */
  acknowledgePurchase?(purchase: VerifiedPurchase): Promise<void>;
}

export type PurchaseVerifier = Record<Store, StoreVerifier>;
