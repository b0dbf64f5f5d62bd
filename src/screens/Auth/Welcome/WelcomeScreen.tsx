import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../../components/atoms/Button';
import { Logo } from '../../../components/atoms/Logo';
import { NavyBackdrop } from '../../../components/atoms/NavyBackdrop';
import { Row } from '../../../components/atoms/Row';
import { Stack } from '../../../components/atoms/Stack';
import { Text } from '../../../components/atoms/Text';
import { Callout } from '../../../components/molecules/Callout';
import { ScreenContent } from '../../../components/templates/ScreenContent';
import { ScreenFrame } from '../../../components/templates/ScreenFrame';
import { ScreenScrollView } from '../../../components/templates/ScreenScrollView';
import { usePasskeySignIn } from '../../../hooks/usePasskeySignIn';
import { useAppSelector } from '../../../hooks/useStore';
import type { RouteProps } from '../../../navigation/types';
import { createStyles } from '../../../theme';
import { LegalLinks } from '../components/LegalLinks';
import { DisclaimerSheet } from './components/DisclaimerSheet';
import { WelcomeArt } from './components/WelcomeArt';
import { useDisclaimerGate } from './hooks/useDisclaimerGate';

export function WelcomeScreen({ navigation }: RouteProps<'Welcome'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const signOutReason = useAppSelector(state => state.auth.signOutReason);
  const { signInWithPasskey, isPending, isSupported } = usePasskeySignIn();
  const { runAfterAcceptance, sheetProps } = useDisclaimerGate();

  return (
    <ScreenFrame isNavy>
      <NavyBackdrop />
      <View style={{ height: insets.top }} />
      <ScreenScrollView>
        <ScreenContent hasBottomInset style={styles.content}>
          <Row>
            <Logo size={32} />
            <Text variant="title" tone="onNavy">
              {t('common:appName')}
            </Text>
          </Row>
          {signOutReason && (
            <Callout
              tone={signOutReason === 'expired' ? 'warning' : 'success'}
              title={t(`welcome.${signOutReason}.title`)}
              message={t(`welcome.${signOutReason}.message`)}
            />
          )}
          <WelcomeArt />
          <Text role="heading" variant="display" tone="onNavy" align="center">
            {t('welcome.title')}
          </Text>
          <Text tone="onNavyMuted" align="center">
            {t('welcome.subtitle')}
          </Text>
          <Stack style={styles.actions}>
            <Button
              icon={Mail}
              label={t('welcome.email')}
              onPress={() => runAfterAcceptance(() => navigation.navigate('SignIn'))}
            />
            {isSupported && (
              <Button
                variant="ghost"
                icon={KeyRound}
                label={t('welcome.passkey')}
                isLoading={isPending}
                onPress={() => runAfterAcceptance(signInWithPasskey)}
              />
            )}
          </Stack>
          <LegalLinks tone="onNavyMuted" />
        </ScreenContent>
      </ScreenScrollView>
      <DisclaimerSheet {...sheetProps} />
    </ScreenFrame>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.xl, paddingBottom: 0 },
  actions: { marginTop: spacing.md, marginBottom: -spacing.sm },
}));
