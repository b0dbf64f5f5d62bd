import { type Answer, gradeAnswer } from '../../../../engine/src/index.ts';
import type { Item, Session } from '../../../services/api/types';

export type ItemFilter = 'all' | 'wrong' | 'flagged' | 'unanswered';

interface ReviewedItem {
  id: string;
  /** One-based. */
  position: number;
  item: Item;
  answer: Answer | null;
  isCorrect: boolean;
  isFlagged: boolean;
}

/** An unanswered item is also listed as wrong. */
export function groupReviewedItems(
  session: Session,
  items: Item[],
): Record<ItemFilter, ReviewedItem[]> {
  const answersByItemId = new Map(session.answers.map(({ itemId, answer }) => [itemId, answer]));
  const all = items.map((item, index) => {
    const answer = answersByItemId.get(item.id) ?? null;
    return {
      id: item.id,
      position: index + 1,
      item,
      answer,
      isCorrect: answer !== null && gradeAnswer(item, answer),
      isFlagged: session.flagged.includes(item.id),
    };
  });
  return {
    all,
    wrong: all.filter(({ isCorrect }) => !isCorrect),
    flagged: all.filter(({ isFlagged }) => isFlagged),
    unanswered: all.filter(({ answer }) => answer === null),
  };
}
