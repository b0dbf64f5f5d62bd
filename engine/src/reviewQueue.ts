import { groupByKey } from './collections.ts';
import { type CardProgress, getReviewCard } from './reviewCards.ts';
import { computeRetrievability } from './stability.ts';
import { computeElapsedDays, countDaysBetween, MS_PER_DAY, shiftLocalDate } from './time.ts';
import type { CardSource, ItemSummary, LocalDate, ReviewCard, Timestamp } from './types.ts';

const FINAL_REVIEW_DAYS = 7;

export interface FlashcardSummary {
  id: string;
  domainId: string | null;
  createdAt: Timestamp;
}

export interface ReviewQueueInput {
  progress: CardProgress;
  bank: readonly ItemSummary[];
  flashcards: readonly FlashcardSummary[];
  now: Timestamp;
  localDate: LocalDate;
  targetDate: LocalDate | null;
}

export interface ReviewQueueEntry {
  id: string;
  source: CardSource;
  domainId: string | null;
  /** Later than `now` for a card that is offered early because of the exam date. */
  dueAt: Timestamp;
  /** Null for a flashcard that was never graded. */
  retrievability: number | null;
}

export type DuePredicate = (card: Pick<ReviewCard, 'id' | 'dueAt'>) => boolean;

function buildEntry(card: ReviewCard, domainId: string | null, now: Timestamp): ReviewQueueEntry {
  const elapsedDays = computeElapsedDays(card.lastReviewedAt, now);
  const retrievability = computeRetrievability(elapsedDays, card.stabilityDays);
  return { id: card.id, source: card.source, domainId, dueAt: card.dueAt, retrievability };
}

/** Cards of retired items and deleted flashcards are absent, because neither list names them. */
function listScheduledEntries({
  progress,
  bank,
  flashcards,
  now,
}: ReviewQueueInput): ReviewQueueEntry[] {
  const entries: ReviewQueueEntry[] = [];
  for (const item of bank) {
    const card = getReviewCard(progress, item.id);
    if (card) {
      entries.push(buildEntry(card, item.domainId, now));
    }
  }
  for (const { id, domainId, createdAt } of flashcards) {
    const card = getReviewCard(progress, id);
    if (card) {
      entries.push(buildEntry(card, domainId, now));
    } else {
      const dueAt = Math.min(createdAt, now);
      entries.push({ id, source: 'flashcard', domainId, dueAt, retrievability: null });
    }
  }
  return entries;
}

/** In the last days before the exam, a card that would fall due after it is offered once. */
export function createDuePredicate({
  progress,
  now,
  localDate,
  targetDate,
}: Omit<ReviewQueueInput, 'bank' | 'flashcards'>): DuePredicate {
  const isDue: DuePredicate = card => card.dueAt <= now;
  if (targetDate === null) {
    return isDue;
  }
  const daysToExam = countDaysBetween(localDate, targetDate);
  if (daysToExam < 0 || daysToExam > FINAL_REVIEW_DAYS) {
    return isDue;
  }

  const examAt = now + daysToExam * MS_PER_DAY;
  const startDate = shiftLocalDate(targetDate, -FINAL_REVIEW_DAYS);
  return card => {
    const lastLocalDate = progress.cards[card.id]?.lastLocalDate ?? localDate;
    return isDue(card) || (card.dueAt > examAt && lastLocalDate < startDate);
  };
}

/** Round-robin over the domains; each round keeps the order of `entries`. */
function interleaveDomains(entries: ReviewQueueEntry[]): ReviewQueueEntry[] {
  const countByDomainId = new Map<string | null, number>();
  const rounds = groupByKey(entries, ({ domainId }) => {
    const roundIndex = countByDomainId.get(domainId) ?? 0;
    countByDomainId.set(domainId, roundIndex + 1);
    return roundIndex;
  });
  return [...rounds.values()].flat();
}

/** Returns every card to review now: oldest first, with the domains interleaved. */
export function listReviewQueue(input: ReviewQueueInput): ReviewQueueEntry[] {
  const dueEntries = listScheduledEntries(input).filter(createDuePredicate(input));
  return interleaveDomains(dueEntries.sort((first, second) => first.dueAt - second.dueAt));
}

/**
 * Returns the number of cards that fall due on each day. `dayEnds` is ascending and starts with
 * the end of today, whose count includes the current queue.
 */
export function countUpcomingReviews(
  input: ReviewQueueInput & { dayEnds: readonly Timestamp[] },
): number[] {
  const isDue = createDuePredicate(input);
  const entriesByDayIndex = groupByKey(listScheduledEntries(input), entry =>
    isDue(entry) ? 0 : input.dayEnds.findIndex(dayEnd => entry.dueAt <= dayEnd),
  );
  return input.dayEnds.map((_, dayIndex) => entriesByDayIndex.get(dayIndex)?.length ?? 0);
}
