import { Module } from '@nestjs/common';
import { AttemptsModule } from '../attempts/attempts.module.ts';
import { EnrollmentsModule } from '../enrollments/enrollments.module.ts';
import { ExamsModule } from '../exams/exams.module.ts';
import { ProgressModule } from '../progress/progress.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { SessionScoringService } from './session-scoring.service.ts';
import { SessionStartService } from './session-start.service.ts';
import { SessionsController } from './sessions.controller.ts';
import { SessionsRepository } from './sessions.repository.ts';
import { SessionsService } from './sessions.service.ts';

@Module({
  imports: [AttemptsModule, EnrollmentsModule, ExamsModule, ProgressModule, UsersModule],
  controllers: [SessionsController],
  providers: [SessionScoringService, SessionsRepository, SessionsService, SessionStartService],
  exports: [SessionsService],
})
export class SessionsModule {}
