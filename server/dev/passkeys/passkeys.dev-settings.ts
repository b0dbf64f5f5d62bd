import type { Environment } from '../../src/config/parse-settings.ts';

/** Values of `passkeysSettings` for the dev entry and the tests. */
export const passkeysDevSettings: Environment = {
  PASSKEY_DOMAIN: 'handa.test',
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_CERTIFICATE_FINGERPRINTS: Array(32).fill('FB').join(':'),
};
