// oxlint-disable-next-line import/no-unassigned-import -- @peculiar/x509 needs the polyfill first.
import 'reflect-metadata';
import { createServer } from 'node:http';
import { AuthorityInfoAccessExtension, BasicConstraintsExtension, Extension } from '@peculiar/x509';
import jwt from 'jsonwebtoken';
import { listenOnLoopback } from '../listen-on-loopback.ts';
import { buildOcspResponse, type CertificateStatus } from './build-ocsp-response.ts';
import { exportPrivateKey, issueCertificate } from './issue-certificate.ts';

const INTERMEDIATE_MARKER_OID = '1.2.840.113635.100.6.2.1';
const LEAF_MARKER_OID = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = new Uint8Array([5, 0]);

export interface AppStore {
  /** DER. */
  rootCertificate: Buffer;
  signPayload: (payload: object) => string;
}

/** Signs as the App Store does, under a new certificate authority whose OCSP responder is on loopback. */
export async function startAppStore(leafStatus: CertificateStatus = 'good'): Promise<AppStore> {
  const responseByPath = new Map<string | undefined, Buffer>();
  const responderHost = await listenOnLoopback(
    createServer((request, response) => response.end(responseByPath.get(request.url))),
  );
  const buildExtensions = (markerOid: string, responderPath: string): Extension[] => [
    new Extension(markerOid, false, ASN1_NULL),
    new AuthorityInfoAccessExtension({ ocsp: `http://${responderHost}${responderPath}` }),
  ];

  const authorityExtension = new BasicConstraintsExtension(true);
  const root = await issueCertificate('CN=Test Root', [authorityExtension]);
  const intermediate = await issueCertificate(
    'CN=Test Intermediate',
    [authorityExtension, ...buildExtensions(INTERMEDIATE_MARKER_OID, '/intermediate')],
    root,
  );
  const leaf = await issueCertificate(
    'CN=Test Leaf',
    buildExtensions(LEAF_MARKER_OID, '/leaf'),
    intermediate,
  );
  responseByPath.set('/intermediate', await buildOcspResponse(intermediate, root, 'good'));
  responseByPath.set('/leaf', await buildOcspResponse(leaf, intermediate, leafStatus));

  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  const privateKey = exportPrivateKey(leaf);
  return {
    rootCertificate: Buffer.from(root.certificate.rawData),
    signPayload: payload =>
      jwt.sign(payload, privateKey, { algorithm: 'ES256', header: { alg: 'ES256', x5c } }),
  };
}
