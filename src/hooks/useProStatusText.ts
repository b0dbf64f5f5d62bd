import { useTranslation } from 'react-i18next';

import { formatDate } from '../i18n/formatters';
import { useAppSelector } from './useStore';

/** Returns the sentence that tells a Pro learner how long the entitlement lasts. */
export function useProStatusText(): string {
  const { t } = useTranslation('paywall', { keyPrefix: 'active' });
  const expiresAt = useAppSelector(state => state.account.entitlement?.expiresAt);
  return expiresAt ? t('messageWithDate', { date: formatDate(expiresAt, 'PP') }) : t('message');
}
