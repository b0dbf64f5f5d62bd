import { Module } from '@nestjs/common';
import { ExamsModule } from '../exams/exams.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { FlashcardsController } from './flashcards.controller.ts';
import { FlashcardsRepository } from './flashcards.repository.ts';
import { FlashcardsService } from './flashcards.service.ts';

@Module({
  imports: [ExamsModule, UsersModule],
  controllers: [FlashcardsController],
  providers: [FlashcardsRepository, FlashcardsService],
  exports: [FlashcardsService],
})
export class FlashcardsModule {}
