import type { ApiClient } from './apiClient';
import type { Schemas, SignInResult } from './types';

export type Passkey = Schemas['Passkey'];
type CreationOptions = Schemas['PasskeyCreationOptions'];
type SignInOptions = Schemas['PasskeySignInOptions'];

export async function createPasskeySignInOptions({ http }: ApiClient): Promise<SignInOptions> {
  const { data } = await http.post<SignInOptions>('/auth/passkey/options', {});
  return data;
}

export async function verifyPasskeySignIn(
  { http }: ApiClient,
  assertion: Schemas['PasskeyAssertion'],
): Promise<SignInResult> {
  const { data } = await http.post<SignInResult>('/auth/passkey', assertion);
  return data;
}

export async function createPasskeyOptions({ http }: ApiClient): Promise<CreationOptions> {
  const { data } = await http.post<CreationOptions>('/passkeys/options', {});
  return data;
}

export async function registerPasskey(
  { http }: ApiClient,
  request: Schemas['RegisterPasskeyRequest'],
): Promise<void> {
  await http.post('/passkeys', request);
}

export async function listPasskeys({ http }: ApiClient): Promise<Passkey[]> {
  const { data } = await http.get<Schemas['PasskeyList']>('/passkeys');
  return data.passkeys;
}

export async function deletePasskey({ http }: ApiClient, passkeyId: string): Promise<void> {
  await http.delete(`/passkeys/${passkeyId}`);
}
