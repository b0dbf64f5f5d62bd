export interface BillingPlan {
  id: string;
  period: 'month' | 'year';
  /** The billed price as the store formats it. */
  formattedPrice: string;
  /** The billed price in major units of `currencyCode`. */
  price: number;
  currencyCode: string;
}

/** A paid purchase. It grants nothing until the server has verified `receipt` with the store. */
export interface StorePurchase {
  store: 'appStore' | 'playStore';
  transactionId: string;
  /** The signed transaction (App Store) or the purchase token (Google Play). */
  receipt: string;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'pending' }
  | { status: 'cancelled' };

export interface Billing {
  /** Sets the user id that the store attaches to later purchases. */
  setAccountId(userId: string): void;
  getPlans(): Promise<BillingPlan[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  restore(): Promise<StorePurchase[]>;
  /**
   * Reports every unfinished purchase on subscription, then renewals and approved pending
   * payments. Returns the function that unsubscribes.
   */
  onEntitlementChange(listener: (purchase: StorePurchase) => void): () => void;
  /** Tells the store that the server has recorded `purchase`. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  openSubscriptionSettings(): Promise<void>;
}
