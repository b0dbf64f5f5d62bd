import { Injectable } from '@nestjs/common';
import { and, eq, notInArray } from 'drizzle-orm';
import type { Transaction } from '../database/database.ts';
import { domains, exams } from '../exams/exams.table.ts';
import { items } from '../items/items.table.ts';

type StoredExam = typeof exams.$inferSelect & { domains: (typeof domains.$inferSelect)[] };

@Injectable()
export class ContentRepository {
  async findExam(transaction: Transaction, examId: string): Promise<StoredExam | undefined> {
    const [exam] = await transaction.select().from(exams).where(eq(exams.id, examId));
    if (!exam) return undefined;
    return {
      ...exam,
      domains: await transaction.select().from(domains).where(eq(domains.examId, examId)),
    };
  }

  async saveExam(
    transaction: Transaction,
    exam: typeof exams.$inferInsert,
    examDomains: (typeof domains.$inferInsert)[],
  ): Promise<void> {
    await transaction
      .insert(exams)
      .values(exam)
      .onConflictDoUpdate({ target: exams.id, set: exam });
    for (const domain of examDomains) {
      await transaction
        .insert(domains)
        .values(domain)
        .onConflictDoUpdate({ target: domains.id, set: domain });
    }
  }

  /** Retires the unedited items that the files no longer hold, and returns their count. */
  async retireAbsentItems(
    transaction: Transaction,
    examId: string,
    presentExternalIds: string[],
    updatedAt: string,
  ): Promise<number> {
    const { rowCount } = await transaction
      .update(items)
      .set({ status: 'retired', updatedAt })
      .where(
        and(
          eq(items.examId, examId),
          eq(items.origin, 'contentFile'),
          eq(items.status, 'published'),
          notInArray(items.externalId, presentExternalIds),
        ),
      );
    return rowCount ?? 0;
  }
}
