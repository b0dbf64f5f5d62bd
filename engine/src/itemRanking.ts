import { getElement } from './collections.ts';
import { computeCorrectProbability, INITIAL_THETA } from './mastery.ts';
import { MS_PER_DAY } from './time.ts';
import type {
  ExamProgress,
  ItemSummary,
  ProgressSummary,
  RandomSource,
  Timestamp,
} from './types.ts';

export const TARGET_CORRECT_PROBABILITY = 0.65;
/** The share of new items that comes from the weak domains. */
export const WEAK_DOMAIN_SHARE = 0.7;
export const MIN_REPEAT_INTERVAL_MS = 7 * MS_PER_DAY;

export type SeenItems = ExamProgress['seenItems'];

interface NearestItemsInput {
  items: readonly ItemSummary[];
  theta: number;
  count: number;
  random: RandomSource;
}

export function getTheta(summary: ProgressSummary, domainId: string): number {
  return summary.masteryByDomainId[domainId]?.theta ?? INITIAL_THETA;
}

export function listUnseenItems(
  items: readonly ItemSummary[],
  seenItems: SeenItems,
): ItemSummary[] {
  return items.filter(item => seenItems[item.id] === undefined);
}

/** Returns the items last seen at or before `cutoff`, least recently seen first. */
export function listItemsSeenBefore(
  items: readonly ItemSummary[],
  seenItems: SeenItems,
  cutoff: Timestamp,
): ItemSummary[] {
  const entries = [];
  for (const item of items) {
    const lastSeenAt = seenItems[item.id]?.lastSeenAt;
    if (lastSeenAt !== undefined && lastSeenAt <= cutoff) {
      entries.push({ item, lastSeenAt });
    }
  }
  return entries
    .sort((first, second) => first.lastSeenAt - second.lastSeenAt)
    .map(entry => entry.item);
}

/** Returns the seen items that adaptive selection may repeat, least recently seen first. */
export function listRepeatableItems(
  items: readonly ItemSummary[],
  seenItems: SeenItems,
  now: Timestamp,
): ItemSummary[] {
  return listItemsSeenBefore(items, seenItems, now - MIN_REPEAT_INTERVAL_MS);
}

export function computeTargetDistance(theta: number, item: ItemSummary): number {
  return Math.abs(computeCorrectProbability(theta, item.difficulty) - TARGET_CORRECT_PROBABILITY);
}

function drawMinimumIndex(values: number[], random: RandomSource): number {
  let minimum = Infinity;
  let tiedIndexes: number[] = [];
  for (let index = 0; index < values.length; index += 1) {
    const value = values[index] ?? Infinity;
    if (value < minimum) {
      minimum = value;
      tiedIndexes = [];
    }
    if (value === minimum) {
      tiedIndexes.push(index);
    }
  }
  return getElement(tiedIndexes, Math.floor(random() * tiedIndexes.length));
}

/** Returns up to `count` items whose probability is nearest the target. Ties break at random. */
export function selectNearestItems({
  items,
  theta,
  count,
  random,
}: NearestItemsInput): ItemSummary[] {
  const distances = items.map(item => computeTargetDistance(theta, item));
  const nearestItems = [];
  // `count` is small, so repeated scans cost less than sorting the domain.
  while (nearestItems.length < Math.min(count, items.length)) {
    const index = drawMinimumIndex(distances, random);
    nearestItems.push(getElement(items, index));
    distances[index] = Infinity;
  }
  return nearestItems;
}
