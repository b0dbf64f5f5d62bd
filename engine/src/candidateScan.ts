import { MIN_REPEAT_INTERVAL_MS } from './itemRanking.ts';
import { getReviewCard } from './reviewCards.ts';
import type { DuePredicate } from './reviewQueue.ts';
import type { ExamProgress, ItemSummary, Timestamp } from './types.ts';

interface CandidateScanInput {
  progress: ExamProgress;
  candidates: readonly ItemSummary[];
  now: Timestamp;
}

export interface CandidateScan {
  unseenItems: ItemSummary[];
  oldestDueItemId: string | null;
  /** Null unless the item was last seen at least `MIN_REPEAT_INTERVAL_MS` ago. */
  leastRecentItemId: string | null;
}

/** One pass serves every fallback, so selection costs the same after the bank is used up. */
export function scanCandidates(
  { progress, candidates, now }: CandidateScanInput,
  isDue: DuePredicate,
): CandidateScan {
  const scan: CandidateScan = { unseenItems: [], oldestDueItemId: null, leastRecentItemId: null };
  let oldestDueAt = Infinity;
  let oldestSeenAt = now - MIN_REPEAT_INTERVAL_MS;
  for (const item of candidates) {
    const seenItem = progress.seenItems[item.id];
    if (!seenItem) {
      scan.unseenItems.push(item);
      continue;
    }
    if (seenItem.lastSeenAt <= oldestSeenAt) {
      oldestSeenAt = seenItem.lastSeenAt;
      scan.leastRecentItemId = item.id;
    }
    const card = getReviewCard(progress, item.id);
    if (card && card.dueAt < oldestDueAt && isDue(card)) {
      oldestDueAt = card.dueAt;
      scan.oldestDueItemId = item.id;
    }
  }
  return scan;
}
