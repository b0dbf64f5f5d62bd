import type { Clock } from '../../src/common/clock.ts';
import type { PurchaseVerifier } from '../../src/purchases/purchase-verifier.ts';

export function createDevPurchaseVerifier(_clock: Clock): PurchaseVerifier {
  return {};
}
