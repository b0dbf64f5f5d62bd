import { Inject, Injectable } from '@nestjs/common';
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { DATABASE, type Database } from '../database/database.ts';
import type { Item } from './items.schemas.ts';
import { itemRevisions, items } from './items.table.ts';

export interface ItemReference {
  id: string;
  revision: number;
}

/** The columns that make up the API's `Item`, for a join of `items` and `itemRevisions`. */
export const itemColumns = {
  id: items.id,
  revision: itemRevisions.revision,
  examId: items.examId,
  domainId: itemRevisions.domainId,
  type: itemRevisions.type,
  topic: itemRevisions.topic,
  stem: itemRevisions.stem,
  passage: itemRevisions.passage,
  choices: itemRevisions.choices,
  correctKeys: itemRevisions.correctKeys,
  numericAnswer: itemRevisions.numericAnswer,
  tolerance: itemRevisions.tolerance,
  unit: itemRevisions.unit,
  rationale: itemRevisions.rationale,
  difficulty: sql<number>`coalesce(${items.calibratedDifficulty}, ${itemRevisions.difficulty})`,
};

export const isCurrentRevision = and(
  eq(itemRevisions.itemId, items.id),
  eq(itemRevisions.revision, items.revision),
);
const isPublished = and(isCurrentRevision, eq(items.status, 'published'));

function orderItems(unorderedItems: Item[], ids: string[]): Item[] {
  const itemById = new Map(unorderedItems.map(item => [item.id, item]));
  return ids.flatMap(id => itemById.get(id) ?? []);
}

@Injectable()
export class ItemsRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  listPublishedItems(examId: string): Promise<Item[]> {
    return this.selectItems(and(isPublished, eq(items.examId, examId)));
  }

  /** Returns the published items among `ids`, in the order of `ids`. */
  async findPublishedItems(ids: string[]): Promise<Item[]> {
    return orderItems(await this.selectItems(and(isPublished, inArray(items.id, ids))), ids);
  }

  /** Returns the given revisions in order, whatever the status of their items. */
  async findRevisions(references: ItemReference[]): Promise<Item[]> {
    const revisions = await this.selectItems(sql`
      (${itemRevisions.itemId}, ${itemRevisions.revision}) in (
        select * from json_to_recordset(${JSON.stringify(references)}) as (id uuid, revision integer)
      )`);
    return references.flatMap(
      ({ id, revision }) =>
        revisions.find(item => item.id === id && item.revision === revision) ?? [],
    );
  }

  async hasItem(id: string): Promise<boolean> {
    return (await this.database.$count(items, eq(items.id, id))) > 0;
  }

  private selectItems(condition: SQL | undefined): Promise<Item[]> {
    return this.database
      .select(itemColumns)
      .from(items)
      .innerJoin(itemRevisions, eq(itemRevisions.itemId, items.id))
      .where(condition)
      .orderBy(items.externalId);
  }
}
