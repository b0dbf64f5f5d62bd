import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { startOfYesterday } from 'date-fns/startOfYesterday';
import type { AuthUser } from '../../src/auth/auth.decorators.ts';
import { BookmarksService } from '../../src/bookmarks/bookmarks.service.ts';
import { CustomSetsService } from '../../src/custom-sets/custom-sets.service.ts';
import { FlashcardsService } from '../../src/flashcards/flashcards.service.ts';
import { ProgressService } from '../../src/progress/progress.service.ts';

const BOOKMARK_COUNT = 4;

const PNLE_FLASHCARDS = [
  {
    domainId: 'pnle-np2',
    front: 'Antidote for magnesium sulfate toxicity',
    back: 'Calcium gluconate, given slowly by IV.',
  },
  { domainId: 'pnle-np3', front: 'Normal serum potassium', back: '3.5 to 5.0 mEq/L.' },
  {
    domainId: 'pnle-np4',
    front: 'What is Cushing’s triad?',
    back: 'Widening pulse pressure, bradycardia and irregular breathing: late signs of raised intracranial pressure.',
  },
  {
    domainId: 'pnle-np5',
    front: 'Parkland formula',
    back: '4 mL × weight in kg × percent of body surface burned. Give half in the first 8 hours after the burn.',
  },
];

@Injectable()
export class StudyMaterialService {
  constructor(
    private readonly bookmarksService: BookmarksService,
    private readonly customSetsService: CustomSetsService,
    private readonly flashcardsService: FlashcardsService,
    private readonly progressService: ProgressService,
  ) {}

  /** Gives a PNLE learner a few flashcards, a custom set and bookmarks on missed items. */
  async createPnleMaterial(user: AuthUser): Promise<void> {
    const updatedAt = startOfYesterday().toISOString();
    const commonFields = { examId: 'pnle', createdAt: updatedAt, updatedAt };
    for (const flashcard of PNLE_FLASHCARDS) {
      await this.flashcardsService.saveFlashcard(user.id, randomUUID(), {
        ...commonFields,
        ...flashcard,
      });
    }
    await this.customSetsService.saveCustomSet(user, randomUUID(), {
      ...commonFields,
      name: 'Psych and community drill',
      domainIds: ['pnle-np1', 'pnle-np5'],
      count: 10,
      mode: 'questions',
      source: 'all',
    });

    const { exams } = await this.progressService.getProgress(user.id, 0);
    const seenItems = exams.find(exam => exam.examId === 'pnle')?.seenItems ?? {};
    const missedItemIds = Object.keys(seenItems).filter(itemId => seenItems[itemId]?.isMissed);
    for (const itemId of missedItemIds.slice(0, BOOKMARK_COUNT)) {
      await this.bookmarksService.saveBookmark(user.id, itemId, { isBookmarked: true, updatedAt });
    }
  }
}
