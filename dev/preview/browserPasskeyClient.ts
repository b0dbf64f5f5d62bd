import {
  buildAssertion,
  buildAttestation,
  generateCredential,
  type SoftwareCredential,
} from '../../server/dev/passkeys/software-authenticator.ts';
import type { PasskeyClient } from '../../src/services/deviceTypes';

const STORAGE_KEY = 'handa.passkey';

function loadCredential(): SoftwareCredential | null {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null');
}

function createPasskeyError(code: string): Error {
  return Object.assign(new Error(`The passkey request failed with ${code}`), { code });
}

/**
 * Holds the most recently created passkey in local storage. The browser's own WebAuthn cannot be
 * used, because it refuses the preview's address, 127.0.0.1, as a relying party id.
 */
export const browserPasskeyClient: PasskeyClient = {
  isSupported: () => true,

  async createCredential({ challenge, rp, excludeCredentials = [] }) {
    if (excludeCredentials.some(({ id }) => id === loadCredential()?.id)) {
      throw createPasskeyError('CredentialAlreadyExists');
    }
    const credential = await generateCredential();
    localStorage.setItem(STORAGE_KEY, JSON.stringify(credential));
    return buildAttestation(credential, { challenge, rpId: rp.id });
  },

  async getCredential({ challenge, rpId }) {
    const credential = loadCredential();
    if (credential === null) {
      throw createPasskeyError('NoCredentials');
    }
    return buildAssertion(credential, { challenge, rpId });
  },
};
