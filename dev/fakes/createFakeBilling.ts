import { v4 as createUuid } from 'uuid';

import type {
  Billing,
  BillingPlan,
  PurchaseResult,
  StorePurchase,
} from '../../src/services/billingTypes';

const PLANS: BillingPlan[] = [
  { id: 'pro_yearly', period: 'year', formattedPrice: '₱1,990', price: 1990, currencyCode: 'PHP' },
  { id: 'pro_monthly', period: 'month', formattedPrice: '₱299', price: 299, currencyCode: 'PHP' },
];

/** The JSON content of a receipt. Only the dev server's verifier accepts it. */
export interface FakeReceipt {
  transactionId: string;
  accountId: string;
  planId: string;
  isExpired: boolean;
}

interface FakeBilling extends Billing {
  /** Reports a paid purchase, as the store does for a renewal or an approved pending payment. */
  grantPro(): void;
  /** Reports that every purchase has expired. */
  expirePro(): void;
  /** Sets how later calls of `purchase` end. */
  setPurchaseStatus(status: PurchaseResult['status']): void;
  /** Makes later store calls reject with `code`, or never settle for `unresponsive`. Null resets it. */
  setFailure(code: string | null): void;
}

declare global {
  /** For the debugger's console and the end-to-end tests. */
  var fakeBilling: FakeBilling;
}

function buildPurchase(receipt: FakeReceipt): StorePurchase {
  const { transactionId } = receipt;
  return { store: 'appStore', transactionId, receipt: JSON.stringify(receipt) };
}

export function createFakeBilling(): FakeBilling {
  const activeReceipts: FakeReceipt[] = [];
  const unfinishedPurchases = new Map<string, StorePurchase>();
  const listeners = new Set<(purchase: StorePurchase) => void>();
  let accountId = '';
  let purchaseStatus: PurchaseResult['status'] = 'purchased';
  let failureCode: string | null = null;

  async function simulateStoreCall(): Promise<void> {
    if (failureCode === null) {
      return;
    }
    if (failureCode === 'unresponsive') {
      await new Promise(() => undefined);
    }
    throw Object.assign(new Error(`The store failed with ${failureCode}`), { code: failureCode });
  }

  function recordPayment(planId: string): StorePurchase {
    const receipt = { transactionId: createUuid(), accountId, planId, isExpired: false };
    const purchase = buildPurchase(receipt);
    activeReceipts.push(receipt);
    unfinishedPurchases.set(purchase.transactionId, purchase);
    return purchase;
  }

  function notifyListeners(purchase: StorePurchase): void {
    for (const listener of listeners) {
      listener(purchase);
    }
  }

  globalThis.fakeBilling = {
    setAccountId(userId) {
      accountId = userId;
    },
    async getPlans() {
      await simulateStoreCall();
      return PLANS;
    },
    async purchase(planId) {
      if (accountId === '') {
        throw new Error(`Call setAccountId before purchasing ${planId}`);
      }
      await simulateStoreCall();
      if (purchaseStatus !== 'purchased') {
        return { status: purchaseStatus };
      }
      return { status: purchaseStatus, purchase: recordPayment(planId) };
    },
    async restore() {
      await simulateStoreCall();
      return activeReceipts.map(buildPurchase);
    },
    onEntitlementChange(listener) {
      listeners.add(listener);
      for (const purchase of unfinishedPurchases.values()) {
        listener(purchase);
      }
      return () => listeners.delete(listener);
    },
    async finishPurchase({ transactionId }) {
      unfinishedPurchases.delete(transactionId);
    },
    openSubscriptionSettings: async () =>
      console.info('A store build opens its subscriptions page'),

    grantPro: () => notifyListeners(recordPayment('pro_monthly')),
    expirePro() {
      for (const receipt of activeReceipts.splice(0)) {
        notifyListeners(buildPurchase({ ...receipt, isExpired: true }));
      }
    },
    setPurchaseStatus(status) {
      purchaseStatus = status;
    },
    setFailure(code) {
      failureCode = code;
    },
  };
  return globalThis.fakeBilling;
}
