import { describe, expect, it, vi } from 'vitest';
import { createUser, type TestUser } from '../support/users.ts';
import { getEntitlement, startStoreServer } from './start-store-server.ts';
import { PERIOD_END } from './test-app-store.ts';

const { playStore, server } = await startStoreServer();

function postToken(user: TestUser, receipt: string) {
  return user.api.post('/purchases').send({ store: 'playStore', receipt });
}

function postNotification(content: object, idToken = playStore.signIdToken()) {
  return server.api
    .post('/purchases/play-store-notifications')
    .auth(idToken, { type: 'bearer' })
    .send({ message: { data: btoa(JSON.stringify({ packageName: 'app.handa', ...content })) } });
}

function postChange(purchaseToken: string) {
  return postNotification({ subscriptionNotification: { purchaseToken } });
}

async function createBuyer(overrides: Parameters<typeof playStore.addSubscription>[0] = {}) {
  const user = await createUser(server);
  return { user, subscription: playStore.addSubscription({ accountId: user.id, ...overrides }) };
}

async function createSubscriber() {
  const buyer = await createBuyer();
  await postToken(buyer.user, buyer.subscription.token).expect(200);
  return buyer;
}

describe('a Google Play purchase token', () => {
  it.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])('grants Pro in the state %s', async state => {
    const { user, subscription } = await createBuyer({ state });

    const response = await postToken(user, subscription.token);

    expect(response.body).toEqual({ pro: true, expiresAt: PERIOD_END, source: 'playStore' });
  });

  it.each(['PENDING', 'ON_HOLD', 'PAUSED', 'EXPIRED'])(
    'is neither granted nor acknowledged in the state %s',
    async state => {
      const { user, subscription } = await createBuyer({ state });

      const response = await postToken(user, subscription.token);

      expect(response.body.pro).toBe(false);
      expect(subscription.acknowledgementCount).toBe(0);
    },
  );

  it('is not acknowledged again when it is sent twice', async () => {
    const { user, subscription } = await createSubscriber();
    const acknowledgePurchase = vi.spyOn(playStore.verifier, 'acknowledgePurchase');

    await postToken(user, subscription.token).expect(200);

    expect(acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('is accepted when its notification arrives at the same time', async () => {
    const { user, subscription } = await createBuyer();

    const responses = await Promise.all([
      postToken(user, subscription.token),
      postChange(subscription.token),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([200, 204]);
  });

  it('is acknowledged on the retry after a failed acknowledgement', async () => {
    const { user, subscription } = await createBuyer({ acknowledgementStatus: 500 });
    await postToken(user, subscription.token).expect(503);
    subscription.acknowledgementStatus = 204;

    await postToken(user, subscription.token).expect(200);

    expect(subscription.acknowledgementCount).toBe(1);
  });

  it.each([
    [{ productId: 'other_product' }, 'invalid_purchase'],
    [{ readStatus: 410 }, 'invalid_purchase'],
    [{ readStatus: 500 }, 'service_unavailable'],
  ])('with %o is answered with %s', async (overrides, code) => {
    const { user, subscription } = await createBuyer(overrides);

    expect(await postToken(user, subscription.token)).toHaveProperty('body.code', code);
  });

  it('is not logged when Google Play fails', async () => {
    const { user, subscription } = await createBuyer({ readStatus: 500 });

    await postToken(user, subscription.token).expect(503);

    expect(server.logLines.join()).not.toContain(subscription.token);
  });

  it.each([
    ['ACTIVE', false],
    ['PENDING', true],
  ])('in the state %s leaves the linked token with pro %s', async (state, expectedPro) => {
    const { user, subscription } = await createSubscriber();
    const successor = await createBuyer({ state, linkedPurchaseToken: subscription.token });

    await postToken(successor.user, successor.subscription.token).expect(200);

    expect(await getEntitlement(user)).toHaveProperty('pro', expectedPro);
  });
});

describe('a Google Play notification', () => {
  it('acknowledges a purchase that the app never sent', async () => {
    const { subscription } = await createBuyer();

    await postChange(subscription.token).expect(204);

    expect(subscription.acknowledgementCount).toBe(1);
  });

  it('does not acknowledge a purchase that no account owns', async () => {
    const subscription = playStore.addSubscription({});

    await postChange(subscription.token).expect(204);

    expect(subscription.acknowledgementCount).toBe(0);
  });

  it('extends Pro on a renewal', async () => {
    const { user, subscription } = await createSubscriber();
    subscription.expiryTime = '2027-03-10T12:00:00Z';

    await postChange(subscription.token);

    expect(await getEntitlement(user)).toHaveProperty('expiresAt', '2027-03-10T12:00:00.000Z');
  });

  it.each(['subscriptionNotification', 'voidedPurchaseNotification'])(
    'ends Pro through a %s',
    async kind => {
      const { user, subscription } = await createSubscriber();
      subscription.state = 'EXPIRED';

      await postNotification({ [kind]: { purchaseToken: subscription.token } });

      expect(await getEntitlement(user)).toHaveProperty('pro', false);
    },
  );

  it.each([{ testNotification: {} }, { subscriptionNotification: { purchaseToken: 'unknown' } }])(
    'is accepted with %o',
    async content => {
      expect(await postNotification(content)).toHaveProperty('status', 204);
    },
  );

  it.each([{ aud: 'other.test' }, { email: 'other@handa.test' }, { email_verified: false }])(
    'is refused with the claim %o',
    async claims => {
      expect(await postNotification({}, playStore.signIdToken(claims))).toHaveProperty(
        'status',
        401,
      );
    },
  );

  it('is refused without a token', async () => {
    expect(await postNotification({}, '')).toHaveProperty('status', 401);
  });
});
