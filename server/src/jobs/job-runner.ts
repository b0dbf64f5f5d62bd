import { Inject, Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { lt } from 'drizzle-orm';
import { CLOCK, type Clock, getUtcDate } from '../common/clock.ts';
import { serializeError } from '../common/serialize-error.ts';
import {
  DATABASE,
  type Database,
  runInTransaction,
  type Transaction,
} from '../database/database.ts';
import { jobs } from './jobs.table.ts';

/** Calls the method on every replica at 03:00 in Manila, where most learners are. */
export function Nightly(): MethodDecorator {
  return Cron(CronExpression.EVERY_DAY_AT_3AM, { timeZone: 'Asia/Manila' });
}

@Injectable()
export class JobRunner {
  private readonly logger = new Logger(JobRunner.name);

  constructor(
    @Inject(DATABASE) private readonly database: Database,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  /**
   * Runs `job` unless a replica has completed it on the current UTC date. The claim and the job
   * share a transaction, so a failed run is rolled back, logged and left to a waiting replica.
   */
  async runOncePerDay(
    name: string,
    job: (transaction: Transaction) => Promise<void>,
  ): Promise<void> {
    const lastRunDate = getUtcDate(this.clock);
    try {
      await runInTransaction(this.database, async transaction => {
        const { rowCount } = await transaction
          .insert(jobs)
          .values({ name, lastRunDate })
          .onConflictDoUpdate({
            target: jobs.name,
            set: { lastRunDate },
            setWhere: lt(jobs.lastRunDate, lastRunDate),
          });
        if (rowCount === 1) await job(transaction);
      });
    } catch (error) {
      this.logger.error({ job: name, error: serializeError(error) });
    }
  }
}
