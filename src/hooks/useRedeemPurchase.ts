import { useCallback } from 'react';

import { verifyPurchase } from '../services/api/purchasesApi';
import type { StorePurchase } from '../services/billingTypes';
import { entitlementReceived } from '../store/account/slice';
import { synchronize } from '../store/sync/thunks';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

/** Returns a function that has the server verify a purchase, then finishes it. It is idempotent. */
export function useRedeemPurchase(): (purchase: StorePurchase) => Promise<void> {
  const dispatch = useAppDispatch();
  const { apiClient, billing, crashReporter } = useServices();

  return useCallback(
    async purchase => {
      dispatch(entitlementReceived(await verifyPurchase(apiClient, purchase)));
      // A sync in progress may still deliver the previous entitlement; this one runs after it.
      void dispatch(synchronize());
      // Pro is already granted, and the store reports an unfinished purchase again at launch.
      await billing.finishPurchase(purchase).catch(error => crashReporter.recordError(error));
    },
    [apiClient, billing, crashReporter, dispatch],
  );
}
