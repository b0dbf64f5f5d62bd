import { Injectable } from '@nestjs/common';
import { and, count, eq } from 'drizzle-orm';
import type { Transaction } from '../../database/database.ts';
import { domains, exams } from '../../exams/exams.table.ts';
import { isCurrentRevision } from '../../items/items.repository.ts';
import { itemRevisions, items } from '../../items/items.table.ts';
import type { Blueprint, SaveBlueprintRequest } from './blueprints.schemas.ts';

type ExamRow = typeof exams.$inferSelect;
export type StoredBlueprint = ExamRow & Pick<Blueprint, 'domains'>;

@Injectable()
export class BlueprintsRepository {
  async findBlueprint(
    transaction: Transaction,
    examId: string,
  ): Promise<StoredBlueprint | undefined> {
    const [exam] = await transaction.select().from(exams).where(eq(exams.id, examId));
    if (!exam) return undefined;
    const examDomains = await transaction
      .select({
        id: domains.id,
        name: domains.name,
        blueprintWeight: domains.blueprintWeight,
        publishedItemCount: count(items.id),
      })
      .from(domains)
      .leftJoin(itemRevisions, eq(itemRevisions.domainId, domains.id))
      .leftJoin(items, and(isCurrentRevision, eq(items.status, 'published')))
      .where(eq(domains.examId, examId))
      .groupBy(domains.id)
      .orderBy(domains.sortOrder);
    return { ...exam, domains: examDomains };
  }

  async saveBlueprint(
    transaction: Transaction,
    examId: string,
    examChanges: Partial<ExamRow>,
    domainWeights: SaveBlueprintRequest['domains'],
  ): Promise<void> {
    await transaction.update(exams).set(examChanges).where(eq(exams.id, examId));
    for (const { id, blueprintWeight } of domainWeights) {
      await transaction.update(domains).set({ blueprintWeight }).where(eq(domains.id, id));
    }
  }
}
