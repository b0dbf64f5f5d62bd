export function usePurchaseVerification(): void {}
