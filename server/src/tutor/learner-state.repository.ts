import { Inject, Injectable } from '@nestjs/common';
import { and, eq, gt, inArray, isNull, or, sql } from 'drizzle-orm';
import type { ProgressSummary } from '../../../engine/src/index.ts';
import { DATABASE, type Database } from '../database/database.ts';
import type { Item } from '../items/items.schemas.ts';
import { examProgress } from '../progress/progress.table.ts';
import { sessions } from '../sessions/sessions.table.ts';

/** Reads the parts of a learner's study state that the tutor depends on. */
@Injectable()
export class LearnerStateRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  async findSummary(userId: string, examId: string): Promise<ProgressSummary | undefined> {
    const [progress] = await this.database
      .select({ summary: examProgress.summary })
      .from(examProgress)
      .where(and(eq(examProgress.userId, userId), eq(examProgress.examId, examId)));
    return progress?.summary;
  }

  async isItemInRunningTest(userId: string, item: Item, now: string): Promise<boolean> {
    const sessionCount = await this.database.$count(
      sessions,
      and(
        eq(sessions.userId, userId),
        eq(sessions.examId, item.examId),
        inArray(sessions.kind, ['diagnostic', 'mock']),
        inArray(sessions.state, ['active', 'paused']),
        or(isNull(sessions.endsAt), gt(sessions.endsAt, now)),
        sql`${sessions.items} @> ${JSON.stringify([{ id: item.id }])}::jsonb`,
      ),
    );
    return sessionCount > 0;
  }
}
