import { createHash } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { and, eq, gt, lte } from 'drizzle-orm';
import { CLOCK, type Clock } from '../common/clock.ts';
import { DATABASE, type Database } from '../database/database.ts';
import { JobRunner, Nightly } from '../jobs/job-runner.ts';
import { passkeyChallenges } from './passkeys.table.ts';

export const CHALLENGE_LIFETIME_MS = 300_000;

function hashChallenge(scope: string, challenge: string): string {
  return createHash('sha256').update(`${scope}:${challenge}`).digest('base64url');
}

/** Single-use challenges. One is valid only in the `scope` that it was saved with. */
@Injectable()
export class PasskeyChallengesService {
  constructor(
    private readonly jobRunner: JobRunner,
    @Inject(DATABASE) private readonly database: Database,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  async saveChallenge(scope: string, challenge: string): Promise<void> {
    await this.database.insert(passkeyChallenges).values({
      challengeHash: hashChallenge(scope, challenge),
      expiresAt: addMilliseconds(this.clock.now(), CHALLENGE_LIFETIME_MS).toISOString(),
    });
  }

  /** Of concurrent callers, only one receives true. */
  async consumeChallenge(scope: string, challenge: string): Promise<boolean> {
    const { rowCount } = await this.database
      .delete(passkeyChallenges)
      .where(
        and(
          eq(passkeyChallenges.challengeHash, hashChallenge(scope, challenge)),
          gt(passkeyChallenges.expiresAt, this.clock.now().toISOString()),
        ),
      );
    return rowCount === 1;
  }

  @Nightly()
  async deleteExpiredChallenges(): Promise<void> {
    const isExpired = lte(passkeyChallenges.expiresAt, this.clock.now().toISOString());
    await this.jobRunner.runOncePerDay('passkey-challenge-cleanup', async transaction => {
      await transaction.delete(passkeyChallenges).where(isExpired);
    });
  }
}
