import type { ComponentProps, ReactElement } from 'react';

import { Text } from '../../atoms/Text';

/** Does not scale: a chart's geometry is fixed, and its summary serves screen readers. */
export function ChartLabel(textProps: ComponentProps<typeof Text>): ReactElement {
  return <Text variant="footnote" numberOfLines={1} allowFontScaling={false} {...textProps} />;
}
