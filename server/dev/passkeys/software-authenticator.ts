// A WebAuthn authenticator for the tests and the browser preview. It imports nothing and uses only
// web APIs, so that it runs in both.

const KEY_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256' };
const COORDINATE_BYTE_COUNT = 32;
const CREDENTIAL_ID_BYTE_COUNT = 16;
const EMPTY_AAGUID = new Uint8Array(16);
const FLAGS = { userPresent: 0x01, userVerified: 0x04, hasCredentialData: 0x40 };
const CBOR = { shortText: 0x60, byteString: 0x58, shortMap: 0xa0 };
const DER = { integer: 0x02, sequence: 0x30, signBit: 0x80 };
/** CBOR of a five-entry map up to the value of x: key type EC2, algorithm ES256, curve P-256. */
const COSE_KEY_PREFIX = [0xa5, 0x01, 0x02, 0x03, 0x26, 0x20, 0x01, 0x21];
const COSE_Y_LABEL = 0x22;

export interface SoftwareCredential {
  id: string;
  privateKey: JsonWebKey;
}

export interface Ceremony {
  challenge: string;
  rpId: string;
  /** Defaults to the origin that iOS reports. */
  origin?: string;
  isUserVerified?: boolean;
  /** At most 255. Synced passkeys always report 0. */
  signatureCount?: number;
}

interface Attestation {
  id: string;
  rawId: string;
  response: { clientDataJSON: string; attestationObject: string };
}

interface Assertion {
  id: string;
  response: { clientDataJSON: string; authenticatorData: string; signature: string };
}

function encodeBase64Url(bytes: Iterable<number>): string {
  const base64 = btoa(String.fromCharCode(...bytes));
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

function decodeBase64Url(text = ''): number[] {
  const binaryText = atob(text.replaceAll('-', '+').replaceAll('_', '/'));
  return Array.from(binaryText, character => character.charCodeAt(0));
}

function encodeText(text: string): number[] {
  return [...new TextEncoder().encode(text)];
}

function encodeCborText(text: string): number[] {
  return [CBOR.shortText + text.length, ...encodeText(text)];
}

function encodeCborBytes(bytes: number[]): number[] {
  return [CBOR.byteString, bytes.length, ...bytes];
}

function encodeDerInteger(bytes: Uint8Array): number[] {
  const content = Array.from(bytes.subarray(bytes.findIndex(byte => byte !== 0)));
  if ((content[0] ?? 0) & DER.signBit) content.unshift(0);
  return [DER.integer, content.length, ...content];
}

/** WebCrypto concatenates r and s, and WebAuthn expects them as a DER sequence. */
function encodeDerSignature(signature: Uint8Array): number[] {
  const content = [
    ...encodeDerInteger(signature.subarray(0, COORDINATE_BYTE_COUNT)),
    ...encodeDerInteger(signature.subarray(COORDINATE_BYTE_COUNT)),
  ];
  return [DER.sequence, content.length, ...content];
}

async function hashBytes(bytes: number[]): Promise<Uint8Array> {
  return new Uint8Array(await crypto.subtle.digest('SHA-256', new Uint8Array(bytes)));
}

function buildClientData(
  type: string,
  { challenge, rpId, origin = `https://${rpId}` }: Ceremony,
): number[] {
  return encodeText(JSON.stringify({ type, challenge, origin }));
}

async function buildAuthenticatorData(
  { rpId, isUserVerified = true, signatureCount = 0 }: Ceremony,
  credentialData: number[] = [],
): Promise<number[]> {
  let flags = FLAGS.userPresent;
  if (isUserVerified) flags |= FLAGS.userVerified;
  if (credentialData.length > 0) flags |= FLAGS.hasCredentialData;
  const counterBytes = [0, 0, 0, signatureCount];
  return [...(await hashBytes(encodeText(rpId))), flags, ...counterBytes, ...credentialData];
}

export async function generateCredential(): Promise<SoftwareCredential> {
  const { privateKey } = await crypto.subtle.generateKey(KEY_ALGORITHM, true, ['sign']);
  return {
    id: encodeBase64Url(crypto.getRandomValues(new Uint8Array(CREDENTIAL_ID_BYTE_COUNT))),
    privateKey: await crypto.subtle.exportKey('jwk', privateKey),
  };
}

export async function buildAttestation(
  { id, privateKey }: SoftwareCredential,
  ceremony: Ceremony,
): Promise<Attestation> {
  const idLengthBytes = [0, CREDENTIAL_ID_BYTE_COUNT];
  const authenticatorData = await buildAuthenticatorData(ceremony, [
    ...EMPTY_AAGUID,
    ...idLengthBytes,
    ...decodeBase64Url(id),
    ...COSE_KEY_PREFIX,
    ...encodeCborBytes(decodeBase64Url(privateKey.x)),
    COSE_Y_LABEL,
    ...encodeCborBytes(decodeBase64Url(privateKey.y)),
  ]);
  const mapEntries = [
    [...encodeCborText('fmt'), ...encodeCborText('none')],
    [...encodeCborText('attStmt'), CBOR.shortMap],
    [...encodeCborText('authData'), ...encodeCborBytes(authenticatorData)],
  ];
  return {
    id,
    rawId: id,
    response: {
      clientDataJSON: encodeBase64Url(buildClientData('webauthn.create', ceremony)),
      attestationObject: encodeBase64Url([CBOR.shortMap + mapEntries.length, ...mapEntries.flat()]),
    },
  };
}

export async function buildAssertion(
  { id, privateKey }: SoftwareCredential,
  ceremony: Ceremony,
): Promise<Assertion> {
  const clientData = buildClientData('webauthn.get', ceremony);
  const authenticatorData = await buildAuthenticatorData(ceremony);
  const signature = await crypto.subtle.sign(
    { name: 'ECDSA', hash: 'SHA-256' },
    await crypto.subtle.importKey('jwk', privateKey, KEY_ALGORITHM, false, ['sign']),
    new Uint8Array([...authenticatorData, ...(await hashBytes(clientData))]),
  );
  return {
    id,
    response: {
      clientDataJSON: encodeBase64Url(clientData),
      authenticatorData: encodeBase64Url(authenticatorData),
      signature: encodeBase64Url(encodeDerSignature(new Uint8Array(signature))),
    },
  };
}
