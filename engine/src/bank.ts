import { groupByKey } from './collections.ts';
import type { Blueprint, BlueprintDomain, ItemSummary } from './types.ts';

export type DifficultyRating = 'easy' | 'medium' | 'hard';

/** Logits. */
export const AUTHORED_DIFFICULTY: Record<DifficultyRating, number> = {
  easy: -0.9,
  medium: -0.4,
  hard: 0.1,
};

export interface BankDomain extends BlueprintDomain {
  itemDifficulties: number[];
}

export function groupByDomainId<T extends { domainId: string }>(
  items: readonly T[],
): Map<string, T[]> {
  return groupByKey(items, item => item.domainId);
}

/** Returns the blueprint's domains with the difficulties of their published items. */
export function listBankDomains(blueprint: Blueprint, bank: readonly ItemSummary[]): BankDomain[] {
  const itemsByDomainId = groupByDomainId(bank);
  return blueprint.domains.map(({ id, blueprintWeight, sectionCode }) => ({
    id,
    blueprintWeight,
    sectionCode,
    itemDifficulties: (itemsByDomainId.get(id) ?? []).map(item => item.difficulty),
  }));
}

/** A domain without published items is scored as if it had one medium item. */
export function getScoringDifficulties(itemDifficulties: number[]): number[] {
  return itemDifficulties.length > 0 ? itemDifficulties : [AUTHORED_DIFFICULTY.medium];
}
