import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { requestSignInCode, verifySignInCode } from '../services/api/authApi';
import { completeSignIn } from '../store/auth/thunks';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

export function useRequestSignInCode(): UseMutationResult<void, Error, string> {
  const { apiClient } = useServices();
  return useMutation({ mutationFn: email => requestSignInCode(apiClient, email) });
}

/** The mutation takes the code that was sent to `email`, and signs in. */
export function useVerifySignInCode(email: string): UseMutationResult<void, Error, string> {
  const dispatch = useAppDispatch();
  const { apiClient } = useServices();
  return useMutation({
    mutationFn: async code =>
      dispatch(completeSignIn(await verifySignInCode(apiClient, email, code))),
  });
}
