import { Inject, Injectable } from '@nestjs/common';
import { createExamProgress } from '../../../engine/src/index.ts';
import { ApiError } from '../common/api-error.ts';
import { CLOCK, type Clock } from '../common/clock.ts';
import { ExamsService } from '../exams/exams.service.ts';
import { ProgressRepository } from '../progress/progress.repository.ts';
import { UserLockService } from '../users/user-lock.service.ts';
import { EnrollmentsRepository } from './enrollments.repository.ts';
import type {
  CreateEnrollmentRequest,
  Enrollment,
  EnrollmentList,
  UpdateEnrollmentRequest,
} from './enrollments.schemas.ts';

@Injectable()
export class EnrollmentsService {
  constructor(
    private readonly enrollmentsRepository: EnrollmentsRepository,
    private readonly progressRepository: ProgressRepository,
    private readonly examsService: ExamsService,
    private readonly userLockService: UserLockService,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  async listEnrollments(userId: string): Promise<EnrollmentList> {
    return { enrollments: await this.enrollmentsRepository.listEnrollments(userId) };
  }

  async createEnrollment(userId: string, request: CreateEnrollmentRequest): Promise<Enrollment> {
    const { exam, bank } = await this.examsService.getContent(request.examId);
    if (bank.length === 0)
      throw new ApiError('not_enough_items', `Exam ${exam.id} has no published items`);

    const { summary } = createExamProgress(exam, bank);
    const id = await this.userLockService.runWithLock(userId, async lock => {
      await this.progressRepository.initializeProgress(lock, exam.id, summary);
      return this.enrollmentsRepository.saveEnrollment(
        lock,
        request,
        this.clock.now().toISOString(),
      );
    });
    return this.enrollmentsRepository.getEnrollment(id);
  }

  async updateEnrollment(
    userId: string,
    id: string,
    request: UpdateEnrollmentRequest,
  ): Promise<Enrollment> {
    await this.applyChanges(userId, id, request);
    return this.enrollmentsRepository.getEnrollment(id);
  }

  deleteEnrollment(userId: string, id: string): Promise<void> {
    return this.applyChanges(userId, id, { removedAt: this.clock.now().toISOString() });
  }

  private async applyChanges(
    userId: string,
    id: string,
    changes: UpdateEnrollmentRequest | { removedAt: string },
  ): Promise<void> {
    const isFound = await this.enrollmentsRepository.updateEnrollment(userId, id, changes);
    if (!isFound) throw new ApiError('not_found', `Enrollment ${id} does not exist`);
  }
}
