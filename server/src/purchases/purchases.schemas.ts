import { z } from 'zod';

/** A signed transaction, with its certificate chain, has about 6,000 characters. */
const MAX_RECEIPT_LENGTH = 20_000;
const MAX_NOTIFICATION_LENGTH = 100_000;

export const storeSchema = z.enum(['appStore', 'playStore']);
export type Store = z.infer<typeof storeSchema>;

export const verifyPurchaseSchema = z
  .object({
    store: storeSchema,
    receipt: z
      .string()
      .min(1)
      .max(MAX_RECEIPT_LENGTH)
      .describe('The signed transaction (App Store) or the purchase token (Google Play)'),
  })
  .meta({ id: 'VerifyPurchaseRequest' });
export type VerifyPurchaseRequest = z.infer<typeof verifyPurchaseSchema>;

export const appStoreNotificationSchema = z
  .object({ signedPayload: z.string().max(MAX_NOTIFICATION_LENGTH) })
  .meta({ id: 'AppStoreNotification' });
export type AppStoreNotification = z.infer<typeof appStoreNotificationSchema>;

export const playStoreNotificationSchema = z
  .object({ message: z.object({ data: z.string().max(MAX_NOTIFICATION_LENGTH) }) })
  .meta({ id: 'PlayStoreNotification' });
export type PlayStoreNotification = z.infer<typeof playStoreNotificationSchema>;
