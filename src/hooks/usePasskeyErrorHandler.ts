import { useTranslation } from 'react-i18next';

import { useToast } from '../components/organisms/toast/useToast';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { ApiError, getErrorCode } from '../services/api/apiError';
import { useServices } from './useServices';

type MessageKey = 'alreadyExists' | 'limitReached' | 'noPasskey' | 'noProvider' | 'refused';

/** The lower-case codes are the server's, and the others the platform's. */
const MESSAGE_KEY_BY_ERROR_CODE = new Map<string | null, MessageKey>([
  ['conflict', 'limitReached'],
  ['invalid_passkey', 'refused'],
  ['CredentialAlreadyExists', 'alreadyExists'],
  ['NoCreateOption', 'noProvider'],
  ['NoCredentials', 'noPasskey'],
]);

/** Returns a function that shows why a passkey could not be created or used. */
export function usePasskeyErrorHandler(): (error: Error) => void {
  const { t } = useTranslation('settings', { keyPrefix: 'passkeys.errors' });
  const { crashReporter } = useServices();
  const { showToast } = useToast();

  return error => {
    const messageKey = MESSAGE_KEY_BY_ERROR_CODE.get(getErrorCode(error));
    if (messageKey) {
      showToast({ tone: 'danger', message: t(messageKey) });
    } else if (error instanceof ApiError) {
      showToast({ tone: 'danger', message: getErrorMessage(error) });
    } else {
      crashReporter.recordError(error);
      showToast({ tone: 'danger', message: t('failed') });
    }
  };
}
