import { Module } from '@nestjs/common';
import { ProgressModule } from '../progress/progress.module.ts';
import { AnswerKeysRepository } from './answer-keys.repository.ts';
import { AttemptsController } from './attempts.controller.ts';
import { AttemptsRepository } from './attempts.repository.ts';
import { AttemptsService } from './attempts.service.ts';

@Module({
  imports: [ProgressModule],
  controllers: [AttemptsController],
  providers: [AnswerKeysRepository, AttemptsRepository, AttemptsService],
  exports: [AttemptsService],
})
export class AttemptsModule {}
