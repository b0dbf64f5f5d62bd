// oxlint-disable-next-line import/no-unassigned-import -- @peculiar/x509 needs the polyfill first.
import 'reflect-metadata';
import { KeyObject } from 'node:crypto';
import { type Extension, type X509Certificate, X509CertificateGenerator } from '@peculiar/x509';

const KEY_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

export interface Signer {
  certificate: X509Certificate;
  privateKey: CryptoKey;
}

/** Without `issuer`, the certificate is self-signed. */
export async function issueCertificate(
  subject: string,
  extensions: Extension[],
  issuer?: Signer,
): Promise<Signer> {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(KEY_ALGORITHM, true, ['sign']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2100-01-01'),
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: KEY_ALGORITHM,
    extensions,
  });
  return { certificate, privateKey };
}

export function exportPrivateKey({ privateKey }: Signer): string {
  return KeyObject.from(privateKey).export({ type: 'pkcs8', format: 'pem' }).toString();
}
