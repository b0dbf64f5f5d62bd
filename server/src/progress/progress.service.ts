import { Inject, Injectable } from '@nestjs/common';
import { CLOCK, type Clock } from '../common/clock.ts';
import { ProgressRepository } from './progress.repository.ts';
import type { ProgressChanges } from './progress.schemas.ts';

@Injectable()
export class ProgressService {
  constructor(
    private readonly progressRepository: ProgressRepository,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  async getProgress(userId: string, cursor: number): Promise<ProgressChanges> {
    const changes = await this.progressRepository.getChanges(userId, cursor);
    // A phone can be ahead of a database that was restored from a backup.
    if (cursor > changes.cursor) return this.getProgress(userId, 0);
    return { ...changes, serverTime: this.clock.now().toISOString() };
  }
}
