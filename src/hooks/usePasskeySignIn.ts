import { useMutation } from '@tanstack/react-query';

import { createPasskeySignInOptions, verifyPasskeySignIn } from '../services/api/passkeysApi';
import { completeSignIn } from '../store/auth/thunks';
import { passkeyOfferDismissed } from '../store/settings/slice';
import { usePasskeyErrorHandler } from './usePasskeyErrorHandler';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

interface PasskeySignIn {
  /** Opens the system prompt. A failure is shown as a toast, and a dismissal shows nothing. */
  signInWithPasskey(): void;
  isPending: boolean;
  isSupported: boolean;
}

export function usePasskeySignIn(): PasskeySignIn {
  const dispatch = useAppDispatch();
  const { apiClient, passkeyClient } = useServices();
  const handleError = usePasskeyErrorHandler();

  async function runSignIn(): Promise<void> {
    const options = await createPasskeySignInOptions(apiClient);
    const assertion = await passkeyClient.getCredential(options);
    if (assertion === null) {
      return;
    }
    const signInResult = await verifyPasskeySignIn(apiClient, assertion);
    dispatch(passkeyOfferDismissed());
    await dispatch(completeSignIn(signInResult));
  }

  const { mutate, isPending } = useMutation({ mutationFn: runSignIn, onError: handleError });
  return {
    signInWithPasskey() {
      if (!isPending) {
        mutate();
      }
    },
    isPending,
    isSupported: passkeyClient.isSupported(),
  };
}
