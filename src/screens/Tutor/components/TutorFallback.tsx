import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../../hooks/useStore';
import { getErrorCode } from '../../../services/api/apiError';
import { synchronize } from '../../../store/sync/thunks';
import { QueryFallback, type QueryFallbackProps } from '../../common/QueryFallback';

export function TutorFallback({
  query,
  skeleton,
}: Omit<QueryFallbackProps, 'offlineMessage'>): ReactElement {
  const { t } = useTranslation('tutor');
  const dispatch = useAppDispatch();

  // The phone's entitlement is out of date. The sync replaces this state with the locked one.
  const isProRequired = getErrorCode(query.error) === 'pro_required';
  useEffect(() => {
    if (isProRequired) {
      void dispatch(synchronize());
    }
  }, [dispatch, isProRequired]);

  return <QueryFallback query={query} skeleton={skeleton} offlineMessage={t('offline')} />;
}
