import { Inject, Injectable } from '@nestjs/common';
import { CLOCK, type Clock } from '../common/clock.ts';
import { StudyLogService } from '../progress/study-log.service.ts';
import type { UploadResults } from '../progress/upload.schemas.ts';
import { type UserLock, UserLockService } from '../users/user-lock.service.ts';
import { AnswerKeysRepository } from './answer-keys.repository.ts';
import { type AttemptContext, AttemptsRepository } from './attempts.repository.ts';
import type { AttemptUpload } from './attempts.schemas.ts';
import { gradeAttempt, type GradingContext } from './grade-attempt.ts';

@Injectable()
export class AttemptsService {
  constructor(
    private readonly attemptsRepository: AttemptsRepository,
    private readonly answerKeysRepository: AnswerKeysRepository,
    private readonly studyLogService: StudyLogService,
    private readonly userLockService: UserLockService,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  uploadAttempts(userId: string, uploads: AttemptUpload[]): Promise<UploadResults> {
    return this.userLockService.runWithLockedState(
      this.attemptsRepository.buildContextQuery(userId, uploads),
      (lock, stored: AttemptContext) =>
        this.storeAttempts(lock, uploads, {
          stored,
          source: 'upload',
          receivedAt: this.clock.now(),
        }),
    );
  }

  /** Records the answers of a diagnostic or a mock. */
  async recordSubmission(lock: UserLock, uploads: AttemptUpload[]): Promise<void> {
    const stored = await this.attemptsRepository.getContext(lock, uploads);
    await this.storeAttempts(lock, uploads, {
      stored,
      source: 'submission',
      receivedAt: this.clock.now(),
    });
  }

  private async storeAttempts(
    lock: UserLock,
    uploads: AttemptUpload[],
    context: GradingContext,
  ): Promise<UploadResults> {
    const answerKeys = await this.answerKeysRepository.findAnswerKeys(lock.transaction, uploads);
    const entries = uploads.map((upload, index) => ({
      id: upload.id,
      outcome: gradeAttempt(upload, answerKeys[index], context),
    }));
    return this.studyLogService.appendEntries(lock, entries, context.stored.exams);
  }
}
