import { type SQL, sql } from 'drizzle-orm';

/** The fields that decide how a revision is answered. Attempts survive an edit of any other. */
function selectQuestionFields(revision: SQL): SQL {
  return sql`(
    ${revision}.stem, ${revision}.correct_keys, ${revision}.numeric_answer, ${revision}.tolerance,
    jsonb_path_query_array(${revision}.choices, '$[*].text')
  )`;
}

/**
 * Whether a row of `attempts` is a first attempt at the question as it reads now. The query must
 * also select from `items` and from its current row of `item_revisions`.
 */
export const isCurrentFirstAttempt = sql`
  attempts.item_id = items.id and is_first_attempt and item_revision = any(array(
    select answered.revision from item_revisions as answered
    where answered.item_id = items.id
      and ${selectQuestionFields(sql`answered`)}
        is not distinct from ${selectQuestionFields(sql`item_revisions`)}
  ))`;
