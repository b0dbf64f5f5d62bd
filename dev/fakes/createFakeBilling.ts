import type { Billing, BillingPlan, StorePurchase } from '../../src/services/billingTypes';

const PLANS: BillingPlan[] = [
  { id: 'pro_yearly', period: 'year', formattedPrice: '₱1,990', price: 1990, currencyCode: 'PHP' },
  { id: 'pro_monthly', period: 'month', formattedPrice: '₱299', price: 299, currencyCode: 'PHP' },
];

export function createFakeBilling(): Billing {
  const purchases: StorePurchase[] = [];
  let accountId = '';
  return {
    setAccountId(userId) {
      accountId = userId;
    },
    getPlans: async () => PLANS,
    async purchase(planId) {
      const transactionId = `${accountId}-${purchases.length}`;
      const purchase: StorePurchase = {
        store: 'appStore',
        transactionId,
        receipt: JSON.stringify({ accountId, planId }),
      };
      purchases.push(purchase);
      return { status: 'purchased', purchase };
    },
    restore: async () => purchases,
    onEntitlementChange: () => () => undefined,
    finishPurchase: async () => undefined,
    openSubscriptionSettings: async () => undefined,
  };
}
