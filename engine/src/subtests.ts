import { getElement, groupByKey } from './collections.ts';
import { computeSum, EPSILON } from './math.ts';
import type { ForecastState } from './types.ts';

export interface DomainEstimate {
  filterIndex: number;
  sectionCode: string | null;
  weight: number;
  score: number;
  /** Derivative of `score` with respect to the domain's ability. */
  slope: number;
}

/** The whole exam or one section. */
export interface Subtest {
  domains: DomainEstimate[];
  weight: number;
  score: number;
}

export function buildSubtest(domains: DomainEstimate[]): Subtest {
  const weight = computeSum(domains.map(domain => domain.weight));
  const score = computeSum(domains.map(domain => domain.weight * domain.score)) / weight;
  return { domains, weight, score };
}

export function listSections(domains: DomainEstimate[]): (Subtest & { code: string })[] {
  const weightedDomains = domains.filter(domain => domain.weight > 0);
  const sections = [];
  for (const [code, sectionDomains] of groupByKey(weightedDomains, domain => domain.sectionCode)) {
    if (code !== null) {
      sections.push({ code, ...buildSubtest(sectionDomains) });
    }
  }
  return sections;
}

/** The covariance of two scores that comes from uncertainty about the learner's abilities. */
export function computeAbilityCovariance(
  state: ForecastState,
  first: Subtest,
  second: Subtest,
): number {
  let covariance = 0;
  for (const row of first.domains) {
    for (const column of second.domains) {
      const entry = getElement(getElement(state.covariance, row.filterIndex), column.filterIndex);
      covariance += row.weight * row.slope * entry * column.weight * column.slope;
    }
  }
  return covariance / (first.weight * second.weight);
}

/** The binomial noise of the items that two subtests share. Subtests are nested or disjoint. */
export function computeSamplingCovariance(
  first: Subtest,
  second: Subtest,
  examItemCount: number,
): number {
  if (!first.domains.some(domain => second.domains.includes(domain))) {
    return 0;
  }
  const inner = first.weight < second.weight ? first : second;
  const outerItemCount = examItemCount * Math.max(first.weight, second.weight);
  return (inner.score * (1 - inner.score)) / outerItemCount;
}

/**
 * How far a section's score is above its minimum. A section has few items, so its score is discrete
 * and skewed: the cut lies half an item below the lowest passing count, and the distance to it is
 * measured on the arcsine scale, where a share is nearly normal.
 */
export function computeSectionMargin(
  { score, weight }: Subtest,
  minimum: number,
  examItemCount: number,
): number {
  const itemCount = Math.max(1, Math.round(weight * examItemCount));
  const cut = (Math.ceil(minimum * itemCount - EPSILON) - 0.5) / itemCount;
  const arcsineDistance = Math.asin(Math.sqrt(score)) - Math.asin(Math.sqrt(cut));
  return arcsineDistance * 2 * Math.sqrt(score * (1 - score));
}
