import type { ReactElement, ReactNode } from 'react';

import { Card } from '../atoms/Card';
import { Text } from '../atoms/Text';
import { SplitRow } from './SplitRow';

interface HeroCardProps {
  overline?: string;
  title: string;
  message?: string;
  /** An icon tile, ring or timer beside the text. */
  trailing: ReactNode;
  children?: ReactNode;
}

/** The navy card at the top of a screen. */
export function HeroCard({
  overline,
  title,
  message,
  trailing,
  children,
}: HeroCardProps): ReactElement {
  return (
    <Card variant="navy">
      <SplitRow gap="md" trailing={trailing}>
        {overline ? (
          <Text variant="overline" tone="onNavyAccent">
            {overline}
          </Text>
        ) : null}
        <Text role="heading" variant="title" tone="onNavy">
          {title}
        </Text>
        {message ? (
          <Text variant="note" tone="onNavyMuted">
            {message}
          </Text>
        ) : null}
      </SplitRow>
      {children}
    </Card>
  );
}
