import { memo, type ReactElement, useMemo } from 'react';

import { Stack } from '../../atoms/Stack';
import { Text } from '../../atoms/Text';
import { type MarkdownAppearance, MarkdownBlock } from './MarkdownBlock';
import { parseMarkdown } from './parseMarkdown';

interface MarkdownTextProps extends MarkdownAppearance {
  text: string;
}

export const MarkdownText = memo(function MarkdownText({
  text,
  ...appearance
}: MarkdownTextProps): ReactElement {
  const tokens = useMemo(() => parseMarkdown(text), [text]);
  if (tokens === null) {
    const { markerTone, ...textProps } = appearance;
    return <Text {...textProps}>{text}</Text>;
  }
  return (
    <Stack>
      {tokens.map((token, index) => (
        <MarkdownBlock key={index} token={token} appearance={appearance} />
      ))}
    </Stack>
  );
});
