import { Inject, Injectable } from '@nestjs/common';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { cose, decodeAttestationObject, isoBase64URL } from '@simplewebauthn/server/helpers';
import { DrizzleQueryError } from 'drizzle-orm';
import { ApiError } from '../common/api-error.ts';
import { CONFIG, type Config } from '../config/config.ts';
import type { User } from '../users/users.schemas.ts';
import { CHALLENGE_LIFETIME_MS, PasskeyChallengesService } from './passkey-challenges.service.ts';
import {
  type PasskeyAssertion,
  type PasskeyCreationOptions,
  passkeyCreationOptionsSchema,
  type PasskeySignInOptions,
  passkeySignInOptionsSchema,
  type RegisterPasskeyRequest,
} from './passkeys.schemas.ts';
import type { PasskeyRow } from './passkeys.table.ts';

/** A registration challenge has the user's id as its scope. */
const SIGN_IN_SCOPE = 'sign-in';
const ALGORITHM_IDS = [cose.COSEALG.ES256, cose.COSEALG.RS256];
const CREDENTIAL_FIELDS = { type: 'public-key', clientExtensionResults: {} } as const;

type StoredCredential = Pick<PasskeyRow, 'credentialId' | 'publicKey' | 'signatureCount'>;

/** The library reports every failed check as a plain `Error`. */
function convertError(error: unknown): unknown {
  if (!(error instanceof Error) || error instanceof DrizzleQueryError) return error;
  return new ApiError('invalid_passkey', error.message);
}

/** None is requested, and the library would fetch the revocation lists that certificates name. */
function assertNoCertificates(attestationObject: string): void {
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(attestationObject));
  const format = attestation.get('fmt');
  const isSelfAttested = format === 'packed' && !attestation.get('attStmt').get('x5c');
  if (format !== 'none' && !isSelfAttested)
    throw new Error('attestationObject must not have certificates');
}

@Injectable()
export class WebAuthnService {
  private readonly relyingParty: { expectedRPID: string; expectedOrigin: string[] };

  constructor(
    private readonly challenges: PasskeyChallengesService,
    @Inject(CONFIG) private readonly config: Config,
  ) {
    const androidOrigins = config.ANDROID_CERTIFICATE_FINGERPRINTS.map(fingerprint => {
      const certificateHash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
      return `android:apk-key-hash:${certificateHash.toString('base64url')}`;
    });
    this.relyingParty = {
      expectedRPID: config.PASSKEY_DOMAIN,
      expectedOrigin: [`https://${config.PASSKEY_DOMAIN}`, ...androidOrigins],
    };
  }

  async createRegistrationOptions(
    user: User,
    existing: StoredCredential[],
  ): Promise<PasskeyCreationOptions> {
    const options = await generateRegistrationOptions({
      rpName: 'Handa',
      rpID: this.config.PASSKEY_DOMAIN,
      userID: new TextEncoder().encode(user.id),
      userName: user.email,
      userDisplayName: user.displayName || user.email,
      timeout: CHALLENGE_LIFETIME_MS,
      excludeCredentials: existing.map(({ credentialId }) => ({ id: credentialId })),
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
      supportedAlgorithmIDs: ALGORITHM_IDS,
    });
    await this.challenges.saveChallenge(user.id, options.challenge);
    return passkeyCreationOptionsSchema.parse(options);
  }

  async verifyRegistration(
    userId: string,
    credential: RegisterPasskeyRequest['credential'],
  ): Promise<StoredCredential> {
    try {
      assertNoCertificates(credential.response.attestationObject);
      const { registrationInfo } = await verifyRegistrationResponse({
        ...this.relyingParty,
        response: { ...CREDENTIAL_FIELDS, ...credential, rawId: credential.id },
        expectedChallenge: challenge => this.challenges.consumeChallenge(userId, challenge),
        supportedAlgorithmIDs: ALGORITHM_IDS,
      });
      if (registrationInfo?.credential.id !== credential.id)
        throw new Error('attestationObject does not attest credential.id');
      const { id, publicKey, counter } = registrationInfo.credential;
      return {
        credentialId: id,
        publicKey: isoBase64URL.fromBuffer(publicKey),
        signatureCount: counter,
      };
    } catch (error) {
      throw convertError(error);
    }
  }

  async createSignInOptions(): Promise<PasskeySignInOptions> {
    const options = await generateAuthenticationOptions({
      rpID: this.config.PASSKEY_DOMAIN,
      timeout: CHALLENGE_LIFETIME_MS,
      userVerification: 'required',
    });
    await this.challenges.saveChallenge(SIGN_IN_SCOPE, options.challenge);
    return passkeySignInOptionsSchema.parse(options);
  }

  /** Returns the authenticator's new signature count. */
  async verifyAssertion(assertion: PasskeyAssertion, stored: StoredCredential): Promise<number> {
    try {
      const { verified, authenticationInfo } = await verifyAuthenticationResponse({
        ...this.relyingParty,
        response: { ...CREDENTIAL_FIELDS, ...assertion, rawId: assertion.id },
        expectedChallenge: challenge => this.challenges.consumeChallenge(SIGN_IN_SCOPE, challenge),
        credential: {
          id: stored.credentialId,
          publicKey: isoBase64URL.toBuffer(stored.publicKey),
          counter: stored.signatureCount,
        },
      });
      if (!verified) throw new Error('signature does not match the registered public key');
      return authenticationInfo.newCounter;
    } catch (error) {
      throw convertError(error);
    }
  }
}
