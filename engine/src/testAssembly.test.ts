import {
  buildAttempt,
  buildBank,
  buildBlueprint,
  buildItemAttempts,
  buildProgress,
  getEventTime,
} from '../test/builders.ts';
import { assembleTest, createSeededRandom, planTest } from './index.ts';
import type { TestPlanInput } from './testPlan.ts';

const blueprint = buildBlueprint([0.6, 0.4], { mockItemCount: 20, mockMinutes: 40 });

function buildInput(overrides: Partial<TestPlanInput> = {}) {
  const input: TestPlanInput = {
    blueprint,
    bank: buildBank(blueprint, 120),
    seenItems: {},
    kind: 'mock',
    ...overrides,
  };
  return { ...input, random: createSeededRandom('assembly') };
}

function removeAdjacentDuplicates<T>(values: T[]) {
  return values.filter((value, index) => value !== values[index - 1]);
}

describe('planTest', () => {
  it('splits the items and minutes of a mock by the blueprint', () => {
    expect(planTest(buildInput())).toMatchObject({
      isShortened: false,
      domains: [
        { itemCount: 12, minutes: 24 },
        { itemCount: 8, minutes: 16 },
      ],
    });
  });

  it('gives a diagnostic 60 items with 5 in the smallest domain', () => {
    const plan = planTest(
      buildInput({ kind: 'diagnostic', blueprint: buildBlueprint([0.98, 0.02]) }),
    );

    expect(plan.domains).toMatchObject([{ itemCount: 55 }, { itemCount: 5 }]);
  });

  it("uses a section's own length, time and domains", () => {
    expect(planTest(buildInput({ sectionCode: 's1' }))).toMatchObject({
      itemCount: 100,
      minutes: 120,
      domains: [{ domainId: 'd1' }],
    });
  });

  it('shortens a mock in proportion and at the real pace', () => {
    expect(planTest(buildInput({ bank: buildBank(blueprint, 6) }))).toMatchObject({
      isShortened: true,
      minutes: 20,
      domains: [{ itemCount: 6 }, { itemCount: 4 }],
    });
  });

  it('omits the share of a domain without items', () => {
    expect(planTest(buildInput({ bank: buildBank(buildBlueprint([1]), 50) }))).toMatchObject({
      isShortened: true,
      itemCount: 12,
    });
  });

  it('plans no item from an empty bank', () => {
    expect(planTest(buildInput({ bank: [] }))).toMatchObject({ itemCount: 0, minutes: 0 });
  });

  it('rejects an unknown section', () => {
    expect(() => planTest(buildInput({ sectionCode: 'unknown' }))).toThrow('received unknown');
  });
});

describe('assembleTest', () => {
  it('uses no seen item while unseen items remain', () => {
    const { seenItems } = buildProgress(buildItemAttempts(buildBank(blueprint, 108)));

    const { itemIds } = assembleTest(buildInput({ seenItems }));

    expect(itemIds.filter(id => !seenItems[id])).toHaveLength(20);
  });

  it('repeats the least recently seen item when it must', () => {
    const bank = buildBank(blueprint, 13);
    const { seenItems } = buildProgress([
      buildAttempt({ itemId: 'd0-1' }),
      buildAttempt({ itemId: 'd0-0', ...getEventTime(1) }),
    ]);

    expect(assembleTest(buildInput({ bank, seenItems }))).toMatchObject({
      repeatedCount: 1,
      itemIds: expect.arrayContaining(['d0-1']),
    });
  });

  it('keeps the sections in order', () => {
    const { itemIds } = assembleTest(buildInput({ bank: buildBank(blueprint, 30).reverse() }));

    expect(removeAdjacentDuplicates(itemIds.map(id => id.slice(0, 2)))).toEqual(['d0', 'd1']);
  });

  it('fills 20 items with two whole passages that span both domains', () => {
    const readingBlueprint = buildBlueprint([0.5, 0.5], { mockItemCount: 20, sections: [] });
    const bank = buildBank(readingBlueprint, 30).map((item, index) => ({
      ...item,
      passageId: `passage-${index % 6}`,
    }));

    const { itemIds } = assembleTest(buildInput({ blueprint: readingBlueprint, bank }));

    const passageIds = itemIds.map(id => bank.find(item => item.id === id)?.passageId);
    expect(removeAdjacentDuplicates(passageIds)).toHaveLength(2);
  });
});
