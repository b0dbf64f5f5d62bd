import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../../components/organisms/ErrorState';
import { OfflineState } from '../../../components/organisms/OfflineState';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { getErrorCode } from '../../../services/api/apiError';
import { selectIsOffline } from '../../../store/sync/selectors';
import { synchronize } from '../../../store/sync/thunks';

interface LoadFailureProps {
  error: unknown;
  onRetry: () => void;
}

export function LoadFailure({ error, onRetry }: LoadFailureProps): ReactElement {
  const { t } = useTranslation('tutor');
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);

  // The phone's entitlement is out of date. The sync replaces this state with the locked one.
  const isProRequired = getErrorCode(error) === 'pro_required';
  useEffect(() => {
    if (isProRequired) void dispatch(synchronize());
  }, [dispatch, isProRequired]);

  if (isOffline) return <OfflineState message={t('offline')} onRetry={onRetry} />;
  return <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />;
}
