import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import Fastify from 'fastify';
import jwt from 'jsonwebtoken';
import { afterAll } from 'vitest';
import { PlayStoreVerifier } from '../../src/purchases/play-store-verifier.ts';
import { createTestClock } from '../support/test-clock.ts';
import { PERIOD_END } from './test-app-store.ts';

const PURCHASES_PATH = '/androidpublisher/v3/applications/app.handa/purchases';
const AUDIENCE = 'handa.test';
const SENDER = 'notifications@handa.test';

interface TestSubscription {
  accountId?: string;
  state: string;
  productId: string;
  expiryTime: string;
  linkedPurchaseToken?: string;
  acknowledgementCount: number;
  /** The statuses of the responses to a read and to an acknowledgement. */
  readStatus: number;
  acknowledgementStatus: number;
}

function serializeSubscription(subscription: TestSubscription) {
  const { accountId, state, productId, expiryTime, linkedPurchaseToken } = subscription;
  const acknowledgementState = subscription.acknowledgementCount > 0 ? 'ACKNOWLEDGED' : 'PENDING';
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledgementState}`,
    externalAccountIdentifiers: { obfuscatedExternalAccountId: accountId },
    lineItems: [{ productId, expiryTime }],
    linkedPurchaseToken,
  };
}

/** Serves the Publisher API and the OIDC keys on loopback. `verifier` calls nothing else. */
export async function startTestPlayStore() {
  const subscriptions = new Map<string, TestSubscription>();
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const httpServer = Fastify();
  afterAll(() => httpServer.close());

  httpServer.get('/certs', () => ({ testKey: publicKey.export({ type: 'spki', format: 'pem' }) }));
  httpServer.get<{ Params: { token: string } }>(
    `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
    ({ params }, reply) => {
      const subscription = subscriptions.get(params.token);
      if (!subscription) return reply.status(400).send();
      return reply.status(subscription.readStatus).send(serializeSubscription(subscription));
    },
  );
  httpServer.post<{ Params: { action: string } }>(
    `${PURCHASES_PATH}/subscriptions/pro_monthly/tokens/:action`,
    ({ params }, reply) => {
      const subscription = subscriptions.get(params.action.replace(':acknowledge', ''));
      if (subscription?.acknowledgementCount !== 0) return reply.status(400).send();
      if (subscription.acknowledgementStatus === 204) subscription.acknowledgementCount += 1;
      return reply.status(subscription.acknowledgementStatus).send();
    },
  );
  const rootUrl = await httpServer.listen({ host: '127.0.0.1', port: 0 });

  const authClient = new auth.OAuth2({
    endpoints: { oauth2FederatedSignonPemCertsUrl: `${rootUrl}/certs` },
  });
  // Without a refresh token or an expiry, the client never asks for another access token.
  authClient.setCredentials({ access_token: 'test-access-token' });

  return {
    verifier: new PlayStoreVerifier({
      publisherClient: androidpublisher({ version: 'v3', rootUrl, auth: authClient, retry: false }),
      idTokenClient: authClient,
      packageName: 'app.handa',
      notificationAudience: AUDIENCE,
      notificationSender: SENDER,
      clock: createTestClock(),
    }),

    /** A change to the returned object changes what the store reports. */
    addSubscription(overrides: Partial<TestSubscription>) {
      const subscription = {
        token: randomUUID(),
        state: 'ACTIVE',
        productId: 'pro_monthly',
        expiryTime: PERIOD_END,
        acknowledgementCount: 0,
        readStatus: 200,
        acknowledgementStatus: 204,
        ...overrides,
      };
      subscriptions.set(subscription.token, subscription);
      return subscription;
    },

    signIdToken(overrides: object = {}) {
      const claims = {
        iss: 'accounts.google.com',
        aud: AUDIENCE,
        email: SENDER,
        email_verified: true,
      };
      return jwt.sign({ ...claims, ...overrides }, privateKey, {
        algorithm: 'RS256',
        keyid: 'testKey',
        expiresIn: '1h',
      });
    },
  };
}
