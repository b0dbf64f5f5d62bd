import { allocateByBlueprint } from './allocation.ts';
import { MIN_BAND_ATTEMPT_COUNT } from './bands.ts';
import { groupByDomainId } from './bank.ts';
import { listUnseenItems, type SeenItems } from './itemRanking.ts';
import { DIAGNOSTIC_ITEM_COUNT } from './limits.ts';
import { computeSum } from './math.ts';
import type { Blueprint, BlueprintDomain, ItemSummary } from './types.ts';

export interface TestPlanInput {
  blueprint: Blueprint;
  bank: readonly ItemSummary[];
  seenItems: SeenItems;
  kind: 'diagnostic' | 'mock';
  /** Selects one section's paper instead of the full mock. */
  sectionCode?: string | null;
}

export interface TestPlan {
  /** 0 when the bank has no item for the test. */
  itemCount: number;
  /** The time limit of a mock, or the estimated time of a diagnostic. */
  minutes: number;
  /** The length of the test when the bank can fill it. */
  fullItemCount: number;
  isShortened: boolean;
  /** Items that the learner has seen before. */
  repeatedCount: number;
  domains: { domainId: string; itemCount: number; minutes: number; repeatedCount: number }[];
}

interface TestFormat {
  domains: BlueprintDomain[];
  itemCount: number;
  minutesPerItem: number;
  minimumPerDomain: number;
}

function getTestFormat({ blueprint, kind, sectionCode }: TestPlanInput): TestFormat {
  const mockFormat = {
    domains: blueprint.domains,
    itemCount: blueprint.mockItemCount,
    minutesPerItem: blueprint.mockMinutes / blueprint.mockItemCount,
    minimumPerDomain: 0,
  };
  if (kind === 'diagnostic') {
    return {
      ...mockFormat,
      itemCount: DIAGNOSTIC_ITEM_COUNT,
      minimumPerDomain: MIN_BAND_ATTEMPT_COUNT,
    };
  }
  if (!sectionCode) {
    return mockFormat;
  }

  const section = blueprint.sections.find(candidate => candidate.code === sectionCode);
  if (!section) {
    throw new RangeError(
      `sectionCode must name a section of the blueprint, received ${sectionCode}`,
    );
  }
  return {
    domains: blueprint.domains.filter(domain => domain.sectionCode === sectionCode),
    itemCount: section.itemCount,
    minutesPerItem: section.minutes / section.itemCount,
    minimumPerDomain: 0,
  };
}

/** Returns the longest split that the bank can fill. A domain without items forfeits its share. */
function allocateAvailableItems(format: TestFormat, availableCounts: number[]): number[] {
  const fullWeights = format.domains.map(domain => domain.blueprintWeight);
  const weights = fullWeights.map((weight, index) => (availableCounts[index] ? weight : 0));
  if (computeSum(weights) === 0) {
    return weights;
  }

  const maximumCount = Math.round(
    (format.itemCount * computeSum(weights)) / computeSum(fullWeights),
  );
  const minimumPerDomain = Math.min(format.minimumPerDomain, ...availableCounts);
  for (let itemCount = maximumCount; itemCount > 0; itemCount -= 1) {
    const counts = allocateByBlueprint(weights, itemCount, minimumPerDomain);
    if (counts.every((count, index) => count <= (availableCounts[index] ?? 0))) {
      return counts;
    }
  }
  return weights.map(() => 0);
}

/** Returns the length, time and split of the test that `assembleTest` builds from the same input. */
export function planTest(input: TestPlanInput): TestPlan {
  const format = getTestFormat(input);
  const itemsByDomainId = groupByDomainId(input.bank);
  const availableCounts = format.domains.map(({ id }) => itemsByDomainId.get(id)?.length ?? 0);
  const counts = allocateAvailableItems(format, availableCounts);
  const itemCount = computeSum(counts);
  const minutes = Math.round(itemCount * format.minutesPerItem);
  const domainMinutes = itemCount > 0 ? allocateByBlueprint(counts, minutes) : [];
  const domains = format.domains.map(({ id }, index) => {
    const domainItemCount = counts[index] ?? 0;
    const unseenCount = listUnseenItems(itemsByDomainId.get(id) ?? [], input.seenItems).length;
    return {
      domainId: id,
      itemCount: domainItemCount,
      minutes: domainMinutes[index] ?? 0,
      repeatedCount: Math.max(0, domainItemCount - unseenCount),
    };
  });
  return {
    itemCount,
    minutes,
    fullItemCount: format.itemCount,
    isShortened: itemCount < format.itemCount,
    repeatedCount: computeSum(domains.map(domain => domain.repeatedCount)),
    domains,
  };
}
