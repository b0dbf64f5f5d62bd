import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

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
      style={[styles.row, shouldWrap && styles.wrapping, style]}
      {...stackProps}
    />
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrapping: { flexWrap: 'wrap' } });
