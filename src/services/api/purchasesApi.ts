import type { ApiClient } from './apiClient';
import type { Entitlement, Schemas } from './types';

export async function verifyPurchase(
  { http }: ApiClient,
  { store, receipt }: Schemas['VerifyPurchaseRequest'],
): Promise<Entitlement> {
  const { data } = await http.post<Entitlement>('/purchases', { store, receipt });
  return data;
}
