import {
  buildAttempt,
  buildItem,
  buildProgress,
  getClock,
  getEventTime,
} from '../test/builders.ts';
import { computeDomainMastery, updateTheta } from './index.ts';

describe('updateTheta', () => {
  it.each([
    [0, 0, true, 0.2],
    [0, 0, false, -0.2],
    [1, -1, false, 0.647681],
  ])(
    'moves theta %d at difficulty %d, correct %s, to %d',
    (theta, difficulty, isCorrect, expectedTheta) => {
      expect(updateTheta(theta, difficulty, isCorrect)).toBeCloseTo(expectedTheta, 6);
    },
  );
});

describe('domain stability', () => {
  it.each([
    { results: [true, true, true], expectedDays: 225 },
    { results: [true, false], expectedDays: 225 },
    { results: [false, false, true], expectedDays: 45 },
  ])('is $expectedDays days after one day of $results', ({ results, expectedDays }) => {
    const { summary } = buildProgress(results.map(isCorrect => buildAttempt({ isCorrect })));

    expect(summary.masteryByDomainId.d0?.stabilityDays).toBe(expectedDays);
  });

  it.each([
    { isCorrect: true, expectedDays: 365 },
    { isCorrect: false, expectedDays: 112.5 },
  ])('changes from 225 to $expectedDays days on the next day', ({ isCorrect, expectedDays }) => {
    const { summary } = buildProgress([
      buildAttempt(),
      buildAttempt({ isCorrect, ...getEventTime(1) }),
    ]);

    expect(summary.masteryByDomainId.d0?.stabilityDays).toBe(expectedDays);
  });
});

describe('computeDomainMastery', () => {
  const bank = [buildItem({ difficulty: -0.8 }), buildItem({ difficulty: 1.2 })];
  const progress = buildProgress([buildAttempt()]);

  it.each([
    { title: 'is the probability on an item of average difficulty', day: 0, expectedMastery: 0.5 },
    { title: 'decays with time', day: 225, expectedMastery: 0.18394 },
    { title: 'does not rise when the clock is set back', day: -3, expectedMastery: 0.5 },
  ])('$title', ({ day, expectedMastery }) => {
    const mastery = computeDomainMastery({ bank, progress, domainId: 'd0', ...getClock(day) });

    expect(mastery).toBeCloseTo(expectedMastery, 5);
  });

  it('is null for a domain that was never practiced', () => {
    expect(computeDomainMastery({ bank, progress, domainId: 'd1', ...getClock(0) })).toBeNull();
  });
});
