import { Inject, Injectable } from '@nestjs/common';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { shiftLocalDate, TUTOR_DAILY_MESSAGE_LIMIT } from '../../../engine/src/index.ts';
import { ApiError } from '../common/api-error.ts';
import { CLOCK, type Clock, getUtcDate } from '../common/clock.ts';
import { type UserLock, UserLockService } from '../users/user-lock.service.ts';
import { MAX_STREAM_DURATION_MS } from './tutor-model.ts';
import { TutorUsageRepository, type UsageTime } from './tutor-usage.repository.ts';
import type { TutorQuota } from './tutor.schemas.ts';

/** Outlasts a reply and its one regeneration. */
const RESERVATION_DURATION_MS = 2.5 * MAX_STREAM_DURATION_MS;

/** Counts messages per UTC day: a day that the client reported could be changed at will. */
@Injectable()
export class TutorQuotaService {
  constructor(
    private readonly usageRepository: TutorUsageRepository,
    private readonly userLockService: UserLockService,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  async getQuota(userId: string): Promise<TutorQuota> {
    const time = this.getUsageTime();
    const usedCount = await this.usageRepository.countUsage(userId, time);
    return {
      remainingCount: Math.max(0, TUTOR_DAILY_MESSAGE_LIMIT - usedCount),
      resetsAt: new Date(shiftLocalDate(time.utcDate, 1)).toISOString(),
    };
  }

  /** Takes one of the day's messages. `confirmMessage` or `releaseMessage` must follow. */
  reserveMessage(userId: string, messageId: string): Promise<void> {
    return this.userLockService.runWithLock(userId, async lock => {
      const time = this.getUsageTime();
      await this.usageRepository.deleteExpiredUsage(lock, time);
      const isReserved = await this.usageRepository.insertReservation(lock, {
        messageId,
        utcDate: time.utcDate,
        reservedUntil: addMilliseconds(time.now, RESERVATION_DURATION_MS).toISOString(),
      });
      if (!isReserved) {
        throw new ApiError('conflict', `Message ${messageId} is in progress or was deleted`);
      }
      const usedCount = await this.usageRepository.countUsage(userId, time, lock.transaction);
      if (usedCount > TUTOR_DAILY_MESSAGE_LIMIT) {
        throw new ApiError(
          'tutor_limit_reached',
          `The limit of ${TUTOR_DAILY_MESSAGE_LIMIT} messages on ${time.utcDate} (UTC) is reached`,
        );
      }
    });
  }

  confirmMessage(lock: UserLock, messageId: string): Promise<void> {
    return this.usageRepository.confirmReservation(lock, messageId);
  }

  releaseMessage(userId: string, messageId: string): Promise<void> {
    return this.usageRepository.deleteReservation(userId, messageId);
  }

  private getUsageTime(): UsageTime {
    return { utcDate: getUtcDate(this.clock), now: this.clock.now().toISOString() };
  }
}
