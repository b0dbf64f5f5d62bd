export const PURCHASE_VERIFIER = Symbol('PURCHASE_VERIFIER');

export interface PurchaseVerifier {}
