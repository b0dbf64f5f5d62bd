export * from './limits.ts';
export type * from './types.ts';
export type * from './testResult.ts';

export { selectAdaptiveStep, shouldReviewNext } from './adaptiveSession.ts';
export { allocateByBlueprint } from './allocation.ts';
export {
  getBand,
  MIN_BAND_ATTEMPT_COUNT,
  MIN_LIKELY_PASS_PROBABILITY,
  type BandLoweredReason,
  type BandResult,
} from './bands.ts';
export { AUTHORED_DIFFICULTY, type DifficultyRating } from './bank.ts';
export { validateBlueprint, type BlueprintIssueCode } from './blueprintValidation.ts';
export {
  calibrateDifficulty,
  MIN_CALIBRATION_RESPONSE_COUNT,
  type CalibrationResponse,
} from './calibration.ts';
export { getElement, groupByKey } from './collections.ts';
export { matchCustomSetItems, type CustomSetMode, type CustomSetSource } from './customSets.ts';
export { computeDailyPlan, computeStreak, type DailyPlan } from './dailyPlan.ts';
export { isProActive } from './entitlement.ts';
export { isFlashcardEligible } from './flashcardEligibility.ts';
export {
  buildForgettingCurve,
  DEFAULT_BASE_STABILITY_DAYS,
  fitBaseStability,
  MAX_FIT_REVIEW_COUNT,
  MIN_FIT_REVIEW_COUNT,
  type ForgettingCurve,
} from './forgettingCurve.ts';
export { computeGuessRate, gradeAnswer, isAnswerValid } from './grading.ts';
export { validateDistinctChoices } from './distinctChoices.ts';
export { validateItemContent, type ItemContent, type ItemIssueCode } from './itemValidation.ts';
export { computeCorrectProbability, computeDomainMastery, updateTheta } from './mastery.ts';
export { clampValue } from './math.ts';
export { isWithinTolerance, parseNumericAnswer } from './numericAnswer.ts';
export { computePassForecast, type PassForecast } from './passForecast.ts';
export {
  applyStudyEvent,
  createExamProgress,
  isPracticeSession,
  replayStudyEvents,
  type StudyEventResult,
} from './progress.ts';
export { createSeededRandom, shuffleList } from './random.ts';
export {
  computeReadiness,
  type DomainReadiness,
  type Readiness,
  type ReadinessForecast,
} from './readiness.ts';
export { isRefitDue, previewRefit } from './refit.ts';
export { getReviewCard, previewGradeIntervals } from './reviewCards.ts';
export {
  countUpcomingReviews,
  listReviewQueue,
  type FlashcardSummary,
  type ReviewQueueEntry,
  type ReviewQueueInput,
} from './reviewQueue.ts';
export type { ScoreRange } from './scoreRange.ts';
export { selectNextItem, type ItemSelection, type SelectionReason } from './selection.ts';
export {
  computeRetrievability,
  DUE_RETRIEVABILITY,
  STABILITY_MULTIPLIERS,
  updateStability,
} from './stability.ts';
export { isAnswerCleared, mergeTestAnswers } from './testAnswers.ts';
export { assembleTest, type AssembledTest } from './testAssembly.ts';
export { planTest, type TestPlan } from './testPlan.ts';
export { scoreTest } from './testScoring.ts';
export { countDaysBetween, MS_PER_DAY, shiftLocalDate } from './time.ts';
export {
  computeScoreTrend,
  computeWeeklyChange,
  type TrendPoint,
  type TrendScores,
} from './trend.ts';
export { selectUpcomingItems } from './upcomingItems.ts';
