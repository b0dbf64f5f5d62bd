import { isFlashcardEligible } from '../../../engine/src/index.ts';
import type { Item } from '../../services/api/types';
import type { FlashcardContent } from '../../store/flashcards/thunks';
import { formatCorrectAnswer } from '../../utils/formatAnswer';

function buildFront(item: Item): string {
  if (isFlashcardEligible({ ...item, passageId: item.passage?.id ?? null })) {
    return item.stem;
  }
  const choiceList = item.choices.map(({ text }) => `- ${text}`).join('\n');
  return [item.passage?.text, item.stem, choiceList].filter(Boolean).join('\n\n');
}

/** Drafts a flashcard from `item`. A stem that cannot stand alone keeps its passage and choices. */
export function buildFlashcardContent(item: Item): FlashcardContent {
  return {
    examId: item.examId,
    domainId: item.domainId,
    front: buildFront(item),
    back: `${formatCorrectAnswer(item)}\n\n${item.rationale}`,
  };
}
