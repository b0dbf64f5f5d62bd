import { Injectable } from '@nestjs/common';
import type { AnswerKey } from '../../../engine/src/index.ts';
import { type Executor, runStatement, type Statement } from '../database/database.ts';

/** About 10 MB. */
const MAX_CACHED_KEY_COUNT = 20_000;

interface RevisionReference {
  itemId: string;
  itemRevision: number;
}

export interface RevisionAnswerKey extends AnswerKey, RevisionReference {
  examId: string;
  domainId: string;
}

const LIST_ANSWER_KEYS: Statement = {
  name: 'list_answer_keys',
  text: `
    select
      item_id as "itemId", item_revisions.revision as "itemRevision", items.exam_id as "examId",
      domain_id as "domainId", type, correct_keys as "correctKeys",
      numeric_answer as "numericAnswer", tolerance,
      (
        select coalesce(json_agg(choice), '[]') from jsonb_to_recordset(choices) as choice (key text)
      ) as choices
    from unnest($1::uuid[], $2::integer[]) as answered (item_id, revision)
    join item_revisions using (item_id, revision)
    join items on items.id = item_id`,
};

function getCacheKey({ itemId, itemRevision }: RevisionReference): string {
  return `${itemId}:${itemRevision}`;
}

/** Revisions are immutable, so a cached answer key is never stale. */
@Injectable()
export class AnswerKeysRepository {
  private cache = new Map<string, RevisionAnswerKey>();

  /** Returns an entry for each of `references`, which is undefined for an unknown revision. */
  async findAnswerKeys(
    executor: Executor,
    references: RevisionReference[],
  ): Promise<(RevisionAnswerKey | undefined)[]> {
    // Replaced instead of cleared, because a concurrent call may still read the full map.
    if (this.cache.size > MAX_CACHED_KEY_COUNT) this.cache = new Map();
    const { cache } = this;

    const cachedKeys = references.map(reference => cache.get(getCacheKey(reference)));
    const uncached = references.filter((_, index) => !cachedKeys[index]);
    if (uncached.length === 0) return cachedKeys;

    const answerKeys = await runStatement<RevisionAnswerKey>(executor, LIST_ANSWER_KEYS, [
      uncached.map(reference => reference.itemId),
      uncached.map(reference => reference.itemRevision),
    ]);
    for (const answerKey of answerKeys) cache.set(getCacheKey(answerKey), answerKey);
    return references.map(reference => cache.get(getCacheKey(reference)));
  }
}
