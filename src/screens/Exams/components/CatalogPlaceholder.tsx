import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ListSkeleton } from '../../../components/molecules/ListSkeleton';
import { ErrorState } from '../../../components/organisms/ErrorState';
import { OfflineState } from '../../../components/organisms/OfflineState';
import { useAppSelector } from '../../../hooks/useStore';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import type { Exam } from '../../../services/api/types';
import { selectIsOffline } from '../../../store/sync/selectors';

/** What a screen shows while `query` has no data: offline, failed or loading. */
export function CatalogPlaceholder({ query }: { query: UseQueryResult<Exam[]> }): ReactElement {
  const isOffline = useAppSelector(selectIsOffline);
  const retryProps = { onRetry: () => void query.refetch(), isRetrying: query.isFetching };
  if (isOffline) return <OfflineState {...retryProps} />;
  if (query.isError) return <ErrorState {...retryProps} message={getErrorMessage(query.error)} />;
  return <ListSkeleton rowCount={6} hasIcons />;
}
