import { formatPassChance } from './formatPassChance';

it.each([
  [0.01, 0.05, '<5%'],
  [0.05, 0.05, '5%'],
  [0.62, 0.62, '62%'],
  [0.99, 0.95, '>95%'],
])(
  'formats %d, displayed as %d, as "%s"',
  (passProbability, displayedPassProbability, expectedText) => {
    expect(formatPassChance({ passProbability, displayedPassProbability })).toBe(expectedText);
  },
);
