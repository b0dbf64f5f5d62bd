import { Inject, Injectable } from '@nestjs/common';
import { type SQL, sql } from 'drizzle-orm';
import type { Answer } from '../../../../engine/src/index.ts';
import { isCurrentFirstAttempt } from '../../attempts/is-current-first-attempt.ts';
import { DATABASE, type Database } from '../../database/database.ts';
import { isCurrentRevision } from '../../items/items.repository.ts';
import { itemRevisions, items } from '../../items/items.table.ts';

/** The first attempts that gave one answer. `strongCount` counts the top third by ability. */
export interface ResponseGroup {
  answer: Answer;
  isCorrect: boolean;
  count: number;
  strongCount: number;
}

export interface ItemResponses {
  id: string;
  choiceKeys: string[];
  correctKeys: string[];
  numericAnswer: number | null;
  calibratedDifficulty: number | null;
  groups: ResponseGroup[];
}

const responseGroups = sql<ResponseGroup[]>`(
  with responses as (
    select answer, is_correct, ntile(3) over (order by ability desc, attempts.id) = 1 as is_strong
    from attempts
    where ${isCurrentFirstAttempt}
  ), response_groups as (
    select answer, is_correct as "isCorrect", count(*),
      count(*) filter (where is_strong) as "strongCount"
    from responses
    group by answer, is_correct
  )
  select coalesce(json_agg(response_groups), '[]') from response_groups
)`;

@Injectable()
export class StatisticsRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  /** `condition` may refer to `items` and to the current row of `itemRevisions`. */
  listResponses(condition: SQL | undefined): Promise<ItemResponses[]> {
    return this.database
      .select({
        id: items.id,
        choiceKeys: sql<string[]>`jsonb_path_query_array(${itemRevisions.choices}, '$[*].key')`,
        correctKeys: itemRevisions.correctKeys,
        numericAnswer: itemRevisions.numericAnswer,
        calibratedDifficulty: items.calibratedDifficulty,
        groups: responseGroups,
      })
      .from(items)
      .innerJoin(itemRevisions, isCurrentRevision)
      .where(condition);
  }
}
