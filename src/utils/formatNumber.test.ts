import { formatQuantity } from './formatNumber';

it.each([
  [75, 'mL/hr', '75 mL/hr'],
  [7, '%', '7%'],
  [-2 / 3, null, '−0.6666666667'],
])('formats %f with the unit %s as %s', (value, unit, expectedText) => {
  expect(formatQuantity(value, unit)).toBe(expectedText);
});
