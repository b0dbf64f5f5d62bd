import type { ReactElement } from 'react';

import { useTheme } from '../../theme';
import { Stack, type StackProps } from '../atoms/Stack';

/** The controls that stay above a list, on a `Screen` that does not scroll. */
export function Toolbar(stackProps: StackProps): ReactElement {
  const { spacing } = useTheme();
  return (
    <Stack
      gap="xs"
      {...stackProps}
      style={[{ paddingHorizontal: spacing.gutter, paddingVertical: spacing.md }, stackProps.style]}
    />
  );
}
