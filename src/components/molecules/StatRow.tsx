import { Fragment, type ReactElement } from 'react';

import { MAX_COMPACT_FONT_SCALE } from '../../theme';
import { Divider } from '../atoms/Divider';
import { Row } from '../atoms/Row';
import { Stack } from '../atoms/Stack';
import { Text } from '../atoms/Text';

interface StatRowProps {
  stats: { label: string; value: string }[];
}

export function StatRow({ stats }: StatRowProps): ReactElement {
  return (
    <Row gap="xs" align="flex-start">
      {stats.map(({ label, value }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider isVertical />}
          <Stack accessible gap="none" isFlexible>
            <Text variant="title" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {value}
            </Text>
            <Text variant="caption" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {label}
            </Text>
          </Stack>
        </Fragment>
      ))}
    </Row>
  );
}
