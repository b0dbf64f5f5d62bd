import { findMaximumIndex, getElement, groupByKey } from './collections.ts';
import { listItemsSeenBefore, listUnseenItems } from './itemRanking.ts';
import { shuffleList } from './random.ts';
import { planTest, type TestPlan, type TestPlanInput } from './testPlan.ts';
import type { Blueprint, ItemSummary, RandomSource } from './types.ts';

export interface AssembledTest extends TestPlan {
  itemIds: string[];
}

/** The number of items that each domain still needs, by domain id. */
type Quotas = Map<string, number>;

/** Returns one group per passage, and a group of its own for each item without a passage. */
function groupByPassage(items: readonly ItemSummary[]): ItemSummary[][] {
  return [...groupByKey(items, item => item.passageId ?? item).values()];
}

function hasPassage(group: ItemSummary[]): boolean {
  return getElement(group, 0).passageId !== null;
}

/** Returns the `items` that fit, in order, and subtracts them from `quotas`. */
function takeItems(items: ItemSummary[], quotas: Quotas): ItemSummary[] {
  const takenItems = [];
  for (const item of items) {
    const quota = quotas.get(item.domainId) ?? 0;
    if (quota === 0) {
      continue;
    }
    quotas.set(item.domainId, quota - 1);
    takenItems.push(item);
  }
  return takenItems;
}

/** Removes and returns the passage that fills the most quota, so that a test needs few passages. */
function removeBestPassage(passages: ItemSummary[][], quotas: Quotas): ItemSummary[] {
  const fittingCounts = passages.map(passage => takeItems(passage, new Map(quotas)).length);
  return passages.splice(findMaximumIndex(fittingCounts), 1).flat();
}

function takeUnseenItems(
  items: ItemSummary[],
  quotas: Quotas,
  random: RandomSource,
): ItemSummary[] {
  const groups = shuffleList(groupByPassage(items), random);
  let passages = groups.filter(hasPassage);
  const takenItems = [];
  // The shuffle sets when a passage is taken, which keeps the bank's mix of passage and other items.
  for (const group of groups) {
    if (!hasPassage(group)) {
      takenItems.push(...takeItems(group, quotas));
      continue;
    }
    takenItems.push(...takeItems(removeBestPassage(passages, quotas), quotas));
    passages = passages.filter(passage => passage.some(item => quotas.get(item.domainId)));
  }
  return takenItems;
}

/** Shuffles `items` within each section. The items of a passage stay adjacent and in order. */
function orderItems(
  items: ItemSummary[],
  blueprint: Blueprint,
  random: RandomSource,
): ItemSummary[] {
  const getSectionIndex = (item: ItemSummary): number => {
    const domain = blueprint.domains.find(candidate => candidate.id === item.domainId);
    return blueprint.sections.findIndex(section => section.code === domain?.sectionCode);
  };
  return [...groupByKey(items, getSectionIndex)]
    .sort(([firstIndex], [secondIndex]) => firstIndex - secondIndex)
    .flatMap(([, sectionItems]) => shuffleList(groupByPassage(sectionItems), random).flat());
}

/** Fills the plan with unseen items, then with the least recently seen. No item appears twice. */
export function assembleTest(input: TestPlanInput & { random: RandomSource }): AssembledTest {
  const { blueprint, seenItems, random } = input;
  const plan = planTest(input);
  const quotas: Quotas = new Map(plan.domains.map(domain => [domain.domainId, domain.itemCount]));
  const items = input.bank.filter(item => quotas.has(item.domainId));

  const unseenItems = takeUnseenItems(listUnseenItems(items, seenItems), quotas, random);
  const repeatCandidates = groupByPassage(listItemsSeenBefore(items, seenItems, Infinity)).flat();
  const selectedItems = new Set([...unseenItems, ...takeItems(repeatCandidates, quotas)]);

  const itemsInBankOrder = items.filter(item => selectedItems.has(item));
  return { ...plan, itemIds: orderItems(itemsInBankOrder, blueprint, random).map(item => item.id) };
}
