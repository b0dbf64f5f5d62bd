import type { Token } from 'react-native-marked';

import { parseMarkdown } from './parseMarkdown';

function getTokensText(tokens: Token[], separator: string): string {
  return tokens.map(getTokenText).join(separator);
}

function getTokenText(token: Token): string {
  if (token.type === 'list') {
    return getTokensText(token.items, ' ');
  }
  if ('tokens' in token && token.tokens) {
    return getTokensText(token.tokens, '');
  }
  return 'text' in token ? token.text : ' ';
}

/** Returns `markdown` as one line without markup or tables, for previews and screen readers. */
export function convertMarkdownToText(markdown: string): string {
  const tokens = parseMarkdown(markdown);
  return tokens ? getTokensText(tokens, ' ').replace(/\s+/g, ' ').trim() : markdown;
}
