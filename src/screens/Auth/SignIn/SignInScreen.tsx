import { valibotResolver } from '@hookform/resolvers/valibot';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { MAX_EMAIL_LENGTH, SIGN_IN_CODE_LENGTH } from '../../../../engine/src/index.ts';
import { Stack } from '../../../components/atoms/Stack';
import { Text } from '../../../components/atoms/Text';
import { Callout } from '../../../components/molecules/Callout';
import { TextField } from '../../../components/molecules/TextField';
import { useRequestSignInCode } from '../../../hooks/useCodeSignIn';
import type { RouteProps } from '../../../navigation/types';
import { LegalLinks } from '../components/LegalLinks';
import { SignInForm } from '../components/SignInForm';
import { getSignInErrorMessage } from '../getSignInErrorMessage';

const TOP_LEVEL_DOMAIN_PATTERN = /\.[a-z]{2,}$/;

const signInFormSchema = v.object({
  email: v.pipe(
    v.string(),
    v.trim(),
    v.toLowerCase(),
    v.maxLength(MAX_EMAIL_LENGTH),
    v.rfcEmail(),
    v.regex(TOP_LEVEL_DOMAIN_PATTERN),
  ),
});

export function SignInScreen({ navigation }: RouteProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'email' });
  const codeRequest = useRequestSignInCode();
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(signInFormSchema),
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
