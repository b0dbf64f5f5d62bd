import type { ReactElement } from 'react';

import type { Tone } from '../../theme';
import { Stack } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { ListItem } from './ListItem';

interface NumberedListProps {
  items: { title?: string; text: string }[];
  tone?: Tone;
}

export function NumberedList({ items, tone = 'lime' }: NumberedListProps): ReactElement {
  return (
    <Stack role="list">
      {items.map(({ title, text }, index) => (
        <ListItem key={text} ordinal={index + 1} tone={tone}>
          {title ? <Text variant="bodyStrong">{title}</Text> : null}
          <Text tone={title ? 'muted' : 'text'}>{text}</Text>
        </ListItem>
      ))}
    </Stack>
  );
}
