import { format, isDateFormat, isPercentFormat } from 'numfmt';
import type { Cell } from '../sheet.ts';
import { normalizeLineBreaks, unescapeText } from '../text-escapes.ts';
import { GENERAL_FORMAT } from './workbook-parts.ts';

/** Excel's precision. Further digits are floating-point noise. */
const SIGNIFICANT_DIGIT_COUNT = 15;
const CHARACTER_ESCAPE_PATTERN = /_x([0-9A-Fa-f]{4})_/g;

export interface WorkbookTables {
  sharedStrings: string[];
  numberFormats: string[];
}

export interface RawCell {
  type: string;
  styleIndex: number;
  value: string;
  hasFormula: boolean;
}

function parseText(value: string): Cell {
  const text = value.replace(CHARACTER_ESCAPE_PATTERN, (_escape, hexCode: string) =>
    String.fromCharCode(parseInt(hexCode, 16)),
  );
  return { text: unescapeText(normalizeLineBreaks(text).trim()) };
}

function parseNumber(value: string, numberFormat = GENERAL_FORMAT): Cell {
  const number = Number(value);
  if (numberFormat === GENERAL_FORMAT) {
    return { text: String(Number(number.toPrecision(SIGNIFICANT_DIGIT_COUNT))), number };
  }
  const text = format(numberFormat, number).trim();
  if (isDateFormat(numberFormat)) return { text, conversion: 'date' };
  // As an answer, 50% may mean 50 or 0.5, so a percentage counts as text only.
  return isPercentFormat(numberFormat) ? { text } : { text, number };
}

export function parseCell(
  { type, styleIndex, value, hasFormula }: RawCell,
  tables: WorkbookTables,
): Cell {
  if (value === '') {
    const isUncalculated = hasFormula && type !== 'str';
    return isUncalculated ? { text: 'no result', conversion: 'error' } : { text: '' };
  }
  switch (type) {
    case 'n':
      return parseNumber(value, tables.numberFormats[styleIndex]);
    case 's':
      return parseText(tables.sharedStrings[Number(value)] ?? '');
    case 'b':
      return { text: value === '1' ? 'TRUE' : 'FALSE' };
    case 'd':
      return { text: value, conversion: 'date' };
    case 'e':
      return { text: value, conversion: 'error' };
    default:
      return parseText(value);
  }
}
