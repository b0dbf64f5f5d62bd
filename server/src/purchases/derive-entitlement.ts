import type { Entitlement } from '../entitlements/entitlements.schemas.ts';
import { storeSchema } from './purchases.schemas.ts';
import type { PurchaseRow } from './purchases.table.ts';

const NO_ENTITLEMENT: Entitlement = { pro: false, expiresAt: null, source: 'none' };

function getEndTimeMs({ pro, expiresAt }: Entitlement): number {
  if (!pro) return -Infinity;
  return expiresAt === null ? Infinity : Date.parse(expiresAt);
}

/** Returns the longest-lasting among `purchases` and a `stored` grant that no store issued. */
export function deriveEntitlement(
  purchases: PurchaseRow[],
  stored: Entitlement | null,
): Entitlement {
  const isManualGrant = stored !== null && !storeSchema.safeParse(stored.source).success;
  let longest = isManualGrant ? stored : NO_ENTITLEMENT;

  for (const { store, expiresAt, gracePeriodExpiresAt, isRevoked } of purchases) {
    const endTimes = isRevoked ? [expiresAt] : [expiresAt, gracePeriodExpiresAt];
    for (const endTime of endTimes) {
      if (endTime !== null && Date.parse(endTime) > getEndTimeMs(longest)) {
        longest = { pro: true, expiresAt: endTime, source: store };
      }
    }
  }
  return longest;
}
