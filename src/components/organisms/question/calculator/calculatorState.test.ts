import { formatNumber } from '../../../../utils/formatNumber';
import { applyCalculatorKey, INITIAL_CALCULATOR_STATE } from './calculatorState';
import { evaluateExpression } from './evaluateExpression';

function evaluateKeys(keys) {
  const state = keys.split(' ').reduce(applyCalculatorKey, INITIAL_CALCULATOR_STATE);
  return evaluateExpression(state.tokens, state.angleUnit);
}

it.each([
  ['2 + 3 × 4', '14'],
  ['. 1 + . 2', '0.3'],
  ['− 2 square', '−4'],
  ['2 ^ 3 ^ 2', '512'],
  ['2 ^ − 1 × 4', '2'],
  ['1 . 6 × 1 0 ^ − 1 9', '1.6×10^−19'],
  ['2 π', '6.283185307'],
  ['2 e + 1', '6.436563657'],
  ['( 1 + 2 ) ( 3 )', '9'],
  ['2 √( 9', '6'],
  ['5 !', '120'],
  ['log( 1 0 0 ) square', '4'],
  ['ln( e', '1'],
  ['sin( 3 0 ) square', '0.25'],
  ['cos( 9 0', '0'],
  ['atan( 1', '45'],
  ['angleUnit cos( π', '−1'],
  ['1 − 5 = square', '16'],
  ['1 ÷ 3 = × 3', '1'],
  ['1 + 1 = 7', '7'],
  ['1 + 1 = + delete 7', '7'],
  ['1 2 delete', '1'],
  ['9 clear 4', '4'],
])('evaluates %s as %s', (keys, expectedText) => {
  expect(formatNumber(evaluateKeys(keys))).toBe(expectedText);
});

it.each([
  '1 ÷ 0',
  '1 +',
  '1 . 2 . 3',
  '√( − 1',
  'tan( 9 0',
  '2 )',
  '9 9 9 9 9 9 9 9 9 9 9 !',
  '8 ÷ × 2',
])('has no result for %s', keys => {
  expect(evaluateKeys(keys)).toBeNull();
});
