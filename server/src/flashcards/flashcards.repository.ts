import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { UserLock } from '../users/user-lock.service.ts';
import { flashcards } from './flashcards.table.ts';

type FlashcardFields = Omit<typeof flashcards.$inferInsert, 'userId' | 'version'>;

@Injectable()
export class FlashcardsRepository {
  async findFlashcard(
    { transaction }: UserLock,
    id: string,
  ): Promise<typeof flashcards.$inferSelect | undefined> {
    const [flashcard] = await transaction.select().from(flashcards).where(eq(flashcards.id, id));
    return flashcard;
  }

  async saveFlashcard(
    { transaction, userId, version }: UserLock,
    fields: FlashcardFields,
  ): Promise<void> {
    const row = { ...fields, userId, version };
    await transaction
      .insert(flashcards)
      .values(row)
      .onConflictDoUpdate({
        target: flashcards.id,
        set: row,
        setWhere: eq(flashcards.userId, userId),
      });
  }
}
