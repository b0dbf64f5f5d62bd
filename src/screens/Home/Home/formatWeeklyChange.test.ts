import { formatWeeklyChange } from './formatWeeklyChange';

it.each([
  [0.052, 'Up 5 points this week'],
  [-0.01, 'Down 1 point this week'],
  [-0.004, null],
  [null, null],
])('formats a change of %s as %s', (scoreChange, expectedText) => {
  expect(formatWeeklyChange(scoreChange)).toBe(expectedText);
});
