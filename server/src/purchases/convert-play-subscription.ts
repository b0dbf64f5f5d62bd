import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { min } from 'date-fns/min';
import { PRO_PLAN_IDS, type VerifiedPurchase } from './purchase-verifier.ts';

/** A canceled subscription only stops renewing. */
const STATES_WITH_ACCESS = new Set([
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
]);
const UNPAID_STATES = new Set([
  'SUBSCRIPTION_STATE_PENDING',
  'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
]);

/** Returns null if `subscription` holds no Pro plan. */
export function convertPlaySubscription(
  purchaseToken: string,
  subscription: androidpublisher_v3.Schema$SubscriptionPurchaseV2,
  fetchedAt: Date,
): VerifiedPurchase | null {
  const lineItem = subscription.lineItems?.find(({ productId }) =>
    PRO_PLAN_IDS.has(productId ?? ''),
  );
  if (!lineItem?.productId) return null;

  const state = subscription.subscriptionState ?? '';
  const unpaidPurchase: VerifiedPurchase = {
    transactionId: purchaseToken,
    subscriptionId: purchaseToken,
    replacedTransactionId: null,
    accountId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    planId: lineItem.productId,
    expiresAt: null,
    // Google Play expresses a grace period and a revocation through `expiryTime` and the state.
    gracePeriodExpiresAt: null,
    isRevoked: false,
    statedAt: fetchedAt.toISOString(),
    isAcknowledgementDue: false,
  };
  if (UNPAID_STATES.has(state) || !lineItem.expiryTime) return unpaidPurchase;

  const hasAccess = STATES_WITH_ACCESS.has(state);
  const expiresAt = hasAccess
    ? new Date(lineItem.expiryTime)
    : min([fetchedAt, lineItem.expiryTime]);
  return {
    ...unpaidPurchase,
    replacedTransactionId: subscription.linkedPurchaseToken ?? null,
    expiresAt: expiresAt.toISOString(),
    isAcknowledgementDue:
      hasAccess && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}
