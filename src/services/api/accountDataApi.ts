import { type ApiClient, TRANSFER_TIMEOUT_MS } from './apiClient';
import type { Schemas } from './types';

export async function exportAccount({ http }: ApiClient): Promise<Schemas['AccountExport']> {
  const { data } = await http.get<Schemas['AccountExport']>('/me/export', {
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return data;
}

export async function deleteAccount({ http }: ApiClient): Promise<void> {
  // A concurrent request can receive its 401 first, which cancels all that share the default signal.
  await http.delete('/me', { signal: new AbortController().signal });
}
