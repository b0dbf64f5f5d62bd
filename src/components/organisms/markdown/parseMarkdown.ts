import { MarkedLexer, type Token } from 'react-native-marked';

const MARKUP_PATTERN = /[*_`\n\\]|~~|\]\(/;
const BLANK_PATTERN = /_{3,}/g;
const MULTIPLICATION_PATTERN = /([\d)])\*(?=[\d(])/g;
const GREATER_THAN_PATTERN = /^>(?=\s*[\d=])/gm;
/** The capture group makes `split` keep the code, at odd indexes. */
const CODE_PATTERN = /(```[\s\S]*?```|`[^`\n]*`)/;

/** Escapes the blanks and operators of exam text that Markdown would read as markup. */
function escapeLiterals(text: string): string {
  return text
    .replace(BLANK_PATTERN, blank => '\\_'.repeat(blank.length))
    .replace(MULTIPLICATION_PATTERN, '$1\\*')
    .replace(GREATER_THAN_PATTERN, '\\>');
}

/** Returns the block tokens of `text`, or null if it is a single line without markup. */
export function parseMarkdown(text: string): Token[] | null {
  if (!MARKUP_PATTERN.test(text)) {
    return null;
  }
  const segments = text
    .split(CODE_PATTERN)
    .map((segment, index) => (index % 2 === 0 ? escapeLiterals(segment) : segment));
  return MarkedLexer(segments.join(''), { gfm: true });
}
