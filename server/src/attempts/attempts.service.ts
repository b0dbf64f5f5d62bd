import { Inject, Injectable } from '@nestjs/common';
import { CLOCK, type Clock } from '../common/clock.ts';
import { StudyLogService } from '../progress/study-log.service.ts';
import type { UploadResults } from '../progress/upload.schemas.ts';
import { type UserLock, UserLockService } from '../users/user-lock.service.ts';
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
    private readonly userLockService: UserLockService,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  uploadAttempts(userId: string, uploads: AttemptUpload[]): Promise<UploadResults> {
    return this.userLockService.runWithLock(userId, lock =>
      this.recordAttempts(lock, uploads, 'upload'),
    );
  }

  async recordAttempts(
    lock: UserLock,
    uploads: AttemptUpload[],
    source: GradingContext['source'],
  ): Promise<UploadResults> {
    const stored = await this.attemptsRepository.getContext(lock, uploads);
    const answerKeys = await this.answerKeysRepository.findAnswerKeys(lock.transaction, uploads);
    const context = { ...stored, source, receivedAt: this.clock.now() };
    const entries = uploads.map((upload, index) => ({
      id: upload.id,
      outcome: gradeAttempt(upload, answerKeys[index], context),
    }));
    return this.studyLogService.appendEntries(lock, entries, context.exams);
  }
}
