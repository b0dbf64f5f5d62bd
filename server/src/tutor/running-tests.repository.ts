import { Inject, Injectable } from '@nestjs/common';
import { and, eq, gt, inArray, isNull, or, sql } from 'drizzle-orm';
import { DATABASE, type Database } from '../database/database.ts';
import type { Item } from '../items/items.schemas.ts';
import { sessions } from '../sessions/sessions.table.ts';

@Injectable()
export class RunningTestsRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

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
