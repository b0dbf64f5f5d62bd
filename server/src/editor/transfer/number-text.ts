import { parseNumericAnswer } from '../../../../engine/src/index.ts';

const EXPONENT_PATTERN = /^[+-]?\d+(\.\d+)?e[+-]?\d+$/i;
const DECIMAL_COMMA_PATTERN = /^[+\-−]?[\d\s.]*,\d+$/;
const DECIMAL_POINT_PATTERN = /^[^.]*\.\d+$/;
/** `1,500` and `1.500` are 1500 or 1.5, depending on the locale that saved the file. */
const ONE_GROUP_PATTERN = /^[+\-−]?[1-9]\d{0,2}[.,]\d{3}$/;
const SPACE_SEPARATOR_PATTERN = /(?<=\d)\s(?=\d{3}(?![\d/]))/g;
/** `1.250,75`. With both marks, the last one is the decimal mark. */
const POINT_GROUPS_PATTERN = /^[+\-−]?\d{1,3}(\.\d{3})+,\d+$/;
const PLUS_MINUS_PATTERN = /^(±|\+\/-)\s*/;

export type DecimalMark = '.' | ',';

export function removePlusMinus(text: string): string {
  return text.replace(PLUS_MINUS_PATTERN, '');
}

/** A file uses the decimal comma if it has a number such as `0,5`, and none such as `0.5`. */
export function findDecimalMark(numberTexts: string[]): DecimalMark {
  const unambiguousTexts = numberTexts
    .map(removePlusMinus)
    .filter(text => !ONE_GROUP_PATTERN.test(text));
  const hasComma = unambiguousTexts.some(text => DECIMAL_COMMA_PATTERN.test(text));
  const hasPoint = unambiguousTexts.some(text => DECIMAL_POINT_PATTERN.test(text));
  return hasComma && !hasPoint ? ',' : '.';
}

export function isAmbiguousNumber(text: string, decimalMark: DecimalMark): boolean {
  return ONE_GROUP_PATTERN.test(text) && !text.includes(decimalMark);
}

/** Returns null unless `text`, which must not be ambiguous, is a decimal or a fraction. */
export function parseNumberText(text: string): number | null {
  if (POINT_GROUPS_PATTERN.test(text)) return parseNumberText(text.replaceAll('.', ''));
  const compactText = text.replace(SPACE_SEPARATOR_PATTERN, '');
  const pointText = compactText.replace(',', '.');
  if (ONE_GROUP_PATTERN.test(compactText) || EXPONENT_PATTERN.test(pointText))
    return Number(pointText.replace('−', '-'));
  return parseNumericAnswer(compactText);
}
