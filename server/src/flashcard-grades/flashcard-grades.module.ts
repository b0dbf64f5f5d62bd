import { Module } from '@nestjs/common';
import { ProgressModule } from '../progress/progress.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { FlashcardGradesController } from './flashcard-grades.controller.ts';
import { FlashcardGradesRepository } from './flashcard-grades.repository.ts';
import { FlashcardGradesService } from './flashcard-grades.service.ts';

@Module({
  imports: [ProgressModule, UsersModule],
  controllers: [FlashcardGradesController],
  providers: [FlashcardGradesRepository, FlashcardGradesService],
})
export class FlashcardGradesModule {}
