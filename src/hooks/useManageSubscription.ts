import { useTranslation } from 'react-i18next';

import type { Action } from '../components/molecules/Action';
import { useErrorHandler } from './useErrorHandler';
import { useServices } from './useServices';

/** Returns the action that opens the store's page for changing or cancelling a subscription. */
export function useManageSubscription(): Action {
  const { t } = useTranslation('paywall');
  const { billing } = useServices();
  const handleError = useErrorHandler();
  return {
    label: t('active.manage'),
    onPress: () => void billing.openSubscriptionSettings().catch(handleError),
  };
}
