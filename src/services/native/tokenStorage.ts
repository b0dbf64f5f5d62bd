import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { TokenStorage } from '../deviceTypes';

const KEYCHAIN_SERVICE = 'app.handa.session';

export const tokenStorage: TokenStorage = {
  async getCredentials() {
    const entry = await getGenericPassword({ service: KEYCHAIN_SERVICE });
    return entry ? { userId: entry.username, token: entry.password } : null;
  },

  async saveCredentials({ userId, token }) {
    const result = await setGenericPassword(userId, token, {
      service: KEYCHAIN_SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the entry ${KEYCHAIN_SERVICE}`);
    }
  },

  async clearCredentials() {
    await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  },
};
