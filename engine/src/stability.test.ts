import { computeRetrievability, updateStability } from './index.ts';

it.each([
  [2, 'good', 5],
  [10, 'again', 5],
  [10, 'hard', 12],
  [10, 'easy', 35],
  [1.5, 'again', 1],
  [3_000, 'good', 3_650],
] as const)('changes stability %d on %s to %d', (stabilityDays, grade, expectedDays) => {
  expect(updateStability(stabilityDays, grade)).toBe(expectedDays);
});

it.each([
  [0, 1],
  [30, 0.367879],
  [-3, 1],
])('gives %d elapsed days at stability 30 a retrievability of %d', (elapsedDays, expectedValue) => {
  expect(computeRetrievability(elapsedDays, 30)).toBeCloseTo(expectedValue, 6);
});
