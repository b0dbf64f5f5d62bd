import { Injectable } from '@nestjs/common';
import { eq, inArray, sql } from 'drizzle-orm';
import type { CalibrationResponse } from '../../../engine/src/index.ts';
import { attempts } from '../attempts/attempts.table.ts';
import { isCurrentFirstAttempt } from '../attempts/is-current-first-attempt.ts';
import { getSingleRow, type Transaction } from '../database/database.ts';
import { isCurrentRevision } from '../items/items.repository.ts';
import { itemRevisions, items } from '../items/items.table.ts';

export interface CalibrationCandidate {
  id: string;
  examId: string;
  authoredDifficulty: number;
  calibratedDifficulty: number | null;
}

const isFirstAttempt = sql`${attempts.isFirstAttempt}`;

@Injectable()
export class CalibrationRepository {
  /** Lists the items with at least `minResponseCount` first attempts, ordered by exam. */
  listCandidates(
    transaction: Transaction,
    minResponseCount: number,
  ): Promise<CalibrationCandidate[]> {
    const answeredItemIds = transaction
      .select({ itemId: attempts.itemId })
      .from(attempts)
      .where(isFirstAttempt)
      .groupBy(attempts.itemId)
      .having(sql`count(*) >= ${minResponseCount}`);
    return transaction
      .select({
        id: items.id,
        examId: items.examId,
        authoredDifficulty: itemRevisions.difficulty,
        calibratedDifficulty: items.calibratedDifficulty,
      })
      .from(items)
      .innerJoin(itemRevisions, isCurrentRevision)
      .where(inArray(items.id, answeredItemIds))
      .orderBy(items.examId);
  }

  async listResponses(transaction: Transaction, itemId: string): Promise<CalibrationResponse[]> {
    const responses = sql<CalibrationResponse[]>`array(
      select json_build_object('ability', ability, 'isCorrect', is_correct)
      from attempts where ${isCurrentFirstAttempt})`;
    const rows = await transaction
      .select({ responses })
      .from(items)
      .innerJoin(itemRevisions, isCurrentRevision)
      .where(eq(items.id, itemId));
    return getSingleRow(rows).responses;
  }

  async saveDifficulty(
    transaction: Transaction,
    { id, calibratedDifficulty }: CalibrationCandidate,
  ): Promise<void> {
    await transaction.update(items).set({ calibratedDifficulty }).where(eq(items.id, id));
  }
}
