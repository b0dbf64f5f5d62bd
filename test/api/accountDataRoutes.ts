import { getToken } from './rows';
import type { InMemoryApi } from './types';

export function addAccountDataRoutes(api: InMemoryApi): void {
  api.addRoute('get', '/me/export', ({ account }) => ({
    user: account.user,
    attempts: account.events,
  }));
  api.addRoute('delete', '/me', ({ account }) => {
    delete api.accounts[getToken(account.user)];
  });
}
