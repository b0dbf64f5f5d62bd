import { formatCountdown } from './formatCountdown';

it.each([
  [0, '0:00'],
  [545, '9:05'],
  [3_600, '1:00:00'],
  [5_528, '1:32:08'],
])('formats %i seconds as %s', (seconds, expectedText) => {
  expect(formatCountdown(seconds)).toBe(expectedText);
});
