import type { Statement } from '../database/database.ts';

/** Appends events to the log and stores the progress that results, in one round trip. */
export const SAVE_EVENTS: Statement = {
  name: 'save_events',
  text: `
    with events as (
      select *,
        to_timestamp("occurredAt" / 1000.0) as occurred_at,
        to_timestamp("reportedAt" / 1000.0) as reported_at
      from json_to_recordset($4) as (
        kind text, id uuid, "occurredAt" bigint, "reportedAt" bigint, "localDate" date,
        "sessionId" uuid, "sessionKind" text, "itemId" uuid, "itemRevision" integer,
        "domainId" text, difficulty float8, "guessRate" float8, answer jsonb, "isCorrect" boolean,
        "msTaken" integer, confidence text, "isFirstAttempt" boolean, ability float8,
        "cardId" uuid, "cardSource" text, grade text
      )
    ), new_attempts as (
      insert into attempts (
        user_id, exam_id, id, occurred_at, answered_at, local_date, session_id, session_kind,
        item_id, item_revision, domain_id, difficulty, guess_rate, answer, is_correct,
        ms_taken, confidence, is_first_attempt, ability
      )
      select
        $1, $2, id, occurred_at, reported_at, "localDate", "sessionId", "sessionKind",
        "itemId", "itemRevision", "domainId", difficulty, "guessRate", answer, "isCorrect",
        "msTaken", confidence, "isFirstAttempt", ability
      from events where kind = 'attempt'
      on conflict do nothing
    ), new_grades as (
      insert into flashcard_grades (
        user_id, exam_id, id, occurred_at, graded_at, local_date, card_id, card_source, grade
      )
      select $1, $2, id, occurred_at, reported_at, "localDate", "cardId", "cardSource", grade
      from events where kind = 'flashcardGrade'
      on conflict do nothing
    ), saved_seen_items as (
      insert into seen_items (user_id, exam_id, version, item_id, state)
      select $1, $2, $3, key::uuid, value from json_each($5)
      on conflict (user_id, item_id) do update set state = excluded.state, version = $3
    ), saved_cards as (
      insert into review_cards (user_id, exam_id, version, card_id, state)
      select $1, $2, $3, key::uuid, value from json_each($6)
      on conflict (user_id, card_id) do update set state = excluded.state, version = $3
    ), saved_days as (
      insert into study_days (user_id, exam_id, version, local_date, state)
      select $1, $2, $3, key::date, value from json_each($7)
      on conflict (user_id, local_date, exam_id) do update set state = excluded.state, version = $3
    )
    update exam_progress set version = $3, summary = $8, last_event = $9
    where user_id = $1 and exam_id = $2`,
};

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
