import { type AngleUnit, evaluateExpression, type ExpressionToken } from './evaluateExpression';

const MAX_TOKEN_COUNT = 80;
/** After "=", these keys continue from the result. Any other key starts a new expression. */
const OPERATOR_KEYS = ['+', '−', '×', '÷', '^', '!', 'square'];

export interface CalculatorState {
  tokens: ExpressionToken[];
  angleUnit: AngleUnit;
  /** Whether the last key was "=". */
  isEvaluated: boolean;
}

export const INITIAL_CALCULATOR_STATE: CalculatorState = {
  tokens: [],
  angleUnit: 'degree',
  isEvaluated: false,
};

function getPrecedingTokens(state: CalculatorState, key: string): ExpressionToken[] {
  const result = state.isEvaluated ? evaluateExpression(state.tokens, state.angleUnit) : null;
  if (result === null) {
    return state.tokens;
  }
  return OPERATOR_KEYS.includes(key) ? [result] : [];
}

function appendKey(state: CalculatorState, key: string): CalculatorState {
  const tokens = [...getPrecedingTokens(state, key), ...(key === 'square' ? ['^', '2'] : [key])];
  return tokens.length > MAX_TOKEN_COUNT ? state : { ...state, tokens, isEvaluated: false };
}

function deleteLastToken(state: CalculatorState): CalculatorState {
  const tokens = state.tokens.slice(0, -1);
  // A previous result is one token, so digits cannot be appended to it.
  return { ...state, tokens, isEvaluated: tokens.length === 1 && typeof tokens[0] === 'number' };
}

export function applyCalculatorKey(state: CalculatorState, key: string): CalculatorState {
  switch (key) {
    case 'clear':
      return { ...state, tokens: [], isEvaluated: false };
    case 'delete':
      return deleteLastToken(state);
    case 'angleUnit':
      return { ...state, angleUnit: state.angleUnit === 'degree' ? 'radian' : 'degree' };
    case '=':
      return { ...state, isEvaluated: state.tokens.length > 0 };
    default:
      return appendKey(state, key);
  }
}
