import { Inject, Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { CardSource } from '../../../engine/src/index.ts';
import { BatchedStatement, buildInputsSql } from '../database/batched-statement.ts';
import { DATABASE, type Database, type Executor, type Statement } from '../database/database.ts';
import {
  buildProgressSnapshotSql,
  type ProgressSnapshot,
  SNAPSHOT_KEY_COLUMNS_SQL,
  type SnapshotKeys,
} from '../progress/progress-snapshot.ts';
import type { UserLock } from '../users/user-lock.service.ts';
import type { FlashcardGradeUpload } from './flashcard-grades.schemas.ts';
import { flashcardGrades, undoneFlashcardGrades } from './flashcard-grades.table.ts';

/** Everything that checking and applying a batch of grades needs. */
export interface GradeContext extends ProgressSnapshot {
  /** Includes the ids of undone grades. */
  storedIds: string[];
  cards: { id: string; examId: string; source: CardSource }[];
}

interface GradeKeys extends SnapshotKeys {
  gradeIds: string[];
}

const GET_GRADE_CONTEXTS: Statement = {
  name: 'get_grade_contexts',
  text: `
    select
      array(
        select id from flashcard_grades where id = any("gradeIds")
        union all
        select id from undone_flashcard_grades where user_id = "userId" and id = any("gradeIds")
      ) as "storedIds",
      cards,
      ${buildProgressSnapshotSql('exam_ids')}
    from (${buildInputsSql(`${SNAPSHOT_KEY_COLUMNS_SQL}, "gradeIds" uuid[]`)}) as keys, lateral (
      select array_agg("examId") as exam_ids, coalesce(json_agg(card), '[]') as cards
      from (
        select id, exam_id as "examId", 'flashcard' as source
        from flashcards where id = any("cardIds") and user_id = "userId"
        union all
        select id, exam_id, 'item' from items where id = any("cardIds")
      ) as card
    ) as graded_cards
    order by ordinality`,
};

@Injectable()
export class FlashcardGradesRepository {
  private readonly contextStatement: BatchedStatement<GradeKeys, GradeContext>;

  constructor(@Inject(DATABASE) database: Database) {
    this.contextStatement = new BatchedStatement(database, GET_GRADE_CONTEXTS);
  }

  getContext(
    executor: Executor,
    userId: string,
    uploads: FlashcardGradeUpload[],
  ): Promise<GradeContext> {
    return this.contextStatement.run(executor, {
      userId,
      cardIds: uploads.map(upload => upload.cardId),
      localDates: uploads.map(upload => upload.localDate),
      gradeIds: uploads.map(upload => upload.id),
    });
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
