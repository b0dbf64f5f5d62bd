import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useErrorHandler } from '../../../../hooks/useErrorHandler';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import { getErrorCode } from '../../../../services/api/apiError';

/** Opens the Paywall if Pro lapsed before the phone knew, and the server refuses the open view. */
export function usePaywallOnRefusal({
  error,
  isFetchedAfterMount,
}: Pick<UseQueryResult, 'error' | 'isFetchedAfterMount'>): void {
  const navigation = useRootNavigation();
  const handleError = useErrorHandler('reportCard');
  // A refusal that was cached before a renewal does not count.
  const isRefused = isFetchedAfterMount && getErrorCode(error) === 'pro_required';
  const openPaywall = useEffectEvent(() => {
    if (navigation.isFocused()) {
      handleError(error);
    }
  });

  useEffect(() => {
    if (isRefused) {
      openPaywall();
    }
  }, [isRefused]);
}
