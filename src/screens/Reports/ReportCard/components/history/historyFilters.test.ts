import { buildHistoryQuery } from './historyFilters';

it.each([
  [{ period: 'today' }, { startTime: '2027-03-16T04:00:00.000Z' }],
  [{ period: 'week' }, { startTime: '2027-03-10T05:00:00.000Z' }],
  [
    { day: '2027-03-14' },
    { startTime: '2027-03-14T05:00:00.000Z', endTime: '2027-03-15T04:00:00.000Z' },
  ],
] as const)('bounds %j by local midnights across a clock change', (filters, expectedTimes) => {
  expect(buildHistoryQuery('pnle', filters, '2027-03-16')).toEqual({
    examId: 'pnle',
    ...expectedTimes,
  });
});
