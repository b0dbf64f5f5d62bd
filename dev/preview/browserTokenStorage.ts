import type { TokenStorage } from '../../src/services/deviceTypes';

export const CREDENTIALS_KEY = 'credentials';

export const browserTokenStorage: TokenStorage = {
  getCredentials: async () => JSON.parse(localStorage.getItem(CREDENTIALS_KEY) ?? 'null'),
  saveCredentials: async credentials =>
    localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
  clearCredentials: async () => localStorage.removeItem(CREDENTIALS_KEY),
};
