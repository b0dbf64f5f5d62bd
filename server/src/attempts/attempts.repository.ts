import { Injectable } from '@nestjs/common';
import type { AnswerKey, SessionKind } from '../../../engine/src/index.ts';
import { getSingleRow, runStatement, type Statement } from '../database/database.ts';
import { buildPartialProgressSql, type PartialProgress } from '../progress/partial-progress.ts';
import type { UserLock } from '../users/user-lock.service.ts';
import type { AttemptUpload } from './attempts.schemas.ts';

interface AnsweredRevision extends Omit<AnswerKey, 'choices'> {
  itemId: string;
  revision: number;
  examId: string;
  domainId: string;
  choiceKeys: string[];
}

/** Everything that checking, grading and applying a batch of attempts needs. */
export interface AttemptContext {
  storedIds: string[];
  sessions: { id: string; examId: string; kind: SessionKind }[];
  revisions: AnsweredRevision[];
  exams: PartialProgress[];
}

const GET_ATTEMPT_CONTEXT: Statement = {
  name: 'get_attempt_context',
  text: `
    with own_sessions as (
      select id, exam_id as "examId", kind from sessions where id = any($6) and user_id = $1
    ), revisions as (
      select
        item_id as "itemId", item_revisions.revision, items.exam_id as "examId",
        domain_id as "domainId", type, jsonb_path_query_array(choices, '$[*].key') as "choiceKeys",
        correct_keys as "correctKeys", numeric_answer as "numericAnswer", tolerance
      from unnest($2::uuid[], $5::integer[]) as answered (item_id, revision)
      join item_revisions using (item_id, revision)
      join items on items.id = item_id
    )
    select
      array(select id from attempts where user_id = $1 and id = any($4)) as "storedIds",
      (select coalesce(json_agg(own_sessions), '[]') from own_sessions) as sessions,
      (select coalesce(json_agg(revisions), '[]') from revisions) as revisions,
      ${buildPartialProgressSql('select "examId" from own_sessions')} as exams`,
};

@Injectable()
export class AttemptsRepository {
  async getContext(
    { transaction, userId }: UserLock,
    uploads: AttemptUpload[],
  ): Promise<AttemptContext> {
    const rows = await runStatement<AttemptContext>(transaction, GET_ATTEMPT_CONTEXT, [
      userId,
      uploads.map(upload => upload.itemId),
      uploads.map(upload => upload.localDate),
      uploads.map(upload => upload.id),
      uploads.map(upload => upload.itemRevision),
      uploads.map(upload => upload.sessionId),
    ]);
    return getSingleRow(rows);
  }
}
