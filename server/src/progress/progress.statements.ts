import { buildInputsSql } from '../database/batched-statement.ts';
import type { Statement } from '../database/database.ts';

function formatIsoTime(column: string): string {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function selectChangedEntries(table: string, keyColumn: string): string {
  return `(
    select coalesce(json_object_agg(${keyColumn}, state), '{}') from ${table}
    where user_id = "userId" and exam_id = exam_progress.exam_id and version > 0
      and version > case when exam_progress.reset_version > since then 0 else since end)`;
}

function selectChangedRows(table: string, value: string, condition = 'true'): string {
  return `(
    select coalesce(json_agg(${value}), '[]') from ${table}
    where user_id = "userId" and version > since and ${condition})`;
}

const EXAM_JSON = `json_build_object(
  'examId', exam_id, 'isComplete', reset_version > since, 'summary', summary,
  'seenItems', ${selectChangedEntries('seen_items', 'item_id')},
  'cards', ${selectChangedEntries('review_cards', 'card_id')},
  'days', ${selectChangedEntries('study_days', 'local_date')})`;

const FLASHCARD_JSON = `json_build_object(
  'id', id, 'examId', exam_id, 'domainId', domain_id, 'front', front, 'back', back,
  'createdAt', ${formatIsoTime('created_at')}, 'updatedAt', ${formatIsoTime('updated_at')})`;

const CUSTOM_SET_JSON = `json_build_object(
  'id', id, 'examId', exam_id, 'name', name, 'domainIds', domain_ids, 'count', count,
  'mode', mode, 'source', source,
  'createdAt', ${formatIsoTime('created_at')}, 'updatedAt', ${formatIsoTime('updated_at')})`;

const BOOKMARK_JSON = `json_build_object(
  'itemId', item_id, 'examId', (select exam_id from items where items.id = item_id),
  'updatedAt', ${formatIsoTime('updated_at')})`;

/** Everything of a user written after version `since`. One statement reads it all from one snapshot. */
export const GET_PROGRESS_CHANGES: Statement = {
  name: 'get_progress_changes',
  text: `
    select
      (select progress_version from users where id = "userId") as cursor,
      ${selectChangedRows('exam_progress', EXAM_JSON)} as exams,
      ${selectChangedRows('flashcards', FLASHCARD_JSON, 'not is_deleted')} as flashcards,
      ${selectChangedRows('flashcards', 'id', 'is_deleted')} as "deletedFlashcardIds",
      ${selectChangedRows('custom_sets', CUSTOM_SET_JSON, 'not is_deleted')} as "customSets",
      ${selectChangedRows('custom_sets', 'id', 'is_deleted')} as "deletedCustomSetIds",
      ${selectChangedRows('bookmarks', BOOKMARK_JSON, 'is_bookmarked')} as bookmarks,
      ${selectChangedRows('bookmarks', 'item_id', 'not is_bookmarked')} as "deletedBookmarkItemIds"
    from (${buildInputsSql('"userId" uuid, since integer')}) as keys
    order by ordinality`,
};
