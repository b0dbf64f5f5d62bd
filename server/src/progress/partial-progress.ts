import type {
  ExamProgress,
  SeenItem,
  StoredReviewCard,
  StudyDay,
} from '../../../engine/src/index.ts';
import { createDictionary } from '../common/create-dictionary.ts';
import type { EventPosition } from './study-events.ts';

/** An exam's summary with only those entries of `seenItems`, `cards` and `days` that a batch touches. */
export interface PartialProgress extends ExamProgress {
  examId: string;
  lastEvent: EventPosition | null;
}

export interface PartialProgressRow extends Omit<PartialProgress, 'seenItems' | 'cards' | 'days'> {
  seenItems: [string, SeenItem][];
  cards: [string, StoredReviewCard][];
  days: [string, StudyDay][];
}

export function toPartialProgress({
  examId,
  summary,
  lastEvent,
  seenItems,
  cards,
  days,
}: PartialProgressRow): PartialProgress {
  return {
    examId,
    summary,
    lastEvent,
    seenItems: createDictionary(seenItems),
    cards: createDictionary(cards),
    days: createDictionary(days),
  };
}
