import { computeReviewQuota, REVIEW_SHARE } from './adaptiveSession.ts';
import { listRepeatableItems, listUnseenItems } from './itemRanking.ts';
import { FREE_DAILY_ANSWER_LIMIT } from './limits.ts';
import { clampValue, EPSILON } from './math.ts';
import { listReviewQueue } from './reviewQueue.ts';
import { countDaysBetween, shiftLocalDate } from './time.ts';
import type { ExamProgress, ItemSummary, LocalDate, Timestamp } from './types.ts';

const MIN_DAILY_GOAL = FREE_DAILY_ANSWER_LIMIT;
const MAX_PRO_DAILY_GOAL = 200;

export interface DailyPlanInput {
  progress: ExamProgress;
  bank: readonly ItemSummary[];
  now: Timestamp;
  localDate: LocalDate;
  targetDate: LocalDate | null;
  /** Free answers left today across all exams, or null for Pro. */
  remainingAllowance: number | null;
}

export interface DailyPlan {
  goal: number;
  answeredCount: number;
  remainingReviewCount: number;
  remainingNewCount: number;
  /** Seen items that fill the goal once unseen items and due reviews run out. */
  remainingRepeatCount: number;
  unseenCount: number;
  /** 0 on the day of the exam; null without a target date or after it. */
  daysToExam: number | null;
  hasTargetDatePassed: boolean;
  /** Answers a day, reviews included, that cover the unseen items in time; null like `daysToExam`. */
  requiredDailyCount: number | null;
  /** False when `requiredDailyCount` exceeds the free cap, or the highest Pro goal. */
  canCoverUnseenInTime: boolean;
}

function computeRequiredDailyCount(
  unseenCount: number,
  newAnswerCount: number,
  daysToExam: number,
): number {
  if (unseenCount === 0) {
    return 0;
  }
  // Today's new answers are added back, so that the goal stays constant through the day.
  const dailyNewCount = Math.ceil((unseenCount + newAnswerCount) / Math.max(1, daysToExam));
  return Math.ceil(dailyNewCount / (1 - REVIEW_SHARE) - EPSILON);
}

export function computeDailyPlan(input: DailyPlanInput): DailyPlan {
  const { progress, bank, now, localDate, targetDate, remainingAllowance } = input;
  const answeredCount = progress.days[localDate]?.practiceCount ?? 0;
  const reviewCount = progress.days[localDate]?.reviewCount ?? 0;
  const unseenCount = listUnseenItems(bank, progress.seenItems).length;
  const dueIds = new Set(listReviewQueue({ ...input, flashcards: [] }).map(entry => entry.id));
  const repeatableItems = listRepeatableItems(bank, progress.seenItems, now).filter(
    item => !dueIds.has(item.id),
  );

  const hasTargetDatePassed = targetDate !== null && targetDate < localDate;
  const daysToExam =
    targetDate === null || hasTargetDatePassed ? null : countDaysBetween(localDate, targetDate);
  const requiredDailyCount =
    daysToExam === null
      ? null
      : computeRequiredDailyCount(unseenCount, answeredCount - reviewCount, daysToExam);
  const maximumGoal = remainingAllowance === null ? MAX_PRO_DAILY_GOAL : FREE_DAILY_ANSWER_LIMIT;
  const goal = clampValue(requiredDailyCount ?? 0, MIN_DAILY_GOAL, maximumGoal);

  const slotCount = Math.max(0, Math.min(goal - answeredCount, remainingAllowance ?? Infinity));
  const reviewSlotCount = clampValue(
    computeReviewQuota(answeredCount + slotCount) - reviewCount,
    0,
    Math.min(slotCount, dueIds.size),
  );
  const remainingNewCount = Math.min(unseenCount, slotCount - reviewSlotCount);
  const remainingReviewCount = Math.min(dueIds.size, slotCount - remainingNewCount);
  const repeatSlotCount = slotCount - remainingNewCount - remainingReviewCount;
  return {
    goal,
    answeredCount,
    remainingReviewCount,
    remainingNewCount,
    remainingRepeatCount: Math.min(repeatableItems.length, repeatSlotCount),
    unseenCount,
    daysToExam,
    hasTargetDatePassed,
    requiredDailyCount,
    canCoverUnseenInTime: (requiredDailyCount ?? 0) <= maximumGoal,
  };
}

/** Consecutive active days up to `localDate`. A streak that ended yesterday still counts. */
export function computeStreak(activeDates: readonly LocalDate[], localDate: LocalDate): number {
  const dates = new Set(activeDates);
  const endDate = dates.has(localDate) ? localDate : shiftLocalDate(localDate, -1);
  let dayCount = 0;
  while (dates.has(shiftLocalDate(endDate, -dayCount))) {
    dayCount += 1;
  }
  return dayCount;
}
