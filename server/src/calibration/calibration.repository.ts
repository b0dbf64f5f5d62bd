import { Injectable } from '@nestjs/common';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { CalibrationResponse } from '../../../engine/src/index.ts';
import { attempts } from '../attempts/attempts.table.ts';
import type { Transaction } from '../database/database.ts';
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

  listResponses(transaction: Transaction, itemId: string): Promise<CalibrationResponse[]> {
    return transaction
      .select({ ability: attempts.ability, isCorrect: attempts.isCorrect })
      .from(attempts)
      .where(and(eq(attempts.itemId, itemId), isFirstAttempt));
  }

  async saveDifficulty(
    transaction: Transaction,
    { id, calibratedDifficulty }: CalibrationCandidate,
  ): Promise<void> {
    await transaction.update(items).set({ calibratedDifficulty }).where(eq(items.id, id));
  }
}
