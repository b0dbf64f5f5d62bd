import { Fragment, type ReactElement } from 'react';

import { Divider } from '../atoms/Divider';
import { Row } from '../atoms/Row';
import { Stack } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { useHasLargeText } from '../atoms/useHasLargeText';

const MIN_COLUMN_WIDTH_DP = 64;

interface StatRowProps {
  stats: { label: string; value: string }[];
}

export function StatRow({ stats }: StatRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  if (hasLargeText) {
    return (
      <Stack gap="sm">
        {stats.map(({ label, value }) => (
          <Row key={label} accessible>
            <Text variant="caption" style={{ flex: 1 }}>
              {label}
            </Text>
            <Text variant="bodyStrong">{value}</Text>
          </Row>
        ))}
      </Stack>
    );
  }

  return (
    <Row gap="xs" align="flex-start">
      {stats.map(({ label, value }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider isVertical />}
          <Stack
            accessible
            gap="none"
            style={{ flexGrow: 1, flexShrink: 1, minWidth: MIN_COLUMN_WIDTH_DP }}
          >
            <Text variant="title" align="center">
              {value}
            </Text>
            <Text variant="caption" align="center">
              {label}
            </Text>
          </Stack>
        </Fragment>
      ))}
    </Row>
  );
}
