import type { ReactElement } from 'react';

import { MAX_COMPACT_FONT_SCALE, useTheme } from '../../theme';
import { FontScaleLimitContext } from '../atoms/FontScaleLimitContext';
import { Stack, type StackProps } from '../atoms/Stack';

/** The controls that stay above a list, on a `Screen` that does not scroll. */
export function Toolbar(stackProps: StackProps): ReactElement {
  const { spacing } = useTheme();
  return (
    <FontScaleLimitContext value={MAX_COMPACT_FONT_SCALE}>
      <Stack
        gap="xs"
        {...stackProps}
        style={[
          { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
          stackProps.style,
        ]}
      />
    </FontScaleLimitContext>
  );
}
