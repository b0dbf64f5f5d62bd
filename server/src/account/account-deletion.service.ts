import { Inject, Injectable } from '@nestjs/common';
import { CLOCK, type Clock } from '../common/clock.ts';
import { JobRunner, Nightly } from '../jobs/job-runner.ts';
import { UserLockService } from '../users/user-lock.service.ts';
import { AccountRepository } from './account.repository.ts';

@Injectable()
export class AccountDeletionService {
  constructor(
    private readonly repository: AccountRepository,
    private readonly userLockService: UserLockService,
    private readonly jobRunner: JobRunner,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  deleteAccount(userId: string): Promise<void> {
    return this.userLockService.runWithLock(userId, ({ transaction }) =>
      this.repository.markUserDeleted(transaction, userId, this.clock.now().toISOString()),
    );
  }

  /** Purges on the next night, which leaves the rest of the promised 30 days for backups to expire. */
  @Nightly()
  purgeDeletedAccounts(): Promise<void> {
    return this.jobRunner.runOncePerDay('account-purge', transaction =>
      this.repository.purgeDeletedUsers(transaction),
    );
  }
}
