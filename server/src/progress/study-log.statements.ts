import { buildInputsSql } from '../database/batched-statement.ts';
import type { Statement } from '../database/database.ts';

const UPDATE_ENTRY_SQL = 'do update set state = excluded.state, version = excluded.version';

const WRITE_COLUMNS_SQL = `
  "userId" uuid, "examId" text, "expectedVersion" integer, version integer,
  events json, "seenItems" json, cards json, days json, summary json, "lastEvent" json`;

/**
 * Returns a batched statement that appends each write's events to the log and stores the progress
 * that results. It locks the user's row first. It skips a write, and yields `isSaved` false, if the
 * version is not the expected one or another transaction holds the lock: waiting could deadlock.
 */
function createSaveStatement(name: string, insertEventsSql: string): Statement {
  const text = `
    with writes as (${buildInputsSql(WRITE_COLUMNS_SQL)}), accepted as (
      update users set progress_version = version
      from writes, lateral (
        select id from users
        where id = "userId" and progress_version = "expectedVersion" and deleted_at is null
        for no key update skip locked
      ) as locked_user
      where users.id = locked_user.id
      returning writes.*
    ), new_events as (
      ${insertEventsSql}
    ), saved_seen_items as (
      insert into seen_items (user_id, exam_id, version, item_id, state)
      select "userId", "examId", version, key::uuid, value from accepted, json_each("seenItems")
      on conflict (user_id, item_id) ${UPDATE_ENTRY_SQL}
    ), saved_cards as (
      insert into review_cards (user_id, exam_id, version, card_id, state)
      select "userId", "examId", version, key::uuid, value from accepted, json_each(cards)
      on conflict (user_id, card_id) ${UPDATE_ENTRY_SQL}
    ), saved_days as (
      insert into study_days (user_id, exam_id, version, local_date, state)
      select "userId", "examId", version, key::date, value from accepted, json_each(days)
      on conflict (user_id, local_date, exam_id) ${UPDATE_ENTRY_SQL}
    ), saved_summaries as (
      update exam_progress
      set version = accepted.version, summary = accepted.summary, last_event = "lastEvent"
      from accepted where user_id = "userId" and exam_id = "examId"
    )
    select ordinality = any(array(select ordinality from accepted)) as "isSaved"
    from writes order by ordinality`;
  return { name, text };
}

export const SAVE_ATTEMPTS = createSaveStatement(
  'save_attempts',
  `insert into attempts (
    user_id, exam_id, id, occurred_at, answered_at, local_date, session_id, session_kind,
    item_id, item_revision, domain_id, difficulty, guess_rate, answer, is_correct,
    ms_taken, confidence, is_first_attempt, ability
  )
  select
    "userId", "examId", id, to_timestamp("occurredAt" / 1000), to_timestamp("reportedAt" / 1000),
    "localDate", "sessionId", "sessionKind", "itemId", "itemRevision", "domainId", difficulty,
    "guessRate", answer, "isCorrect", "msTaken", confidence, "isFirstAttempt", ability
  from accepted, json_to_recordset(events) as attempt (
    id uuid, "occurredAt" float8, "reportedAt" float8, "localDate" date, "sessionId" uuid,
    "sessionKind" text, "itemId" uuid, "itemRevision" integer, "domainId" text, difficulty float8,
    "guessRate" float8, answer jsonb, "isCorrect" boolean, "msTaken" integer, confidence text,
    "isFirstAttempt" boolean, ability float8
  )`,
);

export const SAVE_GRADES = createSaveStatement(
  'save_grades',
  `insert into flashcard_grades (
    user_id, exam_id, id, occurred_at, graded_at, local_date, card_id, card_source, grade
  )
  select
    "userId", "examId", id, to_timestamp("occurredAt" / 1000), to_timestamp("reportedAt" / 1000),
    "localDate", "cardId", "cardSource", grade
  from accepted, json_to_recordset(events) as event (
    id uuid, "occurredAt" float8, "reportedAt" float8, "localDate" date, "cardId" uuid,
    "cardSource" text, grade text
  )
  on conflict do nothing`,
);

export const LIST_ATTEMPT_EVENTS: Statement = {
  name: 'list_attempt_events',
  text: `
    select
      'attempt' as kind, id, local_date::text as "localDate",
      (extract(epoch from occurred_at) * 1000)::float8 as "occurredAt",
      (extract(epoch from answered_at) * 1000)::float8 as "reportedAt",
      item_id as "itemId", domain_id as "domainId", difficulty, guess_rate as "guessRate",
      is_correct as "isCorrect", confidence, session_kind as "sessionKind"
    from attempts where user_id = $1 and exam_id = $2`,
};

export const LIST_GRADE_EVENTS: Statement = {
  name: 'list_grade_events',
  text: `
    select
      'flashcardGrade' as kind, id, local_date::text as "localDate",
      (extract(epoch from occurred_at) * 1000)::float8 as "occurredAt",
      (extract(epoch from graded_at) * 1000)::float8 as "reportedAt",
      card_id as "cardId", card_source as "cardSource", grade
    from flashcard_grades where user_id = $1 and exam_id = $2`,
};

/** Clears an exam's entries before a replay is saved, and corrects what attempts derived from them. */
export const RESET_PROGRESS: Statement = {
  name: 'reset_progress',
  text: `
    with deleted_seen_items as (delete from seen_items where user_id = $1 and exam_id = $2),
      deleted_cards as (delete from review_cards where user_id = $1 and exam_id = $2),
      deleted_days as (delete from study_days where user_id = $1 and exam_id = $2),
      corrected_attempts as (
        update attempts set is_first_attempt = result."isFirstAttempt", ability = result.ability
        from json_to_recordset($4) as result (id uuid, "isFirstAttempt" boolean, ability float8)
        where user_id = $1 and attempts.id = result.id
          and (is_first_attempt, attempts.ability) <> (result."isFirstAttempt", result.ability)
      )
    update exam_progress set reset_version = $3 where user_id = $1 and exam_id = $2`,
};
