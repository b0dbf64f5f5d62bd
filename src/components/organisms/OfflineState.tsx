import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, type ErrorStateProps } from './ErrorState';

type OfflineStateProps = Omit<ErrorStateProps, 'illustration' | 'title'>;

export function OfflineState({ message, ...errorProps }: OfflineStateProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <ErrorState
      {...errorProps}
      illustration="offline"
      title={t('offlineState.title')}
      message={message ?? t('offlineState.message')}
    />
  );
}
