import {
  buildAttempt,
  buildItem,
  buildProgress,
  getClock,
  getEventTime,
} from '../test/builders.ts';
import { buildSelectionInput } from '../test/selectionInput.ts';
import { selectUpcomingItems } from './index.ts';
import type { UpcomingItemsInput } from './upcomingItems.ts';

function selectIds(overrides: Partial<UpcomingItemsInput> = {}) {
  return selectUpcomingItems({
    ...buildSelectionInput(),
    count: 40,
    retainedIds: [],
    ...overrides,
  });
}

function countByDomain(itemIds: string[]) {
  return ['d0', 'd1', 'd2', 'd3', 'd4'].map(
    domainId => itemIds.filter(id => id.startsWith(domainId)).length,
  );
}

it('returns 40 distinct items', () => {
  expect(new Set(selectIds()).size).toBe(40);
});

it('covers every domain, with 70% from the weak ones', () => {
  expect(countByDomain(selectIds())).toEqual([10, 9, 9, 6, 6]);
});

it('keeps the retained items and adds only the missing count', () => {
  const retainedIds = selectIds().slice(3);

  expect(selectIds({ retainedIds }).filter(id => !retainedIds.includes(id))).toHaveLength(3);
});

it('refills a domain that has run out first', () => {
  const retainedIds = ['d0-0', 'd1-0', 'd2-0', 'd3-0'];

  expect(countByDomain(selectIds({ retainedIds, count: 5 }))).toEqual([1, 1, 1, 1, 1]);
});

it.each(['d0-0', 'retired'])('drops the retained id %s, which is no longer eligible', itemId => {
  expect(
    selectIds({ progress: buildProgress([buildAttempt()]), retainedIds: [itemId] }),
  ).not.toContain(itemId);
});

it('adds the items nearest the target probability', () => {
  const bank = [3, -0.7, -3, -0.4].map(difficulty =>
    buildItem({ id: String(difficulty), difficulty }),
  );

  expect(selectIds({ bank, progress: buildProgress(), count: 2 })).toEqual(['-0.7', '-0.4']);
});

it('tops up with items seen more than 7 days ago', () => {
  const bank = ['recent', 'old', 'unseen'].map(id => buildItem({ id }));
  const progress = buildProgress([
    buildAttempt({ itemId: 'old' }),
    buildAttempt({ itemId: 'recent', ...getEventTime(5) }),
  ]);

  expect(selectIds({ bank, progress, ...getClock(8) })).toEqual(['unseen', 'old']);
});

it('covers every domain when the phone retains a surplus of one', () => {
  const retainedIds = buildSelectionInput()
    .bank.map(({ id }) => id)
    .filter(id => id.startsWith('d4'));

  expect(countByDomain(selectIds({ retainedIds }))).toEqual([10, 9, 9, 6, 6]);
});

it('adds the two nearest items of a domain before it keeps retained ones', () => {
  const bank = [3, -0.7, -3, -0.4, 0].map(difficulty =>
    buildItem({ id: String(difficulty), difficulty }),
  );

  const itemIds = selectIds({
    bank,
    progress: buildProgress(),
    count: 3,
    retainedIds: ['3', '-3'],
  });

  expect(itemIds).toEqual(['-0.7', '-0.4', '-3']);
});
