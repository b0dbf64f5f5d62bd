import { Inject, Injectable } from '@nestjs/common';
import type { ExamProgress, SeenItem } from '../../../engine/src/index.ts';
import { createDictionary } from '../common/create-dictionary.ts';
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

interface SelectionRow extends Omit<SelectionState, 'seenItems'> {
  seenItems: [string, SeenItem][];
}

interface LookupState {
  /** The requested items that the user has seen or bookmarked. */
  knownItemIds: string[];
  practiceCount: number;
}

/** Answers that count toward the free cap, across exams, for user $1 on local date $2. */
const PRACTICE_COUNT_SQL = `
  select coalesce(sum((state ->> 'practiceCount')::integer), 0)::integer
  from study_days where user_id = $1 and local_date = $2`;

const FIND_SELECTION_STATE: Statement = {
  name: 'find_selection_state',
  text: `
    select
      exams.content_version as "contentVersion",
      exam_progress.summary,
      (
        select coalesce(json_agg(json_build_array(item_id, state)), '[]')
        from seen_items where user_id = $1 and exam_id = $3 and version > 0
      ) as "seenItems",
      array(
        select item ->> 'id' from sessions, jsonb_array_elements(items) as item
        where user_id = $1 and exam_id = $3 and kind in ('diagnostic', 'mock')
          and state in ('active', 'paused') and (ends_at is null or ends_at > $4)
      ) as "openTestItemIds",
      (${PRACTICE_COUNT_SQL}) as "practiceCount"
    from exam_progress join exams on exams.id = exam_progress.exam_id
    where exam_progress.user_id = $1 and exam_progress.exam_id = $3`,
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
      (${PRACTICE_COUNT_SQL}) as "practiceCount"`,
};

/** Reads, in one round trip, what decides which items a learner receives. */
@Injectable()
export class ItemAccessRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  async findSelectionState(
    userId: string,
    { examId, localDate, now }: { examId: string; localDate: string; now: Date },
  ): Promise<SelectionState | undefined> {
    const values = [userId, localDate, examId, now.toISOString()];
    const [row] = await runStatement<SelectionRow>(this.database, FIND_SELECTION_STATE, values);
    return row && { ...row, seenItems: createDictionary(row.seenItems) };
  }

  async getLookupState(userId: string, localDate: string, itemIds: string[]): Promise<LookupState> {
    const values = [userId, localDate, itemIds];
    return getSingleRow(await runStatement<LookupState>(this.database, GET_LOOKUP_STATE, values));
  }
}
