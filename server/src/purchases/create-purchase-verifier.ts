import type { Config } from '../config/config.ts';
import type { PurchaseVerifier } from './purchase-verifier.ts';

export function createPurchaseVerifier(_config: Config): PurchaseVerifier {
  return {};
}
