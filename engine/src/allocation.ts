import { findMaximumIndex, getElement } from './collections.ts';
import { computeSum } from './math.ts';

/**
 * Splits `itemCount` in proportion to `weights` by largest remainder, so the total is exact. Each
 * domain is then raised to `minimumPerDomain`, as far as `itemCount` allows, one item at a time
 * from the domain furthest above its share.
 */
export function allocateByBlueprint(
  weights: number[],
  itemCount: number,
  minimumPerDomain = 0,
): number[] {
  const totalWeight = computeSum(weights);
  if (!(totalWeight > 0)) {
    throw new RangeError(`weights must have a positive sum, received ${totalWeight}`);
  }
  const domains = weights.map(weight => {
    const share = (weight / totalWeight) * itemCount;
    return { share, count: Math.floor(share) };
  });

  const flooredCount = computeSum(domains.map(domain => domain.count));
  for (let allocatedCount = flooredCount; allocatedCount < itemCount; allocatedCount += 1) {
    const remainders = domains.map(({ share, count }) => share - count);
    getElement(domains, findMaximumIndex(remainders)).count += 1;
  }

  const minimum = Math.min(minimumPerDomain, Math.floor(itemCount / weights.length));
  for (const domain of domains) {
    while (domain.count < minimum) {
      const surpluses = domains.map(({ share, count }) =>
        count > minimum ? count - share : -Infinity,
      );
      getElement(domains, findMaximumIndex(surpluses)).count -= 1;
      domain.count += 1;
    }
  }
  return domains.map(domain => domain.count);
}
