import { memo, type ReactElement, useMemo } from 'react';

import { Stack } from '../../atoms/Stack';
import { Text } from '../../atoms/Text';
import { type MarkdownAppearance, MarkdownBlock } from './MarkdownBlock';
import { parseMarkdown } from './parseMarkdown';

const BRACKETED_TERM_PATTERN = /\([^()\s]{1,6} [+−] [^()\s]{1,6}\)/g;
const NO_BREAK_SPACE = '\u00A0';

/** Keeps a term such as (x − 1) on one line. */
function joinBracketedTerms(text: string): string {
  return text.replace(BRACKETED_TERM_PATTERN, term => term.replaceAll(' ', NO_BREAK_SPACE));
}

interface MarkdownTextProps extends MarkdownAppearance {
  text: string;
}

export const MarkdownText = memo(function MarkdownText({
  text: sourceText,
  ...appearance
}: MarkdownTextProps): ReactElement {
  const text = joinBracketedTerms(sourceText);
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
