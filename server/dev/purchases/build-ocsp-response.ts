import { ExtendedKeyUsage, ExtendedKeyUsageExtension } from '@peculiar/x509';
import jsrsasign from 'jsrsasign';
import { exportPrivateKey, issueCertificate, type Signer } from './issue-certificate.ts';

declare module 'jsrsasign' {
  namespace KJUR.asn1.ocsp {
    /** Documented by the library, but missing from its type package. */
    export class OCSPResponse {
      constructor(parameters: object);
      tohex(): string;
    }
  }
}

// In ASN.1 GeneralizedTime.
const START_TIME = '20200101000000Z';
const END_TIME = '21000101000000Z';

export type CertificateStatus = 'good' | 'revoked';

/** Returns the DER of the response in which `issuer`'s responder states the status of `subject`. */
export async function buildOcspResponse(
  subject: Signer,
  issuer: Signer,
  status: CertificateStatus,
): Promise<Buffer> {
  const keyUsage = new ExtendedKeyUsageExtension([ExtendedKeyUsage.ocspSigning]);
  const responder = await issueCertificate('CN=Test Responder', [keyUsage], issuer);
  const certid = {
    alg: 'sha256',
    issuerCert: issuer.certificate.toString(),
    subjectCert: subject.certificate.toString(),
  };
  const response = new jsrsasign.KJUR.asn1.ocsp.OCSPResponse({
    resstatus: 'successful',
    restype: 'ocspBasic',
    respid: { name: responder.certificate.toString() },
    prodat: START_TIME,
    array: [
      {
        certid,
        status: { status, time: START_TIME },
        thisupdate: START_TIME,
        nextupdate: END_TIME,
      },
    ],
    sigalg: 'SHA256withECDSA',
    reskey: exportPrivateKey(responder),
    certs: [responder.certificate.toString()],
  });
  return Buffer.from(response.tohex(), 'hex');
}
