import type { ReactElement, ReactNode } from 'react';

import { Card } from '../atoms/Card';
import { Row } from '../atoms/Row';
import { Stack } from '../atoms/Stack';
import { Text } from '../atoms/Text';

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
      <Row gap="md">
        <Stack gap="xs" isFlexible>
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
        </Stack>
        {trailing}
      </Row>
      {children}
    </Card>
  );
}
