import { Inject, Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { DATABASE, type Database, type Transaction } from '../database/database.ts';
import { items } from '../items/items.table.ts';
import { type Exam, examDomainSchema } from './exams.schemas.ts';
import { domains, exams } from './exams.table.ts';
import { resolveBases } from './resolve-bases.ts';

@Injectable()
export class ExamsRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  /** Lists every exam in catalogue order, or only the one with `examId`. */
  async listExams(examId?: string): Promise<Exam[]> {
    const publishedItemCount = this.database.$count(
      items,
      and(eq(items.examId, exams.id), eq(items.status, 'published')),
    );
    const examRows = await this.database
      .select({ exam: exams, publishedItemCount })
      .from(exams)
      .where(examId ? eq(exams.id, examId) : undefined)
      .orderBy(exams.sortOrder);
    const domainRows = await this.database.select().from(domains).orderBy(domains.sortOrder);

    return examRows.map(({ exam, publishedItemCount }) => {
      const examDomains = domainRows
        .filter(row => row.examId === exam.id)
        .map(row => examDomainSchema.parse(row));
      return {
        id: exam.id,
        ...exam.definition,
        ...resolveBases(exam, examDomains),
        passThreshold: exam.passThreshold,
        bandCuts: exam.bandCuts,
        contentVersion: exam.contentVersion,
        publishedItemCount,
        domains: examDomains,
      };
    });
  }

  listContentVersions(): Promise<Pick<Exam, 'id' | 'contentVersion'>[]> {
    const { id, contentVersion } = exams;
    return this.database.select({ id, contentVersion }).from(exams).orderBy(id);
  }

  async findContentVersion(examId: string): Promise<number | undefined> {
    const [row] = await this.database
      .select({ contentVersion: exams.contentVersion })
      .from(exams)
      .where(eq(exams.id, examId));
    return row?.contentVersion;
  }

  /** Serializes the writers of one exam's blueprint and items until `transaction` ends. */
  async lockExam(transaction: Transaction, examId: string): Promise<void> {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${`exam:${examId}`}))`);
  }

  /** Makes every replica and phone reload the exam. Call it after any change to its content. */
  async incrementContentVersion(transaction: Transaction, examId: string): Promise<void> {
    await transaction
      .update(exams)
      .set({ contentVersion: sql`${exams.contentVersion} + 1` })
      .where(eq(exams.id, examId));
  }
}
