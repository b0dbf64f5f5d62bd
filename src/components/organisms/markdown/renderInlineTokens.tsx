import type { ReactNode } from 'react';
import { Text, type TextStyle } from 'react-native';
import type { Token } from 'react-native-marked';

const ADDRESS_PATTERN = /^[a-z]+:/i;

type InlineStyles = Record<'strong' | 'em' | 'del' | 'codespan', TextStyle>;

function renderInlineToken(token: Token, index: number, styles: InlineStyles): ReactNode {
  const children =
    'tokens' in token && token.tokens ? renderInlineTokens(token.tokens, styles) : token.raw;
  switch (token.type) {
    case 'strong':
      return (
        <Text key={index} style={styles.strong}>
          {children}
        </Text>
      );
    case 'em':
      return (
        <Text key={index} style={styles.em}>
          {children}
        </Text>
      );
    case 'del':
      // A single tilde means "approximately".
      return token.raw.startsWith('~~') ? (
        <Text key={index} style={styles.del}>
          {children}
        </Text>
      ) : (
        token.raw
      );
    case 'codespan':
      return (
        <Text key={index} style={styles.codespan}>
          {token.text}
        </Text>
      );
    case 'link':
      // Without a scheme it is mathematics, such as [x + 1](2).
      return ADDRESS_PATTERN.test(token.href) ? children : token.raw;
    case 'image':
    case 'escape':
      return token.text;
    case 'br':
      return '\n';
    default:
      return children;
  }
}

/** Links become their label, images their alternative text, and HTML stays literal text. */
export function renderInlineTokens(tokens: Token[], styles: InlineStyles): ReactNode[] {
  return tokens.map((token, index) => renderInlineToken(token, index, styles));
}
