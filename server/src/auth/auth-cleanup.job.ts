import { Inject, Injectable } from '@nestjs/common';
import { lte } from 'drizzle-orm';
import { CLOCK, type Clock } from '../common/clock.ts';
import { JobRunner, Nightly } from '../jobs/job-runner.ts';
import { rateLimits } from '../rate-limits/rate-limits.table.ts';
import { authTokens, signInCodes } from './auth.table.ts';

@Injectable()
export class AuthCleanupJob {
  constructor(
    private readonly jobRunner: JobRunner,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  @Nightly()
  async deleteExpiredRows(): Promise<void> {
    const now = this.clock.now().toISOString();
    await this.jobRunner.runOncePerDay('auth-cleanup', async transaction => {
      for (const table of [authTokens, signInCodes, rateLimits]) {
        await transaction.delete(table).where(lte(table.expiresAt, now));
      }
    });
  }
}
