import { buildAnswerKey, buildBank, buildBlueprint, buildList } from '../test/builders.ts';
import { type Blueprint, scoreTest } from './index.ts';
import type { TestScoringInput } from './testScoring.ts';

const blueprint = buildBlueprint([0.5, 0.5]);
const items = buildBank(blueprint, 10).map(item => ({ ...item, ...buildAnswerKey() }));

/** Answers the first items of each domain correctly and leaves the rest unanswered. */
function buildCorrectAnswers(correctCounts: number[]) {
  return correctCounts.flatMap((count, domainIndex) =>
    buildList(count, index => ({ itemId: `d${domainIndex}-${index}`, answer: ['A'] })),
  );
}

function getResult(overrides: Partial<TestScoringInput>, rules: Partial<Blueprint> = {}) {
  return scoreTest({
    blueprint: { ...blueprint, ...rules },
    items,
    answers: [],
    passProbability: 0.9,
    ...overrides,
  });
}

describe('share correct', () => {
  const answers = [...buildCorrectAnswers([8, 5]), { itemId: 'd0-9', answer: ['B'] }];

  it('scores unanswered items as wrong', () => {
    expect(getResult({ answers })).toMatchObject({
      score: 0.65,
      correctCount: 13,
      wrongCount: 1,
      unansweredCount: 6,
    });
  });

  it('has an 80% interval', () => {
    expect(getResult({ answers })).toMatchObject({
      lowerBound: expect.closeTo(0.507, 3),
      upperBound: expect.closeTo(0.7705, 3),
    });
  });

  it('bands the test and each domain', () => {
    expect(getResult({ answers })).toMatchObject({
      band: 'borderline',
      domains: [{ band: 'likelyPassing' }, { band: 'wellBelow' }],
    });
  });

  it('has no overall band when a domain has fewer than 5 items', () => {
    expect(getResult({ answers, items: items.slice(0, 14) }).band).toBeNull();
  });

  it('survives a JSON round trip', () => {
    const result = getResult({ answers });

    expect(JSON.parse(JSON.stringify(result))).toStrictEqual(result);
  });

  it('applies a penalty to wrong answers only, beside the share correct', () => {
    expect(getResult({ answers }, { wrongAnswerPenalty: 0.25 })).toMatchObject({
      score: 0.65,
      adjustedScore: { rule: 'penalty', points: 12.75 },
    });
  });

  it('counts an invalid answer as unanswered', () => {
    expect(getResult({ answers: [{ itemId: 'd0-0', answer: [] }] }).unansweredCount).toBe(20);
  });
});

it.each([
  { passProbability: 0.85, sectionMinimum: 0.6, band: 'likelyPassing', loweredReason: null },
  {
    passProbability: 0.85,
    sectionMinimum: 0.7,
    band: 'nearPassing',
    loweredReason: 'sectionBelowMinimum',
  },
  {
    passProbability: 0.84,
    sectionMinimum: null,
    band: 'nearPassing',
    loweredReason: 'lowPassProbability',
  },
  { passProbability: null, sectionMinimum: null, band: 'nearPassing', loweredReason: 'noForecast' },
])(
  'bands a score of 0.8 as $band with reason $loweredReason',
  ({ passProbability, sectionMinimum, ...expectedBand }) => {
    const answers = buildCorrectAnswers([10, 6]);

    expect(getResult({ answers, passProbability }, { sectionMinimum })).toMatchObject(expectedBand);
  },
);

it.each([
  { answer: ['A', 'B'], points: 1, score: 1 },
  { answer: ['A'], points: 0.5, score: 0 },
  { answer: ['A', 'B', 'C'], points: 0.5, score: 0 },
  { answer: ['A', 'C', 'D'], points: 0, score: 0 },
])('gives $answer a partial credit of $points', ({ answer, points, score }) => {
  const item = {
    id: 'multi',
    domainId: 'd0',
    ...buildAnswerKey({ type: 'multi', correctKeys: ['A', 'B'] }),
  };

  const result = getResult(
    { items: [item], answers: [{ itemId: 'multi', answer }] },
    { hasPartialCredit: true },
  );

  expect(result).toMatchObject({ score, adjustedScore: { rule: 'partialCredit', points } });
});

describe('scaled scores', () => {
  function buildScale(scaleAggregation: Blueprint['scaleAggregation'], scores: number[]) {
    const scaleAnchors = scores.map((score, index) => [index / 2, score]);
    return {
      scaleAggregation,
      sections: blueprint.sections.map(section => ({ ...section, scaleAnchors })),
    };
  }
  const summedScale = buildScale('sum', [200, 480, 800]);

  it('interpolates each section in steps of 10 and sums them', () => {
    expect(getResult({ answers: buildCorrectAnswers([5, 7]) }, summedScale)).toMatchObject({
      sections: [
        { scaledScore: { score: 480, lowerBound: 370, upperBound: 600 } },
        { scaledScore: { score: 610, lowerBound: 480, upperBound: 700 } },
      ],
      scaledScore: { score: 1090, lowerBound: 920, upperBound: 1240 },
    });
  });

  it('keeps the range of a perfect test on the scale', () => {
    expect(
      getResult({ answers: buildCorrectAnswers([10, 10]) }, summedScale).scaledScore?.upperBound,
    ).toBe(1600);
  });

  it('rounds the mean of sections 18 and 25 up to 22', () => {
    expect(
      getResult({ answers: buildCorrectAnswers([5, 7]) }, buildScale('mean', [1, 18, 36]))
        .scaledScore?.score,
    ).toBe(22);
  });

  it("has no total for one section's paper", () => {
    expect(getResult({ items: items.slice(0, 10) }, summedScale)).toMatchObject({
      scaledScore: null,
      sections: [{ scaledScore: { score: 200 } }],
    });
  });
});
