import { fitBaseStability, MAX_FIT_REVIEW_COUNT, MIN_FIT_REVIEW_COUNT } from './forgettingCurve.ts';
import type { ExamProgress, LocalDate, ProgressSummary, ReviewObservation } from './types.ts';

/** Whether the next event on `localDate` refits the base stability, which reads earlier days. */
export function isRefitDue(summary: ProgressSummary, localDate: LocalDate): boolean {
  return summary.totalReviewCount >= MIN_FIT_REVIEW_COUNT && localDate !== summary.latestLocalDate;
}

function listReviewsBefore(days: ExamProgress['days'], localDate: LocalDate): ReviewObservation[] {
  const earlierDates = Object.keys(days).filter(date => date < localDate);
  let reviews: ReviewObservation[] = [];
  for (const date of earlierDates.sort().reverse()) {
    reviews = (days[date]?.reviews ?? []).concat(reviews);
    if (reviews.length >= MAX_FIT_REVIEW_COUNT) {
      break;
    }
  }
  // Plain copies: the fit reads each review 41 times, which is slow through a proxy such as a draft.
  return reviews.slice(-MAX_FIT_REVIEW_COUNT).map(({ relativeElapsed, guessRate, isCorrect }) => ({
    relativeElapsed,
    guessRate,
    isCorrect,
  }));
}

/** Mutates `summary` with the fit to the reviews before `localDate`, if a refit is due. */
export function refitBaseStability(
  summary: ProgressSummary,
  days: ExamProgress['days'],
  localDate: LocalDate,
): void {
  if (!isRefitDue(summary, localDate)) {
    return;
  }
  const reviews = listReviewsBefore(days, localDate);
  if (reviews.length < MIN_FIT_REVIEW_COUNT) {
    return;
  }
  summary.baseStabilityDays = fitBaseStability(reviews);
  summary.fittedReviewCount = reviews.length;
}

/** Returns `progress` with the refit that the first event of `localDate` will apply. */
export function previewRefit(progress: ExamProgress, localDate: LocalDate): ExamProgress {
  const summary = { ...progress.summary };
  refitBaseStability(summary, progress.days, localDate);
  return { ...progress, summary };
}
