import { groupByDomainId, listBankDomains } from './bank.ts';
import {
  computeTargetDistance,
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

/** This many of each domain's items follow theta even when that takes a download. */
const EXACT_ITEM_COUNT = 2;

interface DomainSupply {
  domainId: string;
  drawProbability: number;
  slotCount: number;
  unseenItems: ItemSummary[];
}

/** The probability that adaptive selection draws `domain`; never 0, so that it can be a divisor. */
function computeDrawProbability(
  domain: BlueprintDomain,
  blueprint: Blueprint,
  weakDomainIds: string[],
): number {
  if (domain.blueprintWeight === 0) {
    return EPSILON;
  }
  const isWeak = weakDomainIds.includes(domain.id);
  const group = blueprint.domains.filter(other => weakDomainIds.includes(other.id) === isWeak);
  const groupShare = isWeak ? WEAK_DOMAIN_SHARE : 1 - WEAK_DOMAIN_SHARE;
  return (
    (groupShare * domain.blueprintWeight) / computeSum(group.map(other => other.blueprintWeight))
  );
}

/** Returns the domain that can take another item and whose items would run out first. */
function findLowestSupply(supplies: DomainSupply[]): DomainSupply | null {
  let lowestSupply: DomainSupply | null = null;
  let lowestDrawCount = Infinity;
  for (const supply of supplies) {
    const drawCount = supply.slotCount / supply.drawProbability;
    if (supply.slotCount < supply.unseenItems.length && drawCount < lowestDrawCount) {
      lowestSupply = supply;
      lowestDrawCount = drawCount;
    }
  }
  return lowestSupply;
}

/** Divides `count` among the domains in the proportions of adaptive selection. */
function allocateSlots({
  blueprint,
  bank,
  progress,
  now,
  count,
}: UpcomingItemsInput): DomainSupply[] {
  const unseenByDomainId = groupByDomainId(listUnseenItems(bank, progress.seenItems));
  const weakDomainIds = listWeakDomainIds(listBankDomains(blueprint, bank), progress.summary, now);
  const supplies = blueprint.domains.map(domain => ({
    domainId: domain.id,
    drawProbability: computeDrawProbability(domain, blueprint, weakDomainIds),
    slotCount: 0,
    unseenItems: unseenByDomainId.get(domain.id) ?? [],
  }));
  for (let slotIndex = 0; slotIndex < count; slotIndex += 1) {
    const supply = findLowestSupply(supplies);
    if (!supply) {
      break;
    }
    supply.slotCount += 1;
  }
  return supplies;
}

/** Fills a domain's slots with the items nearest the target, then with retained ones, then with others. */
function selectDomainItems(
  { progress, random }: UpcomingItemsInput,
  { domainId, slotCount: count, unseenItems }: DomainSupply,
  retainedIds: Set<string>,
): ItemSummary[] {
  const theta = getTheta(progress.summary, domainId);
  const selectNearest = (isRetained: boolean): ItemSummary[] => {
    const items = unseenItems.filter(item => retainedIds.has(item.id) === isRetained);
    return selectNearestItems({ items, theta, count, random });
  };
  const preferredItems = [...selectNearest(true), ...selectNearest(false)];
  // The sort is stable, so a retained item wins a tie.
  const nearestItems = [...preferredItems]
    .sort(
      (first, second) => computeTargetDistance(theta, first) - computeTargetDistance(theta, second),
    )
    .slice(0, EXACT_ITEM_COUNT);
  return [...new Set([...nearestItems, ...preferredItems])].slice(0, count);
}

/** Returns up to `count` item ids for the phone's cache: unseen items of every domain, then repeats. */
export function selectUpcomingItems(input: UpcomingItemsInput): string[] {
  const { bank, progress, now, count } = input;
  const retainedIds = new Set(input.retainedIds);
  const items = allocateSlots(input).flatMap(supply =>
    selectDomainItems(input, supply, retainedIds),
  );
  if (items.length < count) {
    const repeatableItems = listRepeatableItems(bank, progress.seenItems, now);
    items.push(...repeatableItems.slice(0, count - items.length));
  }
  return items.map(item => item.id);
}
