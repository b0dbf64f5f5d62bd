import type { ApiClient } from './apiClient';
import type { SignInResult } from './types';

export async function requestSignInCode({ http }: ApiClient, email: string): Promise<void> {
  await http.post('/auth/code', { email });
}

export async function verifySignInCode(
  { http }: ApiClient,
  email: string,
  code: string,
): Promise<SignInResult> {
  const { data } = await http.post<SignInResult>('/auth/verify', { email, code });
  return data;
}

export async function revokeToken({ http }: ApiClient): Promise<void> {
  // Its own signal keeps this request alive when sign-out cancels the others.
  await http.post('/auth/sign-out', {}, { signal: new AbortController().signal });
}
