import { Inject, Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error.ts';
import {
  DATABASE,
  type Database,
  runInTransaction,
  runStatement,
  type Statement,
  type Transaction,
} from '../database/database.ts';

export interface UserLock {
  transaction: Transaction;
  userId: string;
  /** The new progress version, which the holder stamps on every synced row that it writes. */
  version: number;
}

// Updating a column outside the key takes the row's `FOR NO KEY UPDATE` lock.
const LOCK_USER: Statement = {
  name: 'lock_user',
  text: `
    update users set progress_version = progress_version + 1
    where id = $1 and deleted_at is null
    returning progress_version as version`,
};

@Injectable()
export class UserLockService {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  /** Runs `operation` in a transaction that locks the user's row first, serializing their writes. */
  runWithLock<Result>(
    userId: string,
    operation: (lock: UserLock) => Promise<Result>,
  ): Promise<Result> {
    return runInTransaction(this.database, async transaction => {
      const [user] = await runStatement<{ version: number }>(transaction, LOCK_USER, [userId]);
      if (!user) throw new ApiError('unauthorized', 'The account has been deleted');
      return operation({ transaction, userId, version: user.version });
    });
  }
}
