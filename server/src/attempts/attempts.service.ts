import { Inject, Injectable } from '@nestjs/common';
import { CLOCK, type Clock } from '../common/clock.ts';
import type { Executor } from '../database/database.ts';
import { StudyLogService } from '../progress/study-log.service.ts';
import { createUploadBatch, type UploadBatch } from '../progress/upload-batch.ts';
import type { UploadResults } from '../progress/upload.schemas.ts';
import type { UserLock } from '../users/user-lock.service.ts';
import { AnswerKeysRepository } from './answer-keys.repository.ts';
import { AttemptsRepository } from './attempts.repository.ts';
import type { AttemptUpload } from './attempts.schemas.ts';
import { gradeAttempt, type GradingContext } from './grade-attempt.ts';

@Injectable()
export class AttemptsService {
  constructor(
    private readonly attemptsRepository: AttemptsRepository,
    private readonly answerKeysRepository: AnswerKeysRepository,
    private readonly studyLogService: StudyLogService,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  uploadAttempts(userId: string, uploads: AttemptUpload[]): Promise<UploadResults> {
    return this.studyLogService.appendUpload(userId, executor =>
      this.gradeAttempts(executor, userId, uploads, 'upload'),
    );
  }

  /** Records the answers of a diagnostic or a mock. */
  async recordSubmission(lock: UserLock, uploads: AttemptUpload[]): Promise<void> {
    const batch = await this.gradeAttempts(lock.transaction, lock.userId, uploads, 'submission');
    await this.studyLogService.appendWithLock(lock, batch);
  }

  private async gradeAttempts(
    executor: Executor,
    userId: string,
    uploads: AttemptUpload[],
    source: GradingContext['source'],
  ): Promise<UploadBatch> {
    const answerKeys = await this.answerKeysRepository.findAnswerKeys(executor, uploads);
    const stored = await this.attemptsRepository.getContext(executor, userId, uploads);
    const context = { stored, source, receivedAt: this.clock.now() };
    const entries = uploads.map((upload, index) => ({
      id: upload.id,
      outcome: gradeAttempt(upload, answerKeys[index], context),
    }));
    return createUploadBatch(stored, entries);
  }
}
