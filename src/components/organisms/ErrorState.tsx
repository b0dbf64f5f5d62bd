import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView, type StateViewProps } from './StateView';

export interface ErrorStateProps extends Partial<Omit<StateViewProps, 'action'>> {
  onRetry?: () => void;
  isRetrying?: boolean;
}

export function ErrorState({
  illustration = 'error',
  title,
  message,
  onRetry,
  isRetrying,
  ...stateProps
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <StateView
      {...stateProps}
      illustration={illustration}
      title={title ?? t('errorState.title')}
      message={message ?? t('errorState.message')}
      action={
        onRetry && { label: t('retry'), icon: RotateCw, onPress: onRetry, isLoading: isRetrying }
      }
    />
  );
}
