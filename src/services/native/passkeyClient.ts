import { Passkey, type PasskeyError } from 'react-native-passkey';

import type { PasskeyClient } from '../deviceTypes';

function isPasskeyError(reason: unknown): reason is PasskeyError {
  return typeof reason === 'object' && reason !== null && 'error' in reason && 'message' in reason;
}

/** The library rejects with plain objects, also when the learner dismisses the prompt. */
function handleRejection(reason: unknown): null {
  if (!isPasskeyError(reason)) {
    throw reason;
  }
  if (reason.error === 'UserCancelled') {
    return null;
  }
  throw Object.assign(new Error(reason.message), { name: 'PasskeyError', code: reason.error });
}

export const passkeyClient: PasskeyClient = {
  isSupported: () => Passkey.isSupported(),
  createCredential: options => Passkey.create(options).catch(handleRejection),
  getCredential: options => Passkey.get(options).catch(handleRejection),
};
