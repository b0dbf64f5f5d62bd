import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Action } from '../components/molecules/Action';
import { useToast } from '../components/organisms/toast/useToast';
import {
  createPasskeyOptions,
  deletePasskey,
  listPasskeys,
  type Passkey,
  registerPasskey,
} from '../services/api/passkeysApi';
import { passkeyOfferDismissed } from '../store/settings/slice';
import { usePasskeyErrorHandler } from './usePasskeyErrorHandler';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

const QUERY_KEY = ['passkeys'];

export function usePasskeys(): UseQueryResult<Passkey[]> {
  const { apiClient } = useServices();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => listPasskeys(apiClient) });
}

export function useAddPasskey(): Action {
  const { t } = useTranslation('settings', { keyPrefix: 'passkeys' });
  const dispatch = useAppDispatch();
  const { apiClient, deviceInfo, passkeyClient, queryClient } = useServices();
  const { showToast } = useToast();
  const handleError = usePasskeyErrorHandler();

  async function addPasskey(): Promise<void> {
    const credential = await passkeyClient.createCredential(await createPasskeyOptions(apiClient));
    if (credential === null) {
      return;
    }
    await registerPasskey(apiClient, { name: deviceInfo.getModelName(), credential });
    await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
    dispatch(passkeyOfferDismissed());
    showToast({ tone: 'success', message: t('added') });
  }

  const { mutate, isPending } = useMutation({ mutationFn: addPasskey, onError: handleError });
  return { label: t('add'), onPress: mutate, isLoading: isPending };
}

export function useRemovePasskey(): UseMutationResult<void, Error, string> {
  const { t } = useTranslation('settings', { keyPrefix: 'passkeys' });
  const { apiClient, queryClient } = useServices();
  const { showToast } = useToast();
  const handleError = usePasskeyErrorHandler();

  return useMutation({
    mutationFn: (passkeyId: string) => deletePasskey(apiClient, passkeyId),
    onSuccess(_result, passkeyId) {
      queryClient.setQueryData<Passkey[]>(QUERY_KEY, passkeys =>
        passkeys?.filter(({ id }) => id !== passkeyId),
      );
      showToast({ tone: 'success', message: t('removed') });
    },
    onError: handleError,
  });
}
