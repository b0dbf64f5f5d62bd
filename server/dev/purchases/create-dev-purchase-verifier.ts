import { addMonths } from 'date-fns/addMonths';
import { z } from 'zod';
import { ApiError } from '../../src/common/api-error.ts';
import type { Clock } from '../../src/common/clock.ts';
import type { PurchaseVerifier, StoreVerifier } from '../../src/purchases/purchase-verifier.ts';

const MONTH_COUNT_BY_PLAN_ID = { pro_monthly: 1, pro_yearly: 12 };

/** The receipts of the app's fake billing. */
const fakeReceiptSchema = z.object({
  transactionId: z.string(),
  accountId: z.string(),
  planId: z.enum(['pro_monthly', 'pro_yearly']),
  isExpired: z.boolean(),
});

function parseReceipt(receipt: string): z.infer<typeof fakeReceiptSchema> {
  try {
    return fakeReceiptSchema.parse(JSON.parse(receipt));
  } catch {
    throw new ApiError('invalid_purchase', 'receipt is not from the fake billing');
  }
}

export function createDevPurchaseVerifier(clock: Clock): PurchaseVerifier {
  const verifier: StoreVerifier = {
    async verifyReceipt(receipt) {
      const { isExpired, ...purchase } = parseReceipt(receipt);
      const now = clock.now();
      const expiresAt = isExpired ? now : addMonths(now, MONTH_COUNT_BY_PLAN_ID[purchase.planId]);
      return {
        ...purchase,
        subscriptionId: purchase.transactionId,
        replacedTransactionId: null,
        expiresAt: expiresAt.toISOString(),
        gracePeriodExpiresAt: null,
        isRevoked: false,
        statedAt: now.toISOString(),
        isAcknowledgementDue: false,
      };
    },
    verifyNotification: ({ payload }) => verifier.verifyReceipt(payload),
  };
  return { appStore: verifier, playStore: verifier };
}
