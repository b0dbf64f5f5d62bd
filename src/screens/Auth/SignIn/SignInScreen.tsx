import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SIGN_IN_CODE_LENGTH } from '../../../../engine/src/index.ts';
import { Stack } from '../../../components/atoms/Stack';
import { Text } from '../../../components/atoms/Text';
import { Callout } from '../../../components/molecules/Callout';
import { TextField } from '../../../components/molecules/TextField';
import { useRequestSignInCode } from '../../../hooks/useCodeSignIn';
import type { RouteProps } from '../../../navigation/types';
import { LegalLinks } from '../components/LegalLinks';
import { SignInForm } from '../components/SignInForm';
import { getSignInErrorMessage } from '../getSignInErrorMessage';

/** The longest address that SMTP can deliver to. */
const MAX_EMAIL_LENGTH = 254;

const signInFormSchema = z.object({
  email: z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email()),
});

export function SignInScreen({ navigation }: RouteProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'email' });
  const codeRequest = useRequestSignInCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: '' },
  });

  const submitForm = handleSubmit(({ email }) => {
    if (codeRequest.isPending) {
      return;
    }
    codeRequest.mutate(email, { onSuccess: () => navigation.navigate('SignInCode', { email }) });
  });

  return (
    <SignInForm
      title={t('title')}
      subtitle={t('subtitle', { count: SIGN_IN_CODE_LENGTH })}
      submitButton={{ label: t('send'), isLoading: codeRequest.isPending, onPress: submitForm }}
    >
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('label')}
            placeholder={t('placeholder')}
            icon={Mail}
            isCapsule
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error && t(field.value.trim() === '' ? 'missing' : 'invalid')}
            autoFocus
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            inputMode="email"
            enterKeyHint="send"
            onSubmitEditing={() => submitForm()}
          />
        )}
      />
      {codeRequest.error && (
        <Callout tone="danger" message={getSignInErrorMessage(codeRequest.error)} />
      )}
      <Stack gap="none" justify="flex-end" style={{ flexGrow: 1 }}>
        <Text variant="caption" align="center">
          {t('agreement')}
        </Text>
        <LegalLinks />
      </Stack>
    </SignInForm>
  );
}
