import type { ReactElement } from 'react';

import { ErrorState } from '../../components/organisms/ErrorState';
import { OfflineState } from '../../components/organisms/OfflineState';
import { useAppSelector } from '../../hooks/useStore';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { selectIsOffline } from '../../store/sync/selectors';

export interface QueryFallbackProps {
  query: { error: Error | null; isFetching: boolean; refetch(): Promise<unknown> };
  skeleton: ReactElement;
  offlineMessage?: string;
}

/** The loading, offline or error state of a `query` that has no data. */
export function QueryFallback({
  query,
  skeleton,
  offlineMessage,
}: QueryFallbackProps): ReactElement {
  const isOffline = useAppSelector(selectIsOffline);
  const retryProps = { onRetry: () => void query.refetch(), isRetrying: query.isFetching };

  if (isOffline) {
    return <OfflineState {...retryProps} message={offlineMessage} />;
  }
  if (query.error || !query.isFetching) {
    return <ErrorState {...retryProps} message={getErrorMessage(query.error)} />;
  }
  return skeleton;
}
