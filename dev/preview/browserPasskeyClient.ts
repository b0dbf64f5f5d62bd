import type { PasskeyClient } from '../../src/services/deviceTypes';

export const browserPasskeyClient: PasskeyClient = {
  isSupported: () => true,
  createCredential: async () => null,
  getCredential: async () => null,
};
