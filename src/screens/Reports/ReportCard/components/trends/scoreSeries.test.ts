import { buildScoreSeries, listScoreTicks } from './scoreSeries';

const SCORES = [
  {
    localDate: '2027-01-03',
    estimatedScore: null,
    forecastScore: null,
    masteryByDomainId: { a: 0.4 },
  },
  {
    localDate: '2027-01-09',
    estimatedScore: 0.7,
    forecastScore: 0.6,
    masteryByDomainId: { a: 0.5 },
  },
];

it('plots the overall forecast only on days that have one', () => {
  expect(buildScoreSeries(SCORES, null, '2027-01-10')).toEqual([{ x: -1, y: 0.6 }]);
});

it("plots a domain's mastery by days from today", () => {
  expect(buildScoreSeries(SCORES, 'a', '2027-01-10')).toEqual([
    { x: -7, y: 0.4 },
    { x: -1, y: 0.5 },
  ]);
});

it.each([
  [
    [0.52, 0.75],
    [0.5, 0.65, 0.8],
  ],
  [
    [0, 1],
    [0, 0.5, 1],
  ],
])('encloses %j in the ticks %j', (scores, expectedTicks) => {
  expect(listScoreTicks(scores)).toEqual(expectedTicks);
});
