// A leading apostrophe marks a cell as text. Text that already looks marked gets one more, so
// that removing one on import always restores the original.

const MONTH = '(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';
const FORMULA = '[=+\\-@\\t\\r]';
/** How Excel writes a fraction that it took for a date: 1/2 as `2-Jan`, 1/50 as `Jan-50`. */
const CONVERTED_DATE = `(\\d{1,2}-${MONTH}|${MONTH}-\\d{2})$`;
const FORMULA_ERROR = '#(NAME\\?|VALUE!|REF!|DIV/0!|NUM!|ERROR!|N/A)$';
const UNSAFE_TEXT = `(${FORMULA}|${CONVERTED_DATE}|${FORMULA_ERROR})`;

export const CONVERTED_DATE_PATTERN = new RegExp(`^${CONVERTED_DATE}`);
export const FORMULA_ERROR_PATTERN = new RegExp(`^${FORMULA_ERROR}`);
export const UNSAFE_CSV_TEXT_PATTERN = new RegExp(`^'*${UNSAFE_TEXT}`);
export const ESCAPED_TEXT_PATTERN = new RegExp(`^'+${UNSAFE_TEXT}`);

export function unescapeText(text: string): string {
  return ESCAPED_TEXT_PATTERN.test(text) ? text.slice(1) : text;
}

export function normalizeLineBreaks(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}
