import { formatDate, formatDuration, formatInterval } from './formatters';

it.each([
  ['2027-02-26', 'Feb 26'],
  ['2027-02-26T03:00:00Z', 'Feb 25'],
])('formats %s as %s in New York', (date, expectedText) => {
  expect(formatDate(date)).toBe(expectedText);
});

it.each([
  [54_000, '54 s'],
  [1_080_000, '18 min'],
  [7_190_000, '2 h'],
  [8_040_000, '2 h 14 min'],
])('formats %i ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

it.each([
  [0.16, '4 hours'],
  [0.99, '1 day'],
  [2.4, '2 days'],
  [95, '3 months'],
])('formats an interval of %f days as %s', (intervalDays, expectedText) => {
  expect(formatInterval(intervalDays)).toBe(expectedText);
});
