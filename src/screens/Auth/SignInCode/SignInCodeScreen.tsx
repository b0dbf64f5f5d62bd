import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '../../../../engine/src/index.ts';
import { Button } from '../../../components/atoms/Button';
import { Row } from '../../../components/atoms/Row';
import { Callout } from '../../../components/molecules/Callout';
import { useRequestSignInCode, useVerifySignInCode } from '../../../hooks/useCodeSignIn';
import { formatEmail } from '../../../i18n/formatters';
import type { RouteProps } from '../../../navigation/types';
import { getErrorCode } from '../../../services/api/apiError';
import { SignInForm } from '../components/SignInForm';
import { getSignInErrorMessage } from '../getSignInErrorMessage';
import { CodeInput } from './components/CodeInput';
import { useResendCountdown } from './hooks/useResendCountdown';

export function SignInCodeScreen({ navigation, route }: RouteProps<'SignInCode'>): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'code' });
  const { email } = route.params;
  const [code, setCode] = useState('');
  const verification = useVerifySignInCode(email);
  const codeRequest = useRequestSignInCode();
  const { remainingSeconds, restartCountdown } = useResendCountdown();
  const error = verification.error ?? codeRequest.error;

  function submitCode(completeCode: string): void {
    codeRequest.reset();
    verification.mutate(completeCode, {
      onError: verificationError => {
        // After any other failure the same code can be sent again.
        if (getErrorCode(verificationError) === 'invalid_code') {
          setCode('');
        }
      },
    });
  }

  function changeCode(nextCode: string): void {
    if (verification.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      submitCode(nextCode);
    } else {
      verification.reset();
    }
  }

  function resendCode(): void {
    verification.reset();
    codeRequest.mutate(email, {
      onSuccess: () => {
        setCode('');
        restartCountdown();
      },
    });
  }

  return (
    <SignInForm
      title={t('title')}
      subtitle={t('subtitle', {
        count: SIGN_IN_CODE_LENGTH,
        lifetimeMinutes: SIGN_IN_CODE_LIFETIME_MINUTES,
        email: formatEmail(email),
      })}
      submitButton={{
        label: t('submit'),
        isDisabled: code.length < SIGN_IN_CODE_LENGTH,
        isLoading: verification.isPending,
        onPress: () => submitCode(code),
      }}
    >
      <CodeInput
        label={t('label')}
        code={code}
        isInvalid={getErrorCode(error) === 'invalid_code'}
        onChange={changeCode}
      />
      {error && <Callout tone="danger" message={getSignInErrorMessage(error)} />}
      {codeRequest.isSuccess && <Callout tone="success" message={t('resent')} />}
      <Row justify="space-between" shouldWrap>
        <Button
          variant="link"
          label={remainingSeconds > 0 ? t('resendIn', { count: remainingSeconds }) : t('resend')}
          isCompact
          isDisabled={remainingSeconds > 0}
          isLoading={codeRequest.isPending}
          onPress={resendCode}
        />
        <Button
          variant="link"
          label={t('changeEmail')}
          isCompact
          onPress={() => navigation.goBack()}
        />
      </Row>
    </SignInForm>
  );
}
