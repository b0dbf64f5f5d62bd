import type { ReactElement } from 'react';

import { Stack, type StackProps } from './Stack';

interface RowProps extends StackProps {
  shouldWrap?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  shouldWrap = false,
  style,
  ...stackProps
}: RowProps): ReactElement {
  return (
    <Stack
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: shouldWrap ? 'wrap' : 'nowrap' }, style]}
      {...stackProps}
    />
  );
}
