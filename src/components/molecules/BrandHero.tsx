import type { ReactElement } from 'react';

import { Logo } from '../atoms/Logo';
import { Stack } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { useHasLargeText } from '../atoms/useHasLargeText';

const MAX_MESSAGE_WIDTH_DP = 290;

interface BrandHeroProps {
  /** Defaults to the logo. Null shows nothing. */
  art?: ReactElement | null;
  title: string;
  message: string;
}

export function BrandHero({
  art = <Logo size={56} />,
  title,
  message,
}: BrandHeroProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Stack gap="sm" align="center" aria-live="polite" collapsable={false}>
      {!hasLargeText && art}
      <Text role="heading" variant="display" tone="onNavy" align="center">
        {title}
      </Text>
      <Text tone="onNavyMuted" align="center" style={{ maxWidth: MAX_MESSAGE_WIDTH_DP }}>
        {message}
      </Text>
    </Stack>
  );
}
