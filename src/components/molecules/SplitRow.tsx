import type { ReactElement, ReactNode } from 'react';

import { Row } from '../atoms/Row';
import { Stack, type StackProps } from '../atoms/Stack';
import { useHasLargeText } from '../atoms/useHasLargeText';

interface SplitRowProps extends StackProps {
  trailing: ReactNode;
}

/** Puts `trailing` beside `children`, or under them when the text is large. */
export function SplitRow({ trailing, children, ...rowProps }: SplitRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Row shouldWrap={hasLargeText} {...rowProps}>
      <Stack gap="xs" style={hasLargeText ? { width: '100%' } : { flex: 1 }}>
        {children}
      </Stack>
      {trailing}
    </Row>
  );
}
