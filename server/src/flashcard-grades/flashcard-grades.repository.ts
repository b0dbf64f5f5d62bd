import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { CardSource } from '../../../engine/src/index.ts';
import { getSingleRow, runStatement, type Statement } from '../database/database.ts';
import { buildPartialProgressSql, type PartialProgressRow } from '../progress/partial-progress.ts';
import type { UserLock } from '../users/user-lock.service.ts';
import type { FlashcardGradeUpload } from './flashcard-grades.schemas.ts';
import { flashcardGrades, undoneFlashcardGrades } from './flashcard-grades.table.ts';

/** Everything that checking and applying a batch of grades needs. */
export interface GradeContext {
  /** Includes the ids of undone grades. */
  storedIds: string[];
  cards: { id: string; examId: string; source: CardSource }[];
  exams: PartialProgressRow[];
}

const GET_GRADE_CONTEXT: Statement = {
  name: 'get_grade_context',
  text: `
    with cards as (
      select id, exam_id as "examId", 'flashcard' as source
      from flashcards where id = any($2) and user_id = $1
      union all
      select id, exam_id, 'item' from items where id = any($2)
    )
    select
      array(
        select id from flashcard_grades where id = any($4)
        union all
        select id from undone_flashcard_grades where user_id = $1 and id = any($4)
      ) as "storedIds",
      (select coalesce(json_agg(cards), '[]') from cards) as cards,
      ${buildPartialProgressSql('select "examId" from cards')} as exams`,
};

@Injectable()
export class FlashcardGradesRepository {
  async getContext(
    { transaction, userId }: UserLock,
    uploads: FlashcardGradeUpload[],
  ): Promise<GradeContext> {
    const rows = await runStatement<GradeContext>(transaction, GET_GRADE_CONTEXT, [
      userId,
      uploads.map(upload => upload.cardId),
      uploads.map(upload => upload.localDate),
      uploads.map(upload => upload.id),
    ]);
    return getSingleRow(rows);
  }

  async findGrade(
    { transaction }: UserLock,
    id: string,
  ): Promise<typeof flashcardGrades.$inferSelect | undefined> {
    const [grade] = await transaction
      .select()
      .from(flashcardGrades)
      .where(eq(flashcardGrades.id, id));
    return grade;
  }

  async deleteGrade({ transaction, userId }: UserLock, id: string): Promise<void> {
    await transaction.delete(flashcardGrades).where(eq(flashcardGrades.id, id));
    await transaction.insert(undoneFlashcardGrades).values({ userId, id }).onConflictDoNothing();
  }
}
