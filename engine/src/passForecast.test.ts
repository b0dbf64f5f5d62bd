import { buildList } from '../test/builders.ts';
import { simulatePassRate } from '../test/passSimulation.ts';
import { computePassForecast } from './index.ts';

describe('the reference example', () => {
  const forecast = computePassForecast({
    domains: [
      { id: 'a', blueprintWeight: 0.6, itemDifficulties: [-0.9, -0.4, 0.1] },
      { id: 'b', blueprintWeight: 0.4, itemDifficulties: [-0.4, 0.1] },
    ],
    firstAttempts: [
      { domainId: 'a', difficulty: -0.4, isCorrect: true },
      { domainId: 'b', difficulty: 0.1, isCorrect: false },
      { domainId: 'a', difficulty: 0.1, isCorrect: true },
    ],
    passThreshold: 0.75,
    examItemCount: 100,
  });

  it('has the expected scores and interval', () => {
    expect(forecast).toMatchObject({
      score: expect.closeTo(0.734323, 6),
      domainScores: [expect.closeTo(0.760401, 6), expect.closeTo(0.695207, 6)],
      lowerBound: expect.closeTo(0.556103, 6),
      upperBound: expect.closeTo(0.912544, 6),
    });
  });

  it('has the normal probability of reaching the pass mark', () => {
    expect(forecast.passProbability).toBeCloseTo(0.4551, 4);
  });
});

describe('section minimums', () => {
  function buildInput(sharesCorrect: number[], attemptsPerDomain: number) {
    const domains = sharesCorrect.map((shareCorrect, index) => ({
      id: `d${index}`,
      sectionCode: `s${index}`,
      blueprintWeight: 1 / sharesCorrect.length,
      itemDifficulties: [-0.9, -0.4, 0.1],
      shareCorrect,
    }));
    const firstAttempts = buildList(attemptsPerDomain, index =>
      domains.map(({ id, shareCorrect }) => ({
        domainId: id,
        difficulty: -0.4,
        isCorrect: Math.round((index + 1) * shareCorrect) > Math.round(index * shareCorrect),
      })),
    ).flat();
    return { domains, firstAttempts, examItemCount: 100 };
  }

  it.each([
    { shares: [0.8, 0.8, 0.8, 0.8, 0.8], count: 12, passThreshold: 0.75, sectionMinimum: 0.6 },
    { shares: [0.9, 0.9, 0.9, 0.9, 0.9], count: 5, passThreshold: 0.75, sectionMinimum: 0.6 },
    { shares: [0.9, 0.9, 0.9, 0.9, 0.55], count: 60, passThreshold: 0.75, sectionMinimum: 0.6 },
    { shares: [0.7, 0.7, 0.7, 0.7], count: 15, passThreshold: 0.7, sectionMinimum: 0.7 },
    { shares: [0.8, 0.8, 0.8, 0.8], count: 100, passThreshold: 0.7, sectionMinimum: 0.7 },
    { shares: [0.9, 0.9, 0.85, 0.85], count: 50, passThreshold: 0.7, sectionMinimum: 0.7 },
  ])(
    'is within 5 points of a simulation for $shares over $count answers each',
    ({ shares, count, ...passRule }) => {
      const input = { ...buildInput(shares, count), ...passRule };

      const { passProbability } = computePassForecast(input);

      expect(passProbability).toBeCloseTo(simulatePassRate(input), 1);
    },
  );
});
