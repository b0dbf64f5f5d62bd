import { Parser } from 'expr-eval-fork';

export type AngleUnit = 'degree' | 'radian';

/** A key's symbol, or a previous result at full precision. */
export type ExpressionToken = string | number;

const PARSER_SYMBOLS: Record<string, string> = {
  '×': '*',
  // The space keeps a following asterisk from opening a comment.
  '÷': '/ ',
  '−': '-',
  π: '(PI)',
  e: '(E)',
  '√(': 'squareRoot(',
  'ln(': 'naturalLog(',
  'log(': 'commonLog(',
  'sin(': 'sine(',
  'cos(': 'cosine(',
  'tan(': 'tangent(',
  'asin(': 'arcsine(',
  'acos(': 'arccosine(',
  'atan(': 'arctangent(',
};

const DIGIT_PATTERN = /^[\d.]$/;
const OPERAND_END_PATTERN = /[\d.)!]$/;
const OPERAND_START_PATTERN = /^[\d.(a-z]/;
const RELATIVE_TRIGONOMETRY_ERROR = 1e-15;

/** Makes cos 90° exactly 0, so that tan 90° is undefined instead of very large. */
function removeRoundingError(value: number, radians: number): number {
  return Math.abs(value) < RELATIVE_TRIGONOMETRY_ERROR * Math.abs(radians) ? 0 : value;
}

function createFunctions(angleUnit: AngleUnit): Record<string, (value: number) => number> {
  const radiansPerUnit = angleUnit === 'degree' ? Math.PI / 180 : 1;
  const sine = (angle: number): number =>
    removeRoundingError(Math.sin(angle * radiansPerUnit), angle * radiansPerUnit);
  const cosine = (angle: number): number =>
    removeRoundingError(Math.cos(angle * radiansPerUnit), angle * radiansPerUnit);
  return {
    squareRoot: Math.sqrt,
    naturalLog: Math.log,
    commonLog: Math.log10,
    sine,
    cosine,
    tangent: angle => sine(angle) / cosine(angle),
    arcsine: value => Math.asin(value) / radiansPerUnit,
    arccosine: value => Math.acos(value) / radiansPerUnit,
    arctangent: value => Math.atan(value) / radiansPerUnit,
  };
}

/** Writes out implied multiplication, as in 2π, and closes open parentheses. */
function buildSource(tokens: ExpressionToken[]): string {
  let source = '';
  let previousSymbol = '';
  let openCount = 0;
  for (const token of tokens) {
    const symbol = typeof token === 'number' ? `(${token})` : (PARSER_SYMBOLS[token] ?? token);
    const isSameNumber = DIGIT_PATTERN.test(previousSymbol) && DIGIT_PATTERN.test(symbol);
    if (
      !isSameNumber &&
      OPERAND_END_PATTERN.test(previousSymbol) &&
      OPERAND_START_PATTERN.test(symbol)
    ) {
      source += '*';
    }
    source += symbol;
    previousSymbol = symbol;
    if (symbol.endsWith('(')) {
      openCount += 1;
    }
    if (symbol === ')') {
      openCount -= 1;
    }
  }
  return source + ')'.repeat(Math.max(openCount, 0));
}

/** Returns null if `tokens` are incomplete, malformed or have no finite value. */
export function evaluateExpression(tokens: ExpressionToken[], angleUnit: AngleUnit): number | null {
  if (tokens.length === 0) {
    return null;
  }
  const parser = new Parser({ allowMemberAccess: false });
  parser.functions = createFunctions(angleUnit);
  try {
    const value: unknown = parser.evaluate(buildSource(tokens));
    return typeof value === 'number' && Number.isFinite(value) ? value : null;
  } catch {
    return null;
  }
}
