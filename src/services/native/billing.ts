import { Platform } from 'react-native';

import type { Billing, BillingPlan, StorePurchase } from '../billingTypes';
import NativeBilling, { type NativePurchase } from './specs/NativeBilling';

/** Each id is a subscription product in both stores. */
const PLANS: Pick<BillingPlan, 'id' | 'period'>[] = [
  { id: 'pro_yearly', period: 'year' },
  { id: 'pro_monthly', period: 'month' },
];

function convertPurchase(purchase: NativePurchase): StorePurchase {
  return { ...purchase, store: Platform.OS === 'ios' ? 'appStore' : 'playStore' };
}

export function createBilling(): Billing {
  let accountId: string | null = null;

  return {
    setAccountId(userId) {
      accountId = userId;
    },

    async getPlans() {
      const products = await NativeBilling.getProducts(PLANS.map(plan => plan.id));
      const availablePlans: BillingPlan[] = [];
      for (const plan of PLANS) {
        const product = products.find(({ id }) => id === plan.id);
        if (product) {
          availablePlans.push({ ...product, period: plan.period });
        }
      }
      return availablePlans;
    },

    async purchase(planId) {
      if (accountId === null) {
        throw new Error(`Call setAccountId before purchasing ${planId}`);
      }
      const { purchase, isPending } = await NativeBilling.purchaseProduct(planId, accountId);
      if (purchase) {
        return { status: 'purchased', purchase: convertPurchase(purchase) };
      }
      return { status: isPending ? 'pending' : 'cancelled' };
    },

    async restore() {
      const purchases = await NativeBilling.restorePurchases();
      return purchases.map(convertPurchase);
    },

    onEntitlementChange(listener) {
      const subscription = NativeBilling.onPurchaseUpdate(purchase =>
        listener(convertPurchase(purchase)),
      );
      NativeBilling.startPurchaseUpdates();
      return () => subscription.remove();
    },

    finishPurchase: purchase => NativeBilling.finishTransaction(purchase.transactionId),

    openSubscriptionSettings: () => NativeBilling.openSubscriptionSettings(),
  };
}
