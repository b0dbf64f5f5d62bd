import { Module } from '@nestjs/common';
import { ExamsModule } from '../exams/exams.module.ts';
import { ReportsModule } from '../reports/reports.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { RunningTestsRepository } from './running-tests.repository.ts';
import { TutorMessagesRepository } from './tutor-messages.repository.ts';
import { TutorMessagesService } from './tutor-messages.service.ts';
import { TutorPromptService } from './tutor-prompt.service.ts';
import { TutorQuotaService } from './tutor-quota.service.ts';
import { TutorReportsRepository } from './tutor-reports.repository.ts';
import { TutorReportsService } from './tutor-reports.service.ts';
import { TutorThreadsRepository } from './tutor-threads.repository.ts';
import { TutorThreadsService } from './tutor-threads.service.ts';
import { TutorUsageRepository } from './tutor-usage.repository.ts';
import { TutorController } from './tutor.controller.ts';

@Module({
  imports: [ExamsModule, ReportsModule, UsersModule],
  controllers: [TutorController],
  providers: [
    RunningTestsRepository,
    TutorMessagesRepository,
    TutorMessagesService,
    TutorPromptService,
    TutorQuotaService,
    TutorReportsRepository,
    TutorReportsService,
    TutorThreadsRepository,
    TutorThreadsService,
    TutorUsageRepository,
  ],
})
export class TutorModule {}
