import { scanCandidates } from './candidateScan.ts';
import { EPSILON } from './math.ts';
import { createDuePredicate } from './reviewQueue.ts';
import { type ItemSelection, selectFromScan, type SelectionInput } from './selection.ts';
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
  const { progress, focusDomainId, localDate } = input;
  const candidates = focusDomainId
    ? input.candidates.filter(item => item.domainId === focusDomainId)
    : input.candidates;
  const scan = scanCandidates({ ...input, candidates }, createDuePredicate(input));
  if (scan.oldestDueItemId !== null && shouldReviewNext(progress.days[localDate])) {
    return { itemId: scan.oldestDueItemId, reason: 'dueReview' };
  }
  return selectFromScan(input, scan);
}
