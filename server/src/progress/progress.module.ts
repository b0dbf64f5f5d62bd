import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module.ts';
import { ProgressController } from './progress.controller.ts';
import { ProgressRepository } from './progress.repository.ts';
import { ProgressService } from './progress.service.ts';
import { StudyLogRepository } from './study-log.repository.ts';
import { StudyLogService } from './study-log.service.ts';

@Module({
  imports: [UsersModule],
  controllers: [ProgressController],
  providers: [ProgressRepository, ProgressService, StudyLogRepository, StudyLogService],
  exports: [ProgressRepository, ProgressService, StudyLogService],
})
export class ProgressModule {}
