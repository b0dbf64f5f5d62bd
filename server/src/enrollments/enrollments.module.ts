import { Module } from '@nestjs/common';
import { ExamsModule } from '../exams/exams.module.ts';
import { ProgressModule } from '../progress/progress.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { EnrollmentsController } from './enrollments.controller.ts';
import { EnrollmentsRepository } from './enrollments.repository.ts';
import { EnrollmentsService } from './enrollments.service.ts';

@Module({
  imports: [ExamsModule, ProgressModule, UsersModule],
  controllers: [EnrollmentsController],
  providers: [EnrollmentsRepository, EnrollmentsService],
  exports: [EnrollmentsRepository, EnrollmentsService],
})
export class EnrollmentsModule {}
