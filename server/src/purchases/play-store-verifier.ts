import type { androidpublisher_v3, auth } from '@googleapis/androidpublisher';
import { Logger } from '@nestjs/common';
import { z } from 'zod';
import { ApiError } from '../common/api-error.ts';
import type { Clock } from '../common/clock.ts';
import { convertPlaySubscription } from './convert-play-subscription.ts';
import type { StoreNotification, StoreVerifier, VerifiedPurchase } from './purchase-verifier.ts';

/** Responses for a token that is malformed, of another app, or expired for more than 60 days. */
const UNKNOWN_TOKEN_STATUSES = new Set<number | null>([400, 404, 410]);

const tokenHolderSchema = z.object({ purchaseToken: z.string() }).optional();
const developerNotificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: tokenHolderSchema,
  voidedPurchaseNotification: tokenHolderSchema,
});

interface PlayStoreOptions {
  publisherClient: androidpublisher_v3.Androidpublisher;
  idTokenClient: InstanceType<typeof auth.OAuth2>;
  packageName: string;
  notificationAudience: string;
  notificationSender: string;
  clock: Clock;
}

function getHttpStatus(error: unknown): number | null {
  if (!(error instanceof Error && 'status' in error)) return null;
  return typeof error.status === 'number' ? error.status : null;
}

export class PlayStoreVerifier implements StoreVerifier {
  private readonly logger = new Logger(PlayStoreVerifier.name);

  constructor(private readonly options: PlayStoreOptions) {}

  async verifyReceipt(receipt: string): Promise<VerifiedPurchase> {
    const purchase = await this.fetchPurchase(receipt);
    if (!purchase)
      throw new ApiError('invalid_purchase', 'Google Play has no Pro subscription for receipt');
    return purchase;
  }

  /** A notification only signals a change, so the state is fetched. */
  async verifyNotification({
    payload,
    authorization = '',
  }: StoreNotification): Promise<VerifiedPurchase | null> {
    await this.authenticateSender(authorization);
    const { packageName, subscriptionNotification, voidedPurchaseNotification } =
      developerNotificationSchema.parse(JSON.parse(Buffer.from(payload, 'base64').toString()));
    const change = subscriptionNotification ?? voidedPurchaseNotification;
    if (!change || packageName !== this.options.packageName) return null;
    return this.fetchPurchase(change.purchaseToken);
  }

  async acknowledgePurchase({ transactionId: token, planId }: VerifiedPurchase): Promise<void> {
    const { publisherClient, packageName } = this.options;
    try {
      await publisherClient.purchases.subscriptions.acknowledge({
        packageName,
        subscriptionId: planId,
        token,
      });
    } catch (error) {
      // The app's request and Google's notification race to acknowledge a new purchase.
      const currentPurchase = await this.verifyReceipt(token);
      if (currentPurchase.isAcknowledgementDue) throw this.reportOutage(error);
    }
  }

  private async fetchPurchase(token: string): Promise<VerifiedPurchase | null> {
    const { publisherClient, packageName, clock } = this.options;
    const fetchedAt = clock.now();
    try {
      const { data } = await publisherClient.purchases.subscriptionsv2.get({ packageName, token });
      return convertPlaySubscription(token, data, fetchedAt);
    } catch (error) {
      if (UNKNOWN_TOKEN_STATUSES.has(getHttpStatus(error))) return null;
      throw this.reportOutage(error);
    }
  }

  private async authenticateSender(authorization: string): Promise<void> {
    const { idTokenClient, notificationAudience, notificationSender } = this.options;
    const ticket = await idTokenClient
      .verifyIdToken({
        idToken: authorization.replace('Bearer ', ''),
        audience: notificationAudience,
      })
      .catch(() => null);
    const claims = ticket?.getPayload();
    if (claims?.email !== notificationSender || !claims.email_verified) {
      throw new ApiError('unauthorized', 'The OIDC token is not from PLAY_NOTIFICATION_SENDER');
    }
  }

  /** Logs only the status, because the error's message can hold the purchase token. */
  private reportOutage(error: unknown): ApiError {
    const message = 'The request to Google Play failed';
    this.logger.error({ message, status: getHttpStatus(error) });
    return new ApiError('service_unavailable', message);
  }
}
