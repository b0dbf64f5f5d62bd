import { v4 as createUuid } from 'uuid';

import type { Flashcard } from '../../services/api/types';
import { getNextUpdateTime } from '../../utils/getNextUpdateTime';
import { updateClock } from '../clock/thunks';
import { mutationEnqueued } from '../outbox/slice';
import { advancePractice } from '../practice/stepThunks';
import type { AppThunk } from '../types';
import { flashcardDeleted, flashcardSaved } from './slice';

export type FlashcardContent = Omit<Flashcard, 'id' | 'createdAt' | 'updatedAt'>;

/** Creates a flashcard, or edits the one with `id`. */
export function saveFlashcard(
  content: FlashcardContent,
  id: string = createUuid(),
): AppThunk<Flashcard> {
  return (dispatch, getState) => {
    const previousVersion = getState().flashcards[id];
    const updatedAt = getNextUpdateTime(dispatch(updateClock()).now, previousVersion);
    const flashcard = {
      ...content,
      id,
      createdAt: previousVersion?.createdAt ?? updatedAt,
      updatedAt,
    };
    dispatch(flashcardSaved(flashcard));
    dispatch(mutationEnqueued({ kind: 'saveFlashcard', flashcard }));
    return flashcard;
  };
}

export function deleteFlashcard(flashcardId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(flashcardDeleted(flashcardId));
    dispatch(mutationEnqueued({ kind: 'deleteFlashcard', flashcardId }));
    const step = getState().practice.run?.step;
    if (step?.type === 'flashcard' && step.cardId === flashcardId) {
      dispatch(advancePractice());
    }
  };
}
