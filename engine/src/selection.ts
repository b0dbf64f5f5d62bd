import { groupByDomainId, listBankDomains } from './bank.ts';
import { type CandidateScan, scanCandidates } from './candidateScan.ts';
import { getElement } from './collections.ts';
import { getTheta, selectNearestItems, WEAK_DOMAIN_SHARE } from './itemRanking.ts';
import { listWeakDomainIds } from './mastery.ts';
import { computeSum } from './math.ts';
import type {
  Blueprint,
  BlueprintDomain,
  ExamProgress,
  ItemSummary,
  RandomSource,
  Timestamp,
} from './types.ts';

export type SelectionReason =
  | 'weakDomain'
  | 'interleaved'
  | 'focusDomain'
  | 'unpracticedDomain'
  | 'dueReview'
  | 'leastRecentlySeen';

export interface ItemSelection {
  itemId: string;
  reason: SelectionReason;
}

export interface SelectionInput {
  blueprint: Blueprint;
  bank: readonly ItemSummary[];
  progress: ExamProgress;
  /** The items of `bank` that can be shown now: the phone's cache, or the whole bank. */
  candidates: readonly ItemSummary[];
  now: Timestamp;
  random: RandomSource;
  /** Replaces the 70/30 draw while this domain has unseen candidates. */
  focusDomainId?: string | null;
}

interface DomainSelection {
  domainId: string;
  reason: SelectionReason;
}

function drawDomainId(domains: BlueprintDomain[], random: RandomSource): string {
  let remainingWeight = random() * computeSum(domains.map(domain => domain.blueprintWeight));
  for (const domain of domains) {
    remainingWeight -= domain.blueprintWeight;
    if (remainingWeight < 0) {
      return domain.id;
    }
  }
  return getElement(domains, domains.length - 1).id;
}

function selectDomain(input: SelectionInput, availableDomains: BlueprintDomain[]): DomainSelection {
  const { blueprint, bank, progress, now, random } = input;
  const focusDomain = availableDomains.find(domain => domain.id === input.focusDomainId);
  if (focusDomain) {
    return { domainId: focusDomain.id, reason: 'focusDomain' };
  }

  const weakDomainIds = listWeakDomainIds(listBankDomains(blueprint, bank), progress.summary, now);
  const weakDomains = availableDomains.filter(domain => weakDomainIds.includes(domain.id));
  const otherDomains = availableDomains.filter(domain => !weakDomainIds.includes(domain.id));
  const isWeakDraw = random() < WEAK_DOMAIN_SHARE;
  const isWeak = otherDomains.length === 0 || (isWeakDraw && weakDomains.length > 0);
  const domainId = drawDomainId(isWeak ? weakDomains : otherDomains, random);
  if (!progress.summary.masteryByDomainId[domainId]) {
    return { domainId, reason: 'unpracticedDomain' };
  }
  return { domainId, reason: isWeak ? 'weakDomain' : 'interleaved' };
}

function selectUnseenItem(input: SelectionInput, unseenItems: ItemSummary[]): ItemSelection {
  const { blueprint, progress, random } = input;
  const unseenByDomainId = groupByDomainId(unseenItems);
  const availableDomains = blueprint.domains.filter(domain => unseenByDomainId.has(domain.id));
  const { domainId, reason } = selectDomain(input, availableDomains);
  const items = unseenByDomainId.get(domainId) ?? [];
  const theta = getTheta(progress.summary, domainId);
  const nearestItems = selectNearestItems({ items, theta, count: 1, random });
  return { itemId: getElement(nearestItems, 0).id, reason };
}

export function selectFromScan(input: SelectionInput, scan: CandidateScan): ItemSelection | null {
  const { unseenItems, oldestDueItemId, leastRecentItemId } = scan;
  if (unseenItems.length > 0) {
    return selectUnseenItem(input, unseenItems);
  }
  if (oldestDueItemId !== null) {
    return { itemId: oldestDueItemId, reason: 'dueReview' };
  }
  if (leastRecentItemId !== null) {
    return { itemId: leastRecentItemId, reason: 'leastRecentlySeen' };
  }
  return null;
}

/** Selects an unseen item, else a due review, else a repeat. Null means nothing is left today. */
export function selectNextItem(input: SelectionInput): ItemSelection | null {
  const scan = scanCandidates(input, card => card.dueAt <= input.now);
  return selectFromScan(input, scan);
}
