import { useEffect } from 'react';

import { isPermanentRefusal } from '../services/api/apiError';
import type { StorePurchase } from '../services/billingTypes';
import { useRedeemPurchase } from './useRedeemPurchase';
import { useServices } from './useServices';
import { useAppSelector } from './useStore';

const RETRY_INTERVAL_MS = 30_000;

/** Redeems what the store reports: unfinished purchases, renewals and approved payments. */
export function usePurchaseVerification(): void {
  const { billing } = useServices();
  const userId = useAppSelector(state => state.account.user?.id);
  const redeemPurchase = useRedeemPurchase();

  useEffect(() => {
    if (userId === undefined) {
      return;
    }
    const failedPurchases = new Map<string, StorePurchase>();

    function handlePurchase(purchase: StorePurchase): void {
      failedPurchases.delete(purchase.transactionId);
      redeemPurchase(purchase).catch(error => {
        // A refused purchase stays unfinished, for the account that it belongs to.
        if (!isPermanentRefusal(error)) {
          failedPurchases.set(purchase.transactionId, purchase);
        }
      });
    }

    billing.setAccountId(userId);
    const unsubscribe = billing.onEntitlementChange(handlePurchase);
    const retryTimer = setInterval(
      () => failedPurchases.forEach(handlePurchase),
      RETRY_INTERVAL_MS,
    );
    return () => {
      unsubscribe();
      clearInterval(retryTimer);
    };
  }, [billing, redeemPurchase, userId]);
}
