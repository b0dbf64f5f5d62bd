import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Card } from '../../../components/atoms/Card';
import { Skeleton } from '../../../components/atoms/Skeleton';
import { Stack } from '../../../components/atoms/Stack';
import { ListSkeleton } from '../../../components/molecules/ListSkeleton';
import { ErrorState } from '../../../components/organisms/ErrorState';
import { OfflineState } from '../../../components/organisms/OfflineState';
import { useAppSelector } from '../../../hooks/useStore';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { selectIsOffline } from '../../../store/sync/selectors';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching' | 'refetch'>;
}

/** The loading, offline or error state of a report that has no data. */
export function QueryFallback({ query }: QueryFallbackProps): ReactElement {
  const isOffline = useAppSelector(selectIsOffline);
  const retryProps = { onRetry: () => void query.refetch(), isRetrying: query.isFetching };
  if (isOffline) return <OfflineState {...retryProps} />;
  if (query.error || !query.isFetching) {
    return <ErrorState message={getErrorMessage(query.error)} {...retryProps} />;
  }
  return (
    <Stack>
      <Card>
        <Skeleton width="35%" />
        <Skeleton width="55%" height={40} />
        <Skeleton height={96} />
      </Card>
      <ListSkeleton rowCount={4} hasIcons={false} />
    </Stack>
  );
}
