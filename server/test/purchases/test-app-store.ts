// oxlint-disable-next-line import/no-unassigned-import -- @peculiar/x509 needs the polyfill first.
import 'reflect-metadata';
import { KeyObject, randomUUID } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import jwt from 'jsonwebtoken';
import { AppStoreVerifier } from '../../src/purchases/app-store-verifier.ts';
import { NOW } from '../support/test-clock.ts';

export const PERIOD_END = '2027-02-10T12:00:00.000Z';

const APPLE_ID = 1234;
const INTERMEDIATE_MARKER_OID = '1.2.840.113635.100.6.2.1';
const LEAF_MARKER_OID = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = new Uint8Array([5, 0]);

async function issueCertificate(
  subject: string,
  extensions: Extension[],
  issuer?: { subject: string; keys: CryptoKeyPair },
) {
  const keys = await crypto.subtle.generateKey({ name: 'ECDSA', namedCurve: 'P-256' }, true, [
    'sign',
  ]);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date('2026-01-01'),
    notAfter: new Date('2030-01-01'),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-256' },
    extensions,
  });
  return { subject, keys, der: Buffer.from(certificate.rawData) };
}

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
export async function createTestAppStore() {
  const authorityExtension = new BasicConstraintsExtension(true);
  const root = await issueCertificate('CN=Test Root', [authorityExtension]);
  const intermediate = await issueCertificate(
    'CN=Test Intermediate',
    [authorityExtension, new Extension(INTERMEDIATE_MARKER_OID, false, ASN1_NULL)],
    root,
  );
  const leaf = await issueCertificate(
    'CN=Test Leaf',
    [new Extension(LEAF_MARKER_OID, false, ASN1_NULL)],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  function signPayload(payload: object) {
    return jwt.sign(payload, KeyObject.from(leaf.keys.privateKey), {
      algorithm: 'ES256',
      header: { alg: 'ES256', x5c },
    });
  }

  return {
    verifier: new AppStoreVerifier({
      rootCertificate: root.der,
      shouldCheckRevocation: false,
      bundleId: 'app.handa',
      appleId: APPLE_ID,
    }),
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
