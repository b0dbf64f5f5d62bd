import {
  buildBank,
  buildBlueprint,
  buildItemAttempt,
  buildItemAttempts,
  buildList,
  buildProgress,
  getClock,
} from '../test/builders.ts';
import { type Blueprint, computeReadiness, getBand, type StudyEvent } from './index.ts';

const blueprint = buildBlueprint([0.8, 0.2]);
const bank = buildBank(blueprint, 40);

/** Answers the first `count` items of a domain, cycling through `results`. */
function buildDomainAttempts(domainId: string, count: number, results = [true]) {
  return bank
    .filter(item => item.domainId === domainId)
    .slice(0, count)
    .map((item, index) => buildItemAttempt(item, { isCorrect: results[index % results.length] }));
}

function getReadiness(events: StudyEvent[], overrides: Partial<Blueprint> = {}) {
  return computeReadiness({
    blueprint: { ...blueprint, ...overrides },
    bank,
    progress: buildProgress(events, blueprint),
    ...getClock(0),
  });
}

it.each([
  [0.599, 'wellBelow'],
  [0.6, 'borderline'],
  [0.7, 'nearPassing'],
  [0.1 + 0.7, 'likelyPassing'],
])('bands %d as %s', (score, expectedBand) => {
  expect(getBand(score, [0.6, 0.7, 0.8])).toBe(expectedBand);
});

describe('with 4 attempts in one domain', () => {
  const readiness = getReadiness([
    ...buildDomainAttempts('d0', 5),
    ...buildDomainAttempts('d1', 4),
  ]);

  it('bands only the domain with 5 attempts', () => {
    expect(readiness.domains.map(domain => domain.band)).toEqual(['nearPassing', null]);
  });

  it('has no overall figure', () => {
    expect(readiness).toMatchObject({ band: null, estimatedScore: null, forecast: null });
  });

  it('lists the weaker domain', () => {
    expect(readiness.weakDomainIds).toEqual(['d1']);
  });
});

it('weights the estimated score by the blueprint', () => {
  const readiness = getReadiness([
    ...buildDomainAttempts('d0', 5),
    ...buildDomainAttempts('d1', 5, [false]),
  ]);

  expect(readiness).toMatchObject({
    domains: [{ mastery: expect.closeTo(0.7445, 4) }, { mastery: expect.closeTo(0.36) }],
    estimatedScore: expect.closeTo(0.67),
  });
});

it('gives a strong learner the top band', () => {
  expect(getReadiness(buildItemAttempts(bank))).toMatchObject({
    band: 'likelyPassing',
    loweredReason: null,
  });
});

it.each([
  [true, 0.95],
  [false, 0.05],
])('displays the chance after only %s answers as %d', (isCorrect, expectedChance) => {
  expect(
    getReadiness(buildItemAttempts(bank, { isCorrect })).forecast?.displayedPassProbability,
  ).toBe(expectedChance);
});

it('lowers the bands of a learner who has memorized missed items', () => {
  const items = buildBank(blueprint, 5);
  const repeats = buildList(10, () => buildItemAttempts(items)).flat();
  const expectedBand = { band: 'wellBelow', loweredReason: 'lowerForecast' };

  const readiness = getReadiness([...buildItemAttempts(items, { isCorrect: false }), ...repeats]);

  expect(readiness).toMatchObject({ ...expectedBand, domains: [expectedBand, expectedBand] });
});

describe('with one strong and one mediocre section', () => {
  const events = [
    ...buildDomainAttempts('d1', 40, [true, true, false]),
    ...buildDomainAttempts('d0', 40),
  ];

  it('lowers the top band when a section is under its minimum', () => {
    expect(getReadiness(events, { sectionMinimum: 0.85 })).toMatchObject({
      band: 'nearPassing',
      loweredReason: 'sectionBelowMinimum',
      forecast: { sectionCodesBelowMinimum: ['s1'] },
    });
  });

  it('lowers the top band when the pass probability is under 0.85', () => {
    expect(getReadiness(events, { sectionMinimum: 0.75 })).toMatchObject({
      band: 'nearPassing',
      loweredReason: 'lowPassProbability',
    });
  });
});
