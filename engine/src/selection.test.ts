import {
  buildAttempt,
  buildBank,
  buildBlueprint,
  buildItem,
  buildList,
  buildProgress,
  getClock,
  getEventTime,
} from '../test/builders.ts';
import { buildSelectionInput } from '../test/selectionInput.ts';
import { getElement } from './collections.ts';
import { selectNextItem } from './index.ts';

describe('choosing a domain', () => {
  function measureDomainShares(weights: number[]) {
    const blueprint = buildBlueprint(weights);
    const input = buildSelectionInput({ blueprint, bank: buildBank(blueprint, 1) });
    const itemIds = buildList(4_000, () => selectNextItem(input)?.itemId);
    return input.bank.map(item => itemIds.filter(id => id === item.id).length / itemIds.length);
  }

  it.each([
    {
      title: 'draws 70% from the three weakest domains, by weight',
      weights: [0.01, 0.02, 0.04, 0.31, 0.62],
      expectedShares: [0.1, 0.2, 0.4, 0.1, 0.2],
    },
    {
      title: 'has two weak domains on a three-domain exam',
      weights: [0.1, 0.1, 0.8],
      expectedShares: [0.35, 0.35, 0.3],
    },
  ])('$title', ({ weights, expectedShares }) => {
    const errors = measureDomainShares(weights).map((share, index) =>
      Math.abs(share - getElement(expectedShares, index)),
    );

    expect(Math.max(...errors)).toBeLessThan(0.02);
  });

  it('draws from the focus domain', () => {
    expect(selectNextItem(buildSelectionInput({ focusDomainId: 'd4' }))).toEqual({
      itemId: expect.stringMatching(/^d4-/),
      reason: 'focusDomain',
    });
  });

  it.each([
    { domainId: 'd4', draw: 0, reason: 'interleaved' },
    { domainId: 'd0', draw: 0.99, reason: 'weakDomain' },
  ])(
    'falls back to $domainId when the drawn group has no candidate',
    ({ domainId, draw, reason }) => {
      const candidates = [buildItem({ id: 'cached', domainId })];

      expect(selectNextItem(buildSelectionInput({ candidates, random: () => draw }))).toEqual({
        itemId: 'cached',
        reason,
      });
    },
  );

  it('does not call a domain weak before any answer in it', () => {
    expect(selectNextItem(buildSelectionInput({ progress: buildProgress() }))?.reason).toBe(
      'unpracticedDomain',
    );
  });
});

describe('choosing an item', () => {
  const bank = [
    buildItem({ id: 'easy', difficulty: -0.9 }),
    buildItem({ id: 'medium', difficulty: -0.4 }),
    buildItem({ id: 'hard', difficulty: 0.1 }),
  ];

  it.each([
    { results: [false], expectedId: 'easy' },
    { results: [true], expectedId: 'medium' },
    { results: [true, true, true, true], expectedId: 'hard' },
  ])(
    'selects the probability nearest 0.65: $expectedId after $results',
    ({ results, expectedId }) => {
      const progress = buildProgress(results.map(isCorrect => buildAttempt({ isCorrect })));

      expect(selectNextItem(buildSelectionInput({ bank, progress }))?.itemId).toBe(expectedId);
    },
  );

  it.each([
    {
      title: 'selects a due review first',
      isCorrect: false,
      day: 9,
      expectedSelection: { itemId: 'hard', reason: 'dueReview' },
    },
    {
      title: 'repeats the least recent item after 7 days',
      isCorrect: true,
      day: 9,
      expectedSelection: { itemId: 'medium', reason: 'leastRecentlySeen' },
    },
    { title: 'repeats nothing within 7 days', isCorrect: true, day: 6.9, expectedSelection: null },
  ])('$title when every item is seen', ({ isCorrect, day, expectedSelection }) => {
    const progress = buildProgress([
      buildAttempt({ itemId: 'medium' }),
      buildAttempt({ itemId: 'easy', ...getEventTime(1) }),
      buildAttempt({ itemId: 'hard', isCorrect, ...getEventTime(5) }),
    ]);

    expect(selectNextItem(buildSelectionInput({ bank, progress, ...getClock(day) }))).toEqual(
      expectedSelection,
    );
  });
});
