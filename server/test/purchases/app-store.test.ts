import { describe, expect, it } from 'vitest';
import { NOW } from '../support/test-clock.ts';
import { createUser, type TestUser } from '../support/users.ts';
import { getEntitlement, startStoreServer } from './start-store-server.ts';
import { buildTransaction, createTestAppStore, PERIOD_END } from './test-app-store.ts';

const NEXT_PERIOD_END = '2027-03-10T12:00:00.000Z';
const GRACE_END = '2027-02-26T12:00:00.000Z';
const GRACE_PERIOD = { gracePeriodExpiresDate: Date.parse(GRACE_END) };
const REFUND = { revocationDate: Date.parse(NOW), signedDate: Date.parse(NOW) + 1 };
const LATEST_SIGNATURE = { signedDate: Date.parse(NOW) + 2 };

const { appStore, server } = await startStoreServer();

function postReceipt(user: TestUser, receipt: string) {
  return user.api.post('/purchases').send({ store: 'appStore', receipt });
}

function postTransaction(user: TestUser, transaction: object) {
  return postReceipt(user, appStore.signPayload(transaction));
}

function postPayload(signedPayload: string) {
  return server.api.post('/purchases/app-store-notifications').send({ signedPayload });
}

function postNotification(...notification: Parameters<typeof appStore.signNotification>) {
  return postPayload(appStore.signNotification(...notification)).expect(204);
}

async function createSubscriber() {
  const user = await createUser(server);
  const transaction = buildTransaction(user.id);
  await postTransaction(user, transaction).expect(200);
  return { user, transaction };
}

describe('an App Store receipt', () => {
  it('is refused when its certificate has been revoked', async () => {
    const { verifier, signPayload } = await createTestAppStore('revoked');

    const verification = verifier.verifyReceipt(signPayload(buildTransaction(undefined)));

    await expect(verification).rejects.toHaveProperty('code', 'invalid_purchase');
  });

  it.each(['Production', 'Sandbox'])('grants Pro from the %s environment', async environment => {
    const user = await createUser(server);

    const response = await postTransaction(user, buildTransaction(user.id, { environment }));

    expect(response.body).toEqual({ pro: true, expiresAt: PERIOD_END, source: 'appStore' });
  });

  it('gives the same entitlement when it is sent again', async () => {
    const { user, transaction } = await createSubscriber();

    expect(await postTransaction(user, transaction)).toHaveProperty('body.expiresAt', PERIOD_END);
  });

  it.each([
    { environment: 'Xcode' },
    { environment: 'LocalTesting' },
    { bundleId: 'app.other' },
    { productId: 'other_product' },
    { expiresDate: undefined },
  ])('is refused with %o', async overrides => {
    const user = await createUser(server);

    const response = await postTransaction(user, buildTransaction(user.id, overrides));

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_purchase' } });
  });

  it('is refused when another certificate authority signed it', async () => {
    const user = await createUser(server);
    const otherStore = await createTestAppStore();

    const response = await postReceipt(user, otherStore.signPayload(buildTransaction(user.id)));

    expect(response.body.code).toBe('invalid_purchase');
  });

  it('is refused when it is not signed', async () => {
    const user = await createUser(server);

    const response = await postReceipt(user, JSON.stringify(buildTransaction(user.id)));

    expect(response.body.code).toBe('invalid_purchase');
  });

  it.each([{ expiresDate: Date.parse(NOW) }, REFUND])('grants nothing with %o', async overrides => {
    const user = await createUser(server);

    const response = await postTransaction(user, buildTransaction(user.id, overrides));

    expect(response).toMatchObject({ status: 200, body: { pro: false } });
  });

  it('does not shorten Pro when it is for an earlier period', async () => {
    const { user, transaction } = await createSubscriber();
    const earlierPeriod = { transactionId: 'earlier', expiresDate: Date.parse(NOW) };

    await postTransaction(user, { ...transaction, ...earlierPeriod, ...LATEST_SIGNATURE }).expect(
      200,
    );

    expect(await getEntitlement(user)).toHaveProperty('expiresAt', PERIOD_END);
  });

  it('does not shorten a grant that no store issued', async () => {
    const user = await createUser(server, { isPro: true });

    const response = await postTransaction(user, buildTransaction(user.id));

    expect(response.body).toEqual({ pro: true, expiresAt: null, source: 'test' });
  });
});

describe('the owner of a purchase', () => {
  it('is the account that bought it', async () => {
    const buyer = await createUser(server);

    const response = await postTransaction(await createUser(server), buildTransaction(buyer.id));

    expect(response).toMatchObject({ status: 409, body: { code: 'purchase_of_another_account' } });
  });

  it('is one of two accounts that send a purchase made outside the app at once', async () => {
    const users = [await createUser(server), await createUser(server)];
    const transaction = buildTransaction(undefined);

    await Promise.all(users.map(user => postTransaction(user, transaction)));

    const entitlements = await Promise.all(users.map(getEntitlement));
    expect(entitlements.filter(({ pro }) => pro)).toHaveLength(1);
  });

  it('becomes a new account after the buyer is deleted', async () => {
    const { user, transaction } = await createSubscriber();
    await user.api.delete('/me').expect(204);

    expect(await postTransaction(await createUser(server), transaction)).toHaveProperty(
      'body.pro',
      true,
    );
  });

  it('gains nothing from one that was refunded after the buyer was deleted', async () => {
    const { user, transaction } = await createSubscriber();
    await user.api.delete('/me').expect(204);
    await postNotification('REFUND', { ...transaction, ...REFUND });

    expect(await postTransaction(await createUser(server), transaction)).toHaveProperty(
      'body.pro',
      false,
    );
  });
});

describe('an App Store notification', () => {
  it.each(['Production', 'Sandbox'])(
    'grants a %s purchase that the app never sent',
    async environment => {
      const user = await createUser(server);

      await postNotification('SUBSCRIBED', buildTransaction(user.id, { environment }));

      expect(await getEntitlement(user)).toHaveProperty('pro', true);
    },
  );

  it('extends Pro on a renewal', async () => {
    const { user, transaction } = await createSubscriber();
    const renewal = buildTransaction(undefined, {
      originalTransactionId: transaction.transactionId,
      expiresDate: Date.parse(NEXT_PERIOD_END),
    });

    await postNotification('DID_RENEW', renewal);

    expect(await getEntitlement(user)).toHaveProperty('expiresAt', NEXT_PERIOD_END);
  });

  it('starts a grace period that a later restore keeps', async () => {
    const { user, transaction } = await createSubscriber();
    await postNotification('DID_FAIL_TO_RENEW', transaction, GRACE_PERIOD);

    const response = await postTransaction(user, { ...transaction, ...LATEST_SIGNATURE });

    expect(response.body.expiresAt).toBe(GRACE_END);
  });

  it('ends Pro on a refund, also in a grace period', async () => {
    const { user, transaction } = await createSubscriber();

    await postNotification('REFUND', { ...transaction, ...REFUND }, GRACE_PERIOD);

    expect(await getEntitlement(user)).toHaveProperty('pro', false);
  });

  it('is ignored when it was signed before a recorded refund', async () => {
    const { user, transaction } = await createSubscriber();
    await postNotification('REFUND', { ...transaction, ...REFUND });

    await postNotification('SUBSCRIBED', transaction);

    expect(await getEntitlement(user)).toHaveProperty('pro', false);
  });

  it('restores Pro when a refund is reversed', async () => {
    const { user, transaction } = await createSubscriber();
    await postNotification('REFUND', { ...transaction, ...REFUND });

    await postNotification('REFUND_REVERSED', { ...transaction, ...LATEST_SIGNATURE });

    expect(await getEntitlement(user)).toHaveProperty('pro', true);
  });

  it('is accepted with an unknown type and no data', async () => {
    const summary = { bundleId: 'app.handa', environment: 'Sandbox' };
    const payload = { notificationType: 'FUTURE_TYPE', signedDate: Date.parse(NOW), summary };

    expect(await postPayload(appStore.signPayload(payload))).toHaveProperty('status', 204);
  });

  it('is refused when another certificate authority signed it', async () => {
    const otherStore = await createTestAppStore();

    const response = await postPayload(
      otherStore.signNotification('SUBSCRIBED', buildTransaction(undefined)),
    );

    expect(response.body.code).toBe('invalid_purchase');
  });
});
