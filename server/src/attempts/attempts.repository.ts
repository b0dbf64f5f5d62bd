import { Injectable } from '@nestjs/common';
import type { SessionKind } from '../../../engine/src/index.ts';
import { getSingleRow, runStatement, type Statement } from '../database/database.ts';
import { buildPartialProgressSql, type PartialProgressRow } from '../progress/partial-progress.ts';
import type { StateQuery, UserLock } from '../users/user-lock.service.ts';
import type { AttemptUpload } from './attempts.schemas.ts';

/** The learner's state that checking and applying a batch of attempts needs. */
export interface AttemptContext {
  attemptIds: string[];
  sessions: { id: string; examId: string; kind: SessionKind }[];
  exams: PartialProgressRow[];
}

// `limit` forces a lookup by id instead of a scan of the learner's sessions or attempts.
const GET_ATTEMPT_CONTEXT: Statement = {
  name: 'get_attempt_context',
  text: `
    with own_sessions as (
      select id, exam_id as "examId", kind
      from unnest($5::uuid[]) as key, lateral (select * from sessions where id = key limit 1) as session
      where user_id = $1
    )
    select
      array(
        select id from unnest($4::uuid[]) as key,
          lateral (select id from attempts where user_id = $1 and id = key limit 1) as attempt
      ) as "attemptIds",
      (select coalesce(json_agg(own_sessions), '[]') from own_sessions) as sessions,
      ${buildPartialProgressSql('select "examId" from own_sessions')} as exams`,
};

@Injectable()
export class AttemptsRepository {
  buildContextQuery(userId: string, uploads: AttemptUpload[]): StateQuery {
    return {
      statement: GET_ATTEMPT_CONTEXT,
      values: [
        userId,
        uploads.map(upload => upload.itemId),
        [...new Set(uploads.map(upload => upload.localDate))],
        uploads.map(upload => upload.id),
        [...new Set(uploads.map(upload => upload.sessionId))],
      ],
    };
  }

  async getContext(
    { transaction, userId }: UserLock,
    uploads: AttemptUpload[],
  ): Promise<AttemptContext> {
    const { statement, values } = this.buildContextQuery(userId, uploads);
    return getSingleRow(await runStatement<AttemptContext>(transaction, statement, values));
  }
}
