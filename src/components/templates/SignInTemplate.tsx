import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Stack } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { useHasLargeText } from '../atoms/useHasLargeText';
import { GraduationArt } from '../organisms/illustrations/GraduationArt';
import { NavyScreen, type NavyScreenProps } from './NavyScreen';

const ART_HEIGHT_RATIO = 0.22;
const MAX_ART_SIZE_DP = 220;

interface SignInTemplateProps extends Pick<
  NavyScreenProps,
  'onBack' | 'hero' | 'footer' | 'children'
> {
  title: string;
  subtitle?: string;
}

export function SignInTemplate({
  title,
  subtitle,
  hero,
  children,
  ...screenProps
}: SignInTemplateProps): ReactElement {
  const { height } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const artSize = Math.min(height * ART_HEIGHT_RATIO, MAX_ART_SIZE_DP);
  const art = hasLargeText ? null : <GraduationArt size={artSize} />;
  return (
    <NavyScreen {...screenProps} surface="sheet" hero={hero ?? art}>
      <Stack gap="sm">
        <Text role="heading" variant="display">
          {title}
        </Text>
        {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
      </Stack>
      {children}
    </NavyScreen>
  );
}
