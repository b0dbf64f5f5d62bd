import type { Environment } from '../../src/config/parse-settings.ts';

/** Values of `purchasesSettings` for the dev entry and the tests, whose verifier reads no file. */
export const purchasesDevSettings: Environment = {
  SUPPORT_EMAIL: 'support@handa.test',
  APP_STORE_APPLE_ID: '1',
  APP_STORE_ROOT_CERTIFICATE_FILE: 'unused.cer',
  PLAY_SERVICE_ACCOUNT_KEY_FILE: 'unused.json',
  PLAY_NOTIFICATION_AUDIENCE: 'handa.test',
  PLAY_NOTIFICATION_SENDER: 'notifications@handa.test',
};
