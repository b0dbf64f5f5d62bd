import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { UserLock } from '../users/user-lock.service.ts';
import { customSets } from './custom-sets.table.ts';

type CustomSetFields = Omit<typeof customSets.$inferInsert, 'userId' | 'version'>;

@Injectable()
export class CustomSetsRepository {
  async findCustomSet(
    { transaction }: UserLock,
    id: string,
  ): Promise<typeof customSets.$inferSelect | undefined> {
    const [customSet] = await transaction.select().from(customSets).where(eq(customSets.id, id));
    return customSet;
  }

  async saveCustomSet(
    { transaction, userId, version }: UserLock,
    fields: CustomSetFields,
  ): Promise<void> {
    const row = { ...fields, userId, version };
    await transaction
      .insert(customSets)
      .values(row)
      .onConflictDoUpdate({
        target: customSets.id,
        set: row,
        setWhere: eq(customSets.userId, userId),
      });
  }
}
