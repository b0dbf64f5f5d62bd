import { isProActive } from '../../../engine/src/index.ts';
import type { User } from '../../services/api/types';
import type { RootState } from '../types';

/** For screens of the signed-in navigator, where a user always exists. */
export function selectUser(state: RootState): User {
  if (state.account.user === null) {
    throw new Error('selectUser requires a signed-in user');
  }
  return state.account.user;
}

export function selectIsPro({ account, clock }: RootState): boolean {
  return account.entitlement !== null && isProActive(account.entitlement, clock.now);
}
