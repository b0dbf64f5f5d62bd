import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';

import { useTheme } from '../../theme';
import { Card } from '../atoms/Card';
import { Divider } from '../atoms/Divider';
import { Stack } from '../atoms/Stack';
import { Text } from '../atoms/Text';

interface ListGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function ListGroup({ title, footnote, children }: ListGroupProps): ReactElement {
  const { spacing } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Stack gap="sm">
      {title ? (
        <Text role="heading" variant="overline" style={{ marginTop: spacing.sm }}>
          {title}
        </Text>
      ) : null}
      <Card padding="none" style={{ paddingHorizontal: spacing.lg }}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote ? <Text variant="caption">{footnote}</Text> : null}
    </Stack>
  );
}
