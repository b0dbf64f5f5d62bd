import { groupByDomainId, listBankDomains } from './bank.ts';
import {
  getTheta,
  listRepeatableItems,
  listUnseenItems,
  selectNearestItems,
  WEAK_DOMAIN_SHARE,
} from './itemRanking.ts';
import { listWeakDomainIds } from './mastery.ts';
import { computeSum, EPSILON } from './math.ts';
import type {
  Blueprint,
  BlueprintDomain,
  ExamProgress,
  ItemSummary,
  RandomSource,
  Timestamp,
} from './types.ts';

export interface UpcomingItemsInput {
  blueprint: Blueprint;
  bank: readonly ItemSummary[];
  progress: Pick<ExamProgress, 'summary' | 'seenItems'>;
  now: Timestamp;
  random: RandomSource;
  count: number;
  /** The ids that the phone has cached. */
  retainedIds: readonly string[];
}

interface DomainSupply {
  domainId: string;
  drawProbability: number;
  retainedCount: number;
  addedCount: number;
  /** Unseen and not retained. */
  availableItems: ItemSummary[];
}

/** The probability that adaptive selection draws `domain`; never 0, so that it can be a divisor. */
function computeDrawProbability(
  domain: BlueprintDomain,
  blueprint: Blueprint,
  weakDomainIds: string[],
): number {
  if (domain.blueprintWeight === 0) return EPSILON;
  const isWeak = weakDomainIds.includes(domain.id);
  const group = blueprint.domains.filter(other => weakDomainIds.includes(other.id) === isWeak);
  const groupShare = isWeak ? WEAK_DOMAIN_SHARE : 1 - WEAK_DOMAIN_SHARE;
  return (
    (groupShare * domain.blueprintWeight) / computeSum(group.map(other => other.blueprintWeight))
  );
}

/** Returns the domain that can take another item and whose cached items would run out first. */
function findLowestSupply(supplies: DomainSupply[]): DomainSupply | null {
  let lowestSupply: DomainSupply | null = null;
  let lowestDrawCount = Infinity;
  for (const supply of supplies) {
    const drawCount = (supply.retainedCount + supply.addedCount) / supply.drawProbability;
    if (supply.addedCount < supply.availableItems.length && drawCount < lowestDrawCount) {
      lowestSupply = supply;
      lowestDrawCount = drawCount;
    }
  }
  return lowestSupply;
}

/**
 * Returns up to `count` item ids for the phone's cache: the retained ids that are still unseen,
 * then unseen items of every domain in the proportions of adaptive selection, then repeats.
 */
export function selectUpcomingItems(input: UpcomingItemsInput): string[] {
  const { blueprint, bank, progress, now, random, count } = input;
  const retainedIds = new Set(input.retainedIds);
  const unseenItems = listUnseenItems(bank, progress.seenItems);
  const selectedItems = unseenItems.filter(item => retainedIds.has(item.id)).slice(0, count);
  const availableByDomainId = groupByDomainId(
    unseenItems.filter(item => !retainedIds.has(item.id)),
  );
  const weakDomainIds = listWeakDomainIds(listBankDomains(blueprint, bank), progress.summary, now);
  const supplies = blueprint.domains.map(domain => ({
    domainId: domain.id,
    drawProbability: computeDrawProbability(domain, blueprint, weakDomainIds),
    retainedCount: selectedItems.filter(item => item.domainId === domain.id).length,
    addedCount: 0,
    availableItems: availableByDomainId.get(domain.id) ?? [],
  }));

  for (let slotIndex = selectedItems.length; slotIndex < count; slotIndex += 1) {
    const supply = findLowestSupply(supplies);
    if (!supply) break;
    supply.addedCount += 1;
  }
  for (const { domainId, availableItems, addedCount } of supplies) {
    if (addedCount === 0) continue;
    const theta = getTheta(progress.summary, domainId);
    selectedItems.push(
      ...selectNearestItems({ items: availableItems, theta, count: addedCount, random }),
    );
  }
  if (selectedItems.length < count) {
    const repeatableItems = listRepeatableItems(bank, progress.seenItems, now);
    selectedItems.push(...repeatableItems.slice(0, count - selectedItems.length));
  }
  return selectedItems.map(item => item.id);
}
