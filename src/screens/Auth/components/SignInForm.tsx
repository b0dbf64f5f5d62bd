import { type ComponentProps, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../../components/atoms/Button';
import { SignInTemplate } from '../../../components/templates/SignInTemplate';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useTheme } from '../../../theme';

interface SignInFormProps {
  title: string;
  subtitle: string;
  submitButton: ComponentProps<typeof Button>;
  children: ReactNode;
}

function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const showSubscription = Keyboard.addListener('keyboardDidShow', () => setIsVisible(true));
    const hideSubscription = Keyboard.addListener('keyboardDidHide', () => setIsVisible(false));
    return () => {
      showSubscription.remove();
      hideSubscription.remove();
    };
  }, []);
  return isVisible;
}

/** Hides the art while the keyboard is open, so that the field and its error stay in view. */
export function SignInForm({ submitButton, ...templateProps }: SignInFormProps): ReactElement {
  const navigation = useRootNavigation();
  const { spacing } = useTheme();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <SignInTemplate
      {...templateProps}
      hero={isKeyboardVisible ? false : undefined}
      onBack={navigation.goBack}
      footer={<Button {...submitButton} style={{ marginHorizontal: spacing.sm }} />}
    />
  );
}
