import type { ApiClient } from './apiClient';
import type { Entitlement, Operations, RequestBody, User } from './types';

export type UserUpdate = RequestBody<Operations['updateUser']>;

export async function getUser({ http }: ApiClient): Promise<User> {
  const { data } = await http.get<User>('/me');
  return data;
}

export async function updateUser({ http }: ApiClient, update: UserUpdate): Promise<User> {
  const { data } = await http.patch<User>('/me', update);
  return data;
}

export async function getEntitlement({ http }: ApiClient): Promise<Entitlement> {
  const { data } = await http.get<Entitlement>('/entitlements');
  return data;
}
