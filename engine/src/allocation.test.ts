import fc from 'fast-check';

import { allocateByBlueprint } from './index.ts';
import { computeSum } from './math.ts';

it('gives the remainder to the largest fractions', () => {
  expect(allocateByBlueprint([0.3448, 0.2759, 0.2414, 0.1379], 60)).toEqual([21, 17, 14, 8]);
});

it('takes a minimum from the domains furthest above their share', () => {
  expect(allocateByBlueprint([0.6, 0.35, 0.05], 60, 5)).toEqual([35, 20, 5]);
});

it('gives each of the 12 ACT domains 5 diagnostic items', () => {
  const weights = [
    0.1523, 0.0771, 0.1523, 0.0378, 0.0636, 0.0635, 0.0635, 0.0464, 0.0687, 0.1319, 0.0811, 0.0618,
  ];

  expect(allocateByBlueprint(weights, 60, 5)).toEqual([5, 5, 5, 5, 5, 5, 5, 5, 5, 5, 5, 5]);
});

it('rejects weights that sum to 0', () => {
  expect(() => allocateByBlueprint([0, 0], 60)).toThrow(
    'weights must have a positive sum, received 0',
  );
});

it('always sums to the item count', () => {
  const weightLists = fc.array(fc.double({ min: 0.001, max: 1, noNaN: true }), {
    minLength: 1,
    maxLength: 15,
  });

  fc.assert(
    fc.property(weightLists, fc.nat(300), fc.nat(8), (weights, itemCount, minimum) => {
      expect(computeSum(allocateByBlueprint(weights, itemCount, minimum))).toBe(itemCount);
    }),
    { seed: 1, numRuns: 500 },
  );
});
