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

/**
 * Returns a subquery that yields `PartialProgressRow[]` for the exams that `examIdsSql` selects, so that
 * an upload reads it with its other inputs in one round trip. The enclosing statement must bind the
 * user id as $1, the item or flashcard ids as $2 and the local dates as $3.
 */
export function buildPartialProgressSql(examIdsSql: string): string {
  // `limit` forces one lookup per key. With `= any`, the planner can scan the learner's whole history.
  const selectEntries = (table: string, keyColumn: string, keys: string): string => `(
    select coalesce(json_agg(json_build_array(key, state)), '[]')
    from unnest(${keys}) as key, lateral (
      select state from ${table}
      where user_id = $1 and ${keyColumn} = key and exam_id = progress.exam_id limit 1
    ) as entry)`;

  return `(
    select coalesce(json_agg(json_build_object(
      'examId', progress.exam_id,
      'summary', progress.summary,
      'lastEvent', progress.last_event,
      'seenItems', ${selectEntries('seen_items', 'item_id', '$2::uuid[]')},
      'cards', ${selectEntries('review_cards', 'card_id', '$2::uuid[]')},
      'days', ${selectEntries('study_days', 'local_date', '$3::date[]')}
    )), '[]')
    from exam_progress as progress
    where progress.user_id = $1 and progress.exam_id in (${examIdsSql}))`;
}
