import type { ReactElement } from 'react';

import { Stack, type StackProps } from '../../../components/atoms/Stack';
import { useTheme } from '../../../theme';

/** The controls that stay above a list, on a screen without padding. */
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
