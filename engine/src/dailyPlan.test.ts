import {
  buildBank,
  buildItemAttempts,
  buildProgress,
  FIVE_DOMAIN_BLUEPRINT,
  getClock,
  getEventTime,
} from '../test/builders.ts';
import type { DailyPlanInput } from './dailyPlan.ts';
import { computeDailyPlan, computeStreak } from './index.ts';

const bank = buildBank(FIVE_DOMAIN_BLUEPRINT, 70);
const seenItems = bank.slice(0, 30);
const progressWithDueCards = buildProgress(buildItemAttempts(seenItems, { isCorrect: false }));

/** The plan on 2027-01-11. */
function computePlan(overrides: Partial<DailyPlanInput>) {
  return computeDailyPlan({
    progress: buildProgress(),
    bank,
    targetDate: null,
    remainingAllowance: 20,
    ...getClock(10),
    ...overrides,
  });
}

describe('computeDailyPlan', () => {
  it('plans 6 reviews and 14 new items for a free learner', () => {
    expect(computePlan({ progress: progressWithDueCards })).toMatchObject({
      goal: 20,
      remainingReviewCount: 6,
      remainingNewCount: 14,
    });
  });

  it('plans only the allowance that other exams have left', () => {
    expect(computePlan({ progress: progressWithDueCards, remainingAllowance: 5 })).toMatchObject({
      remainingReviewCount: 1,
      remainingNewCount: 4,
    });
  });

  it('fills the goal with reviews when no unseen item is left', () => {
    expect(
      computePlan({ progress: progressWithDueCards, bank: seenItems }).remainingReviewCount,
    ).toBe(20);
  });

  it('fills the goal with repeats when nothing is unseen or due', () => {
    const progress = buildProgress(buildItemAttempts(seenItems));

    expect(computePlan({ progress, bank: seenItems }).remainingRepeatCount).toBe(20);
  });

  it('raises a Pro goal to cover 350 unseen items in 10 days', () => {
    expect(computePlan({ targetDate: '2027-01-21', remainingAllowance: null })).toMatchObject({
      goal: 50,
      daysToExam: 10,
      canCoverUnseenInTime: true,
    });
  });

  it('keeps the goal constant through the day', () => {
    const progress = buildProgress(buildItemAttempts(seenItems, getEventTime(10)));

    expect(
      computePlan({ progress, targetDate: '2027-01-21', remainingAllowance: null }),
    ).toMatchObject({ goal: 50, answeredCount: 30 });
  });

  it.each([
    ['2027-02-04', false],
    ['2027-02-05', true],
  ])('reports that the free cap covers 350 items by %s: %s', (targetDate, canCoverUnseenInTime) => {
    expect(computePlan({ targetDate })).toMatchObject({ goal: 20, canCoverUnseenInTime });
  });

  it.each([
    { targetDate: '2027-01-11', daysToExam: 0, hasTargetDatePassed: false },
    { targetDate: '2027-01-10', daysToExam: null, hasTargetDatePassed: true },
    { targetDate: null, daysToExam: null, hasTargetDatePassed: false },
  ])('reports the countdown for target date $targetDate', ({ targetDate, ...expectedPlan }) => {
    expect(computePlan({ targetDate })).toMatchObject(expectedPlan);
  });
});

describe('computeStreak', () => {
  it.each([
    ['includes today', '2027-03-01', 3],
    ['survives until today ends', '2027-03-02', 3],
    ['resets after a missed day', '2027-03-03', 0],
  ])('%s', (_, localDate, expectedStreak) => {
    expect(computeStreak(['2027-02-25', '2027-02-27', '2027-02-28', '2027-03-01'], localDate)).toBe(
      expectedStreak,
    );
  });

  it('continues across a daylight-saving change', () => {
    expect(computeStreak(['2027-03-13', '2027-03-14', '2027-03-15'], '2027-03-15')).toBe(3);
  });
});
