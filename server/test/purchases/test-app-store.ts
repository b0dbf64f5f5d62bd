import { randomUUID } from 'node:crypto';
import type { CertificateStatus } from '../../dev/purchases/build-ocsp-response.ts';
import { startAppStore } from '../../dev/purchases/start-app-store.ts';
import { AppStoreVerifier } from '../../src/purchases/app-store-verifier.ts';
import { NOW } from '../support/test-clock.ts';

export const PERIOD_END = '2027-02-10T12:00:00.000Z';

const APPLE_ID = 1234;

export function buildTransaction(appAccountToken: string | undefined, overrides: object = {}) {
  const transactionId = randomUUID();
  return {
    transactionId,
    originalTransactionId: transactionId,
    appAccountToken,
    bundleId: 'app.handa',
    environment: 'Production',
    productId: 'pro_monthly',
    expiresDate: Date.parse(PERIOD_END),
    signedDate: Date.parse(NOW),
    ...overrides,
  };
}

/** Signs data as the App Store does, under a new certificate authority that `verifier` trusts. */
export async function createTestAppStore(leafStatus?: CertificateStatus) {
  const { rootCertificate, signPayload } = await startAppStore(leafStatus);
  return {
    verifier: new AppStoreVerifier({ rootCertificate, bundleId: 'app.handa', appleId: APPLE_ID }),
    signPayload,
    signNotification(
      notificationType: string,
      transaction: ReturnType<typeof buildTransaction>,
      renewalInfo: object = {},
    ) {
      const { bundleId, environment, signedDate } = transaction;
      const data = {
        bundleId,
        environment,
        appAppleId: environment === 'Production' ? APPLE_ID : undefined,
        signedTransactionInfo: signPayload(transaction),
        signedRenewalInfo: signPayload({ environment, signedDate, ...renewalInfo }),
      };
      return signPayload({ notificationType, notificationUUID: randomUUID(), signedDate, data });
    },
  };
}
