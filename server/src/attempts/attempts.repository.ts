import { Inject, Injectable } from '@nestjs/common';
import type { SessionKind } from '../../../engine/src/index.ts';
import { BatchedStatement, buildInputsSql } from '../database/batched-statement.ts';
import { DATABASE, type Database, type Executor, type Statement } from '../database/database.ts';
import {
  buildKeyLookupSql,
  buildProgressSnapshotSql,
  type ProgressSnapshot,
  SNAPSHOT_KEY_COLUMNS_SQL,
  type SnapshotKeys,
} from '../progress/progress-snapshot.ts';
import type { AttemptUpload } from './attempts.schemas.ts';

/** The learner's state that checking and applying a batch of attempts needs. */
export interface AttemptContext extends ProgressSnapshot {
  /** The uploaded ids that are stored already. */
  storedIds: string[];
  sessions: { id: string; examId: string; kind: SessionKind }[];
}

interface AttemptKeys extends SnapshotKeys {
  attemptIds: string[];
  sessionIds: string[];
}

const FIND_ATTEMPT_SQL = 'select id from attempts where user_id = "userId" and id = key';
const FIND_SESSION_SQL = 'select id, user_id, exam_id, kind from sessions where id = key';

const GET_ATTEMPT_CONTEXTS: Statement = {
  name: 'get_attempt_contexts',
  text: `
    select
      array(select id from ${buildKeyLookupSql('"attemptIds"', FIND_ATTEMPT_SQL)}) as "storedIds",
      sessions,
      ${buildProgressSnapshotSql('exam_ids')}
    from (
      ${buildInputsSql(`${SNAPSHOT_KEY_COLUMNS_SQL}, "attemptIds" uuid[], "sessionIds" uuid[]`)}
    ) as keys, lateral (
      select
        array_agg(exam_id) as exam_ids,
        coalesce(json_agg(json_build_object('id', id, 'examId', exam_id, 'kind', kind)), '[]')
          as sessions
      from ${buildKeyLookupSql('"sessionIds"', FIND_SESSION_SQL)}
      where user_id = "userId"
    ) as own_sessions
    order by ordinality`,
};

@Injectable()
export class AttemptsRepository {
  private readonly contextStatement: BatchedStatement<AttemptKeys, AttemptContext>;

  constructor(@Inject(DATABASE) database: Database) {
    this.contextStatement = new BatchedStatement(database, GET_ATTEMPT_CONTEXTS);
  }

  getContext(
    executor: Executor,
    userId: string,
    uploads: AttemptUpload[],
  ): Promise<AttemptContext> {
    return this.contextStatement.run(executor, {
      userId,
      cardIds: uploads.map(upload => upload.itemId),
      localDates: [...new Set(uploads.map(upload => upload.localDate))],
      attemptIds: uploads.map(upload => upload.id),
      sessionIds: [...new Set(uploads.map(upload => upload.sessionId))],
    });
  }
}
