import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/organisms/ErrorState';
import { Screen } from '../../components/templates/Screen';
import { useAppDispatch } from '../../hooks/useStore';
import { loadStoredState } from '../../store/auth/thunks';

export function StorageErrorScreen(): ReactElement {
  const { t } = useTranslation('app', { keyPrefix: 'storageError' });
  const dispatch = useAppDispatch();
  return (
    <Screen>
      <ErrorState
        title={t('title')}
        message={t('message')}
        onRetry={() => void dispatch(loadStoredState())}
      />
    </Screen>
  );
}
