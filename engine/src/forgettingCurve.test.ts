import { buildList } from '../test/builders.ts';
import { buildForgettingCurve, createSeededRandom, fitBaseStability } from './index.ts';

function buildReviews(count: number, isCorrect: boolean, guessRate = 0) {
  return buildList(count, () => ({ relativeElapsed: 30, guessRate, isCorrect }));
}

describe('fitBaseStability', () => {
  it('keeps the default below 20 reviews', () => {
    expect(fitBaseStability(buildReviews(19, false))).toBe(30);
  });

  it('returns 15 days for a learner who forgets everything', () => {
    expect(fitBaseStability(buildReviews(20, false))).toBe(15);
  });

  it('uses only the latest 1,000 reviews', () => {
    expect(fitBaseStability([...buildReviews(5_000, false), ...buildReviews(1_000, true)])).toBe(
      240,
    );
  });

  it('recovers a true stability of 60 days', () => {
    const random = createSeededRandom('reviews');
    const reviews = buildList(1_000, () => ({
      relativeElapsed: 60,
      guessRate: 0,
      isCorrect: random() < 0.3615,
    }));

    expect(Math.abs(fitBaseStability(reviews) - 60)).toBeLessThan(5);
  });

  it('discounts correct answers that could be guesses', () => {
    const recalled = [...buildReviews(70, true), ...buildReviews(30, false)];
    const guessable = [...buildReviews(70, true, 0.25), ...buildReviews(30, false, 0.25)];

    expect(fitBaseStability(guessable)).toBeLessThan(fitBaseStability(recalled));
  });
});

describe('buildForgettingCurve', () => {
  it('schedules the default reviews on days 2, 9 and 24', () => {
    expect(buildForgettingCurve(30).reviewDays.map(Math.round)).toEqual([2, 9, 24]);
  });

  it('returns from 85% to 100% at a review', () => {
    const { points, reviewDays } = buildForgettingCurve(30);

    expect(points.filter(point => point.day === reviewDays[0])).toMatchObject([
      { retrievability: expect.closeTo(0.85) },
      { retrievability: 1 },
    ]);
  });
});
