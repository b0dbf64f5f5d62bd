import type { ReactElement } from 'react';
import { type StyleProp, type TextStyle, View } from 'react-native';
import type { Token, Tokens } from 'react-native-marked';

import type { TextTone, TextVariant, Tone } from '../../../theme';
import { Divider } from '../../atoms/Divider';
import { Stack } from '../../atoms/Stack';
import { Text } from '../../atoms/Text';
import { ListItem } from '../../molecules/ListItem';
import { MarkdownTable } from './MarkdownTable';
import { renderInlineTokens } from './renderInlineTokens';
import { useMarkdownStyles } from './useMarkdownStyles';

export interface MarkdownAppearance {
  variant?: TextVariant;
  tone?: TextTone;
  align?: 'left' | 'center';
  style?: StyleProp<TextStyle>;
  /** The color of list numbers and bullets. */
  markerTone?: Tone;
}

interface MarkdownBlockProps {
  token: Token;
  appearance: MarkdownAppearance;
}

export function MarkdownBlock({ token, appearance }: MarkdownBlockProps): ReactElement | null {
  const styles = useMarkdownStyles();
  const { markerTone = 'info', ...textProps } = appearance;

  function renderBlocks(tokens: Token[] = []): ReactElement[] {
    return tokens.map((child, index) => (
      <MarkdownBlock key={index} token={child} appearance={appearance} />
    ));
  }

  switch (token.type) {
    case 'space':
      return null;
    case 'hr':
      return <Divider />;
    case 'table':
      return <MarkdownTable header={token.header} rows={token.rows} />;
    case 'blockquote':
      return <View style={styles.blockquote}>{renderBlocks(token.tokens)}</View>;
    case 'code':
      return (
        <Text isTabular style={styles.code}>
          {token.text}
        </Text>
      );
    case 'heading':
      return (
        <Text {...textProps} role="heading" variant="heading">
          {renderInlineTokens([token], styles)}
        </Text>
      );
    case 'list':
      return (
        <Stack role="list" gap="sm">
          {token.items.map((item: Tokens.ListItem, index: number) => (
            <ListItem
              key={index}
              ordinal={token.ordered ? Number(token.start) + index : null}
              tone={markerTone}
            >
              {renderBlocks(item.tokens)}
            </ListItem>
          ))}
        </Stack>
      );
    default:
      return <Text {...textProps}>{renderInlineTokens([token], styles)}</Text>;
  }
}
