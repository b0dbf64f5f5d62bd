import { Inject, Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error.ts';
import { CLOCK, type Clock } from '../common/clock.ts';
import { TutorReportsRepository } from './tutor-reports.repository.ts';
import type { CreateTutorReportRequest } from './tutor.schemas.ts';

@Injectable()
export class TutorReportsService {
  constructor(
    private readonly reportsRepository: TutorReportsRepository,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  async createReport(userId: string, request: CreateTutorReportRequest): Promise<void> {
    const reply = await this.reportsRepository.findReply(userId, request.messageId);
    if (!reply) throw new ApiError('not_found', `Reply ${request.messageId} does not exist`);
    const createdAt = this.clock.now().toISOString();
    await this.reportsRepository.saveReport({ ...request, ...reply, userId, createdAt });
  }
}
