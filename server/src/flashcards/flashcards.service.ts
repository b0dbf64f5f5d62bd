import { Injectable } from '@nestjs/common';
import { createValidationError } from '../common/validation.pipes.ts';
import { ExamsService } from '../exams/exams.service.ts';
import { assertOwner, isEditSuperseded } from '../progress/synced-record.ts';
import { UserLockService } from '../users/user-lock.service.ts';
import { FlashcardsRepository } from './flashcards.repository.ts';
import type { SaveFlashcardRequest } from './flashcards.schemas.ts';

@Injectable()
export class FlashcardsService {
  constructor(
    private readonly flashcardsRepository: FlashcardsRepository,
    private readonly examsService: ExamsService,
    private readonly userLockService: UserLockService,
  ) {}

  async saveFlashcard(userId: string, id: string, request: SaveFlashcardRequest): Promise<void> {
    const domainIds = request.domainId ? [request.domainId] : [];
    await this.examsService.assertDomainsExist(request.examId, domainIds, 'domainId');

    await this.userLockService.runWithLock(userId, async lock => {
      const stored = await this.flashcardsRepository.findFlashcard(lock, id);
      assertOwner(stored, userId);
      // The card's grades and review schedule belong to the progress of its exam.
      if (stored && stored.examId !== request.examId) {
        throw createValidationError([
          { path: 'examId', message: `examId must remain ${stored.examId}` },
        ]);
      }
      const isSuperseded = stored && isEditSuperseded(stored, request.updatedAt);
      await this.flashcardsRepository.saveFlashcard(
        lock,
        isSuperseded ? stored : { id, ...request },
      );
    });
  }

  deleteFlashcard(userId: string, id: string): Promise<void> {
    return this.userLockService.runWithLock(userId, async lock => {
      const stored = await this.flashcardsRepository.findFlashcard(lock, id);
      assertOwner(stored, userId);
      if (!stored) return;
      await this.flashcardsRepository.saveFlashcard(lock, {
        ...stored,
        front: '',
        back: '',
        isDeleted: true,
      });
    });
  }
}
