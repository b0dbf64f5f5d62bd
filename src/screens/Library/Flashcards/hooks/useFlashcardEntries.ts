import { useMemo } from 'react';

import { getReviewCard, MS_PER_DAY } from '../../../../../engine/src/index.ts';
import { useAppSelector } from '../../../../hooks/useStore';
import type { Flashcard } from '../../../../services/api/types';
import { selectDomainsById } from '../../../../store/exams/selectors';
import { selectActiveFlashcards } from '../../../../store/flashcards/selectors';
import { selectReviewQueue, selectReviewQueueInput } from '../../../../store/progress/selectors';

export interface FlashcardEntry extends Flashcard {
  isDue: boolean;
  /** Null for a flashcard that was never graded. */
  daysUntilDue: number | null;
  /** The front, back and domain name, in lower case. */
  searchText: string;
}

/** The active exam's flashcards with their review state, most recently changed first. */
export function useFlashcardEntries(): FlashcardEntry[] {
  const flashcards = useAppSelector(selectActiveFlashcards);
  const domainsById = useAppSelector(selectDomainsById);
  const reviewQueue = useAppSelector(selectReviewQueue);
  const { progress, now } = useAppSelector(selectReviewQueueInput);

  return useMemo(() => {
    const dueIds = new Set(reviewQueue.map(({ id }) => id));
    return flashcards.map(flashcard => {
      const { id, front, back, domainId } = flashcard;
      const card = getReviewCard(progress, id);
      const domainName = domainId === null ? '' : domainsById[domainId]?.shortName;
      return {
        ...flashcard,
        isDue: dueIds.has(id),
        daysUntilDue: card && (card.dueAt - now) / MS_PER_DAY,
        searchText: [front, back, domainName].join('\n').toLowerCase(),
      };
    });
  }, [domainsById, flashcards, now, progress, reviewQueue]);
}
