import { Module } from '@nestjs/common';
import { ExamsModule } from '../exams/exams.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { CustomSetsController } from './custom-sets.controller.ts';
import { CustomSetsRepository } from './custom-sets.repository.ts';
import { CustomSetsService } from './custom-sets.service.ts';

@Module({
  imports: [ExamsModule, UsersModule],
  controllers: [CustomSetsController],
  providers: [CustomSetsRepository, CustomSetsService],
  exports: [CustomSetsService],
})
export class CustomSetsModule {}
