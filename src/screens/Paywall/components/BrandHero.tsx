import type { ReactElement } from 'react';

import { Logo } from '../../../components/atoms/Logo';
import { Stack } from '../../../components/atoms/Stack';
import { Text } from '../../../components/atoms/Text';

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
  return (
    <Stack gap="sm" align="center" aria-live="polite">
      {art}
      <Text role="heading" variant="display" tone="onNavy" align="center">
        {title}
      </Text>
      <Text tone="onNavyMuted" align="center" style={{ maxWidth: MAX_MESSAGE_WIDTH_DP }}>
        {message}
      </Text>
    </Stack>
  );
}
