import { buildActivityWeeks } from './buildActivityWeeks';

it('starts each week on Sunday and ends today', () => {
  const weeks = buildActivityWeeks([], '2027-01-12', 2);

  expect(weeks.map(days => [days[0]?.localDate, days.length])).toEqual([
    ['2027-01-03', 7],
    ['2027-01-10', 3],
  ]);
});

it.each([
  [0, 0, 0],
  [0, 1, 1],
  [10, 5, 2],
  [30, 0, 3],
])('gives %i answers and %i flashcards level %i', (attemptCount, flashcardCount, level) => {
  const localDate = '2027-01-10';

  const weeks = buildActivityWeeks([{ localDate, attemptCount, flashcardCount }], localDate, 1);

  expect(weeks).toEqual([[{ localDate, level }]]);
});
