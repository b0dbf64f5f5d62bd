import { z } from 'zod';

export const purchasesSettings = {
  /** The iOS bundle id and the Android package name. */
  APP_ID: z.string().default('app.handa'),
  /** The contact address of both store listings. The public legal pages show it. */
  SUPPORT_EMAIL: z.email(),
  APP_STORE_APPLE_ID: z.coerce.number().int().positive(),
  /** Apple Root CA - G3, as DER or PEM. */
  APP_STORE_ROOT_CERTIFICATE_FILE: z.string(),
  PLAY_SERVICE_ACCOUNT_KEY_FILE: z.string(),
  /** The audience and the service account of the Pub/Sub push subscription's OIDC token. */
  PLAY_NOTIFICATION_AUDIENCE: z.string(),
  PLAY_NOTIFICATION_SENDER: z.email(),
};
