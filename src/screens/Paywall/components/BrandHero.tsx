import type { ReactElement } from 'react';

import { Logo } from '../../../components/atoms/Logo';
import { Stack } from '../../../components/atoms/Stack';
import { Text } from '../../../components/atoms/Text';

const MAX_MESSAGE_WIDTH_DP = 290;

interface BrandHeroProps {
  /** Replaces the logo. */
  art?: ReactElement;
  title: string;
  message: string;
}

export function BrandHero({ art, title, message }: BrandHeroProps): ReactElement {
  return (
    <Stack gap="sm" align="center" aria-live="polite">
      {art ?? <Logo size={56} />}
      <Text role="heading" variant="display" tone="onNavy" align="center">
        {title}
      </Text>
      <Text tone="onNavyMuted" align="center" style={{ maxWidth: MAX_MESSAGE_WIDTH_DP }}>
        {message}
      </Text>
    </Stack>
  );
}
