import { listUnseenItems, type SeenItems } from './itemRanking.ts';
import type { ItemSummary } from './types.ts';

export type CustomSetMode = 'questions' | 'flashcards';
export type CustomSetSource = 'all' | 'unseen' | 'missed' | 'bookmarked';

export interface CustomSetMatchInput {
  bank: readonly ItemSummary[];
  seenItems: SeenItems;
  bookmarkedItemIds: readonly string[];
  domainIds: readonly string[];
  source: CustomSetSource;
  mode: CustomSetMode;
}

function filterBySource({
  bank,
  seenItems,
  bookmarkedItemIds,
  source,
}: CustomSetMatchInput): readonly ItemSummary[] {
  switch (source) {
    case 'all':
      return bank;
    case 'unseen':
      return listUnseenItems(bank, seenItems);
    case 'missed':
      return bank.filter(item => seenItems[item.id]?.isMissed);
    case 'bookmarked': {
      const itemIds = new Set(bookmarkedItemIds);
      return bank.filter(item => itemIds.has(item.id));
    }
  }
}

/** Returns every item that a custom set can draw from, in bank order. */
export function matchCustomSetItems(input: CustomSetMatchInput): ItemSummary[] {
  return filterBySource(input)
    .filter(item => input.domainIds.includes(item.domainId))
    .filter(item => input.mode === 'questions' || item.isFlashcardEligible);
}
