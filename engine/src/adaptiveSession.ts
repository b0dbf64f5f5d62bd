import { EPSILON } from './math.ts';
import { listReviewQueue } from './reviewQueue.ts';
import { selectNextItem, type ItemSelection, type SelectionInput } from './selection.ts';
import type { LocalDate, StudyDay } from './types.ts';

export const REVIEW_SHARE = 0.3;

export interface AdaptiveStepInput extends SelectionInput {
  localDate: LocalDate;
  targetDate: LocalDate | null;
}

/** The number of reviews among `answerCount` planned answers: 6 of 20. */
export function computeReviewQuota(answerCount: number): number {
  return Math.floor(answerCount * REVIEW_SHARE + EPSILON);
}

/** Whether the day's next answer is a review slot: answers 4, 7 and 10 of every ten. */
export function shouldReviewNext(
  today: Pick<StudyDay, 'practiceCount' | 'reviewCount'> | undefined,
): boolean {
  return today !== undefined && today.reviewCount < computeReviewQuota(today.practiceCount + 1);
}

/** Selects the next step of an adaptive session: a due review in a review slot, else a new item. */
export function selectAdaptiveStep(input: AdaptiveStepInput): ItemSelection | null {
  const { progress, candidates, focusDomainId, now, localDate, targetDate } = input;
  const hasUnseenItem = candidates.some(item => progress.seenItems[item.id] === undefined);
  if (hasUnseenItem && !shouldReviewNext(progress.days[localDate])) return selectNextItem(input);

  const bank = focusDomainId
    ? candidates.filter(item => item.domainId === focusDomainId)
    : candidates;
  const [review] = listReviewQueue({ progress, bank, flashcards: [], now, localDate, targetDate });
  return review ? { itemId: review.id, reason: 'dueReview' } : selectNextItem(input);
}
