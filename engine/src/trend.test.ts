import {
  buildAttempt,
  buildBlueprint,
  buildItem,
  buildProgress,
  getEventTime,
} from '../test/builders.ts';
import { computeScoreTrend, computeWeeklyChange } from './index.ts';

const blueprint = buildBlueprint([1]);
const bank = [buildItem({ difficulty: 0 })];

/** One correct answer a day gives mastery 0.5498, 0.5939 and 0.6324. */
function buildInput(days: number[]) {
  const attempts = days.map(day => buildAttempt(getEventTime(day)));
  return { blueprint, bank, progress: buildProgress(attempts, blueprint) };
}

describe('computeScoreTrend', () => {
  it('returns the scores at the end of each day of study', () => {
    expect(computeScoreTrend(buildInput([0, 2]))).toMatchObject([
      { localDate: '2027-01-01', estimatedScore: expect.closeTo(0.5498, 4) },
      { localDate: '2027-01-03', masteryByDomainId: { d0: expect.closeTo(0.5939, 4) } },
    ]);
  });

  it('keeps the forecast constant over repeats', () => {
    const scores = computeScoreTrend(buildInput([0, 2])).map(point => point.forecastScore);

    expect(scores).toEqual([expect.closeTo(0.7125, 4), expect.closeTo(0.7125, 4)]);
  });

  it('has no overall score until every domain is practiced', () => {
    const input = { ...buildInput([0]), blueprint: buildBlueprint([0.5, 0.5]) };

    expect(computeScoreTrend(input)).toMatchObject([{ estimatedScore: null, forecastScore: null }]);
  });
});

describe('computeWeeklyChange', () => {
  it.each([
    ['compares with the state a week earlier', '2027-01-10', 0.0385],
    ['compares with the first day during the first week', '2027-01-06', 0.0826],
    ['is 0 after a week without study', '2027-01-20', 0],
  ])('%s', (_, localDate, expectedChange) => {
    const change = computeWeeklyChange({ ...buildInput([0, 2, 5]), localDate });

    expect(change?.masteryByDomainId.d0).toBeCloseTo(expectedChange, 4);
  });

  it('is null after one day of study', () => {
    expect(computeWeeklyChange({ ...buildInput([0]), localDate: '2027-01-01' })).toBeNull();
  });
});
