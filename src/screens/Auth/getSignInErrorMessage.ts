import i18next from 'i18next';

import { getErrorMessage } from '../../i18n/getErrorMessage';
import { getErrorCode } from '../../services/api/apiError';

export function getSignInErrorMessage(error: Error): string {
  const t = i18next.getFixedT(null, 'auth', 'errors');
  switch (getErrorCode(error)) {
    case 'invalid_code':
      return t('invalidCode');
    case 'mail_unavailable':
      return t('mailUnavailable');
    case 'rate_limited':
      return t('rateLimited');
    default:
      return getErrorMessage(error);
  }
}
