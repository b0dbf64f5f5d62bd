import type { ThrottlerStorage } from '@nestjs/throttler';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { lte, sql } from 'drizzle-orm';
import type { Clock } from '../common/clock.ts';
import { type Database, getSingleRow } from '../database/database.ts';
import { rateLimits } from './rate-limits.table.ts';

/** Fixed-window counters in PostgreSQL, so that all replicas share one limit. */
export class RateLimitsRepository implements ThrottlerStorage {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async increment(
    key: string,
    windowMs: number,
    limit: number,
  ): ReturnType<ThrottlerStorage['increment']> {
    const now = this.clock.now();
    const isExpired = lte(rateLimits.expiresAt, now.toISOString());
    const rows = await this.database
      .insert(rateLimits)
      .values({ key, requestCount: 1, expiresAt: addMilliseconds(now, windowMs).toISOString() })
      .onConflictDoUpdate({
        target: rateLimits.key,
        set: {
          requestCount: sql`case when ${isExpired} then 1 else ${rateLimits.requestCount} + 1 end`,
          expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${rateLimits.expiresAt} end`,
        },
      })
      .returning();
    const { requestCount, expiresAt } = getSingleRow(rows);
    const remainingSeconds = differenceInSeconds(expiresAt, now, { roundingMethod: 'ceil' });
    return {
      totalHits: requestCount,
      isBlocked: requestCount > limit,
      timeToExpire: remainingSeconds,
      timeToBlockExpire: remainingSeconds,
    };
  }
}
