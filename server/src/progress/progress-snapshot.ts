import type { PartialProgressRow } from './partial-progress.ts';

/** The entries of a learner's progress that an upload touches. */
export interface SnapshotKeys {
  userId: string;
  /** Item or flashcard ids. */
  cardIds: string[];
  localDates: string[];
}

export const SNAPSHOT_KEY_COLUMNS_SQL = '"userId" uuid, "cardIds" uuid[], "localDates" date[]';

export interface ProgressSnapshot {
  /** The user's progress version. */
  version: number;
  exams: PartialProgressRow[];
}

/**
 * Returns a `from` item with the row of `rowSql` for each `key` of the array `keysSql`. `limit`
 * forces one lookup per key: with `= any`, the planner can scan the learner's whole history.
 */
export function buildKeyLookupSql(keysSql: string, rowSql: string): string {
  return `unnest(${keysSql}) as key, lateral (${rowSql} limit 1) as entry`;
}

function buildEntriesSql(table: string, keyColumn: string, keysSql: string): string {
  const rowSql = `
    select state from ${table}
    where user_id = "userId" and ${keyColumn} = key and exam_id = progress.exam_id`;
  return `(
    select coalesce(json_agg(json_build_array(key, state)), '[]')
    from ${buildKeyLookupSql(keysSql, rowSql)})`;
}

/**
 * Returns the select list of a `ProgressSnapshot` for the exams in the array `examIdsSql`, so that an
 * upload reads it together with its other inputs. The query must select from `SnapshotKeys`.
 */
export function buildProgressSnapshotSql(examIdsSql: string): string {
  return `
    (select progress_version from users where id = "userId") as version,
    (
      select coalesce(json_agg(json_build_object(
        'examId', progress.exam_id,
        'summary', progress.summary,
        'lastEvent', progress.last_event,
        'seenItems', ${buildEntriesSql('seen_items', 'item_id', '"cardIds"')},
        'cards', ${buildEntriesSql('review_cards', 'card_id', '"cardIds"')},
        'days', ${buildEntriesSql('study_days', 'local_date', '"localDates"')}
      )), '[]')
      from exam_progress as progress
      where progress.user_id = "userId" and progress.exam_id = any(${examIdsSql})
    ) as exams`;
}
