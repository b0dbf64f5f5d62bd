import { Inject, Injectable } from '@nestjs/common';
import type { ExamProgress, SeenItem } from '../../../engine/src/index.ts';
import { createDictionary } from '../common/create-dictionary.ts';
import { BatchedStatement, buildInputsSql } from '../database/batched-statement.ts';
import {
  DATABASE,
  type Database,
  getSingleRow,
  runStatement,
  type Statement,
} from '../database/database.ts';

interface SelectionState extends Pick<ExamProgress, 'summary' | 'seenItems'> {
  contentVersion: number;
  /** The items of a diagnostic or mock that is still running. */
  openTestItemIds: string[];
  practiceCount: number;
}

interface SelectionRow extends Omit<SelectionState, 'summary' | 'seenItems'> {
  summary: SelectionState['summary'] | null;
  seenItems: [string, SeenItem][];
}

interface LookupState {
  /** The requested items that the user has seen or bookmarked. */
  knownItemIds: string[];
  practiceCount: number;
}

interface SelectionKeys {
  userId: string;
  examId: string;
  localDate: string;
  /** An ISO 8601 time. */
  now: string;
}

/** Returns a query for the answers that count toward the free cap, across exams. */
function buildPracticeCountSql(userIdSql: string, localDateSql: string): string {
  return `
    select coalesce(sum((state ->> 'practiceCount')::integer), 0)::integer
    from study_days where user_id = ${userIdSql} and local_date = ${localDateSql}`;
}

/** `summary` is null for a user who has never enrolled in the exam. */
const GET_SELECTION_STATES: Statement = {
  name: 'get_selection_states',
  text: `
    select
      (select content_version from exams where id = "examId") as "contentVersion",
      (select summary from exam_progress where user_id = "userId" and exam_id = "examId"),
      (
        select coalesce(json_agg(json_build_array(item_id, state)), '[]')
        from seen_items where user_id = "userId" and exam_id = "examId" and version > 0
      ) as "seenItems",
      array(
        select item ->> 'id' from sessions, jsonb_array_elements(items) as item
        where user_id = "userId" and exam_id = "examId" and kind in ('diagnostic', 'mock')
          and state in ('active', 'paused') and (ends_at is null or ends_at > now)
      ) as "openTestItemIds",
      (${buildPracticeCountSql('"userId"', '"localDate"')}) as "practiceCount"
    from (
      ${buildInputsSql('"userId" uuid, "examId" text, "localDate" date, now timestamptz')}
    ) as keys
    order by ordinality`,
};

const GET_LOOKUP_STATE: Statement = {
  name: 'get_lookup_state',
  text: `
    select
      array(
        select item_id from seen_items where user_id = $1 and item_id = any($3)
        union
        select item_id from bookmarks where user_id = $1 and item_id = any($3) and is_bookmarked
      ) as "knownItemIds",
      (${buildPracticeCountSql('$1', '$2')}) as "practiceCount"`,
};

/** Reads, in one round trip, what decides which items a learner receives. */
@Injectable()
export class ItemAccessRepository {
  private readonly selectionStatement: BatchedStatement<SelectionKeys, SelectionRow>;

  constructor(@Inject(DATABASE) private readonly database: Database) {
    this.selectionStatement = new BatchedStatement(database, GET_SELECTION_STATES);
  }

  async findSelectionState(keys: SelectionKeys): Promise<SelectionState | undefined> {
    const row = await this.selectionStatement.run(this.database, keys);
    if (!row.summary) return undefined;
    return { ...row, summary: row.summary, seenItems: createDictionary(row.seenItems) };
  }

  async getLookupState(userId: string, localDate: string, itemIds: string[]): Promise<LookupState> {
    const values = [userId, localDate, itemIds];
    return getSingleRow(await runStatement<LookupState>(this.database, GET_LOOKUP_STATE, values));
  }
}
