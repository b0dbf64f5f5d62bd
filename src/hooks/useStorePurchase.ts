import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { getErrorCode, isPermanentRefusal } from '../services/api/apiError';
import type { StorePurchase } from '../services/billingTypes';
import { refreshEntitlement } from '../store/account/thunks';
import { useRedeemPurchase } from './useRedeemPurchase';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

/** After `verified`, the entitlement tells whether the learner has Pro. */
export type PurchaseOutcome =
  | 'alreadyOwned'
  | 'anotherAccount'
  | 'billingUnavailable'
  | 'cancelled'
  | 'failed'
  | 'invalid'
  | 'pending'
  | 'planUnavailable'
  | 'unreachable'
  | 'unverified'
  | 'verified';

const OUTCOME_BY_ERROR_CODE = new Map<string | null, PurchaseOutcome>([
  ['already_owned', 'alreadyOwned'],
  ['billing_unavailable', 'billingUnavailable'],
  ['invalid_purchase', 'invalid'],
  ['network_error', 'unreachable'],
  ['product_unavailable', 'planUnavailable'],
  ['purchase_of_another_account', 'anotherAccount'],
]);

interface StorePurchaseFlow {
  purchasePlan(planId: string): void;
  /** Verifies the paid purchase again after the outcome `unverified`. */
  retryVerification(): void;
  restorePurchases(): void;
  isPurchasing: boolean;
  isRestoring: boolean;
  /** Of the latest action. Null while one runs. */
  outcome: PurchaseOutcome | null;
}

export function useStorePurchase(): StorePurchaseFlow {
  const dispatch = useAppDispatch();
  const { billing, crashReporter } = useServices();
  const redeemPurchase = useRedeemPurchase();
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);

  function handleError(error: Error): void {
    const knownOutcome = OUTCOME_BY_ERROR_CODE.get(getErrorCode(error));
    if (!knownOutcome) {
      crashReporter.recordError(error);
    }
    setOutcome(knownOutcome ?? 'failed');
  }

  async function redeemOwnedPurchases(): Promise<void> {
    const purchases = await billing.restore();
    await Promise.all(purchases.map(redeemPurchase));
    // The subscription may have been bought in the other store.
    if (purchases.length === 0) {
      await dispatch(refreshEntitlement());
    }
  }

  const verification = useMutation<void, Error, StorePurchase>({
    mutationFn: redeemPurchase,
    onSuccess: () => setOutcome('verified'),
    onError: error => (isPermanentRefusal(error) ? handleError(error) : setOutcome('unverified')),
  });
  const payment = useMutation({
    mutationFn: (planId: string) => billing.purchase(planId),
    onSuccess(result) {
      if (result.status === 'purchased') {
        verification.mutate(result.purchase);
      } else {
        setOutcome(result.status);
      }
    },
    onError: handleError,
  });
  const restoration = useMutation({
    mutationFn: redeemOwnedPurchases,
    onSuccess: () => setOutcome('verified'),
    onError: handleError,
  });
  const isPurchasing = payment.isPending || verification.isPending;

  function startAction(action: () => void): void {
    if (isPurchasing || restoration.isPending) {
      return;
    }
    setOutcome(null);
    action();
  }

  return {
    purchasePlan: planId => startAction(() => payment.mutate(planId)),
    restorePurchases: () => startAction(restoration.mutate),
    retryVerification() {
      if (verification.variables) {
        verification.mutate(verification.variables);
      }
    },
    isPurchasing,
    isRestoring: restoration.isPending,
    outcome,
  };
}
