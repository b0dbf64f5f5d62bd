import { randomUUID } from 'node:crypto';
import type { FlashcardGradeUpload } from '../../src/flashcard-grades/flashcard-grades.schemas.ts';
import type { SaveFlashcardRequest } from '../../src/flashcards/flashcards.schemas.ts';
import { uploadResultsSchema } from '../../src/progress/upload.schemas.ts';
import { EXAM_ID } from './fixture-content.ts';
import { NOW, TODAY } from './test-clock.ts';
import type { TestUser } from './users.ts';

export function buildFlashcard(
  overrides: Partial<SaveFlashcardRequest> = {},
): SaveFlashcardRequest {
  return {
    examId: EXAM_ID,
    domainId: null,
    front: 'Antidote for heparin',
    back: 'Protamine sulfate',
    createdAt: NOW,
    updatedAt: NOW,
    ...overrides,
  };
}

/** Returns the flashcard's id. */
export async function saveFlashcard(
  user: TestUser,
  overrides: Partial<SaveFlashcardRequest> = {},
  id: string = randomUUID(),
) {
  await user.api.put(`/flashcards/${id}`).send(buildFlashcard(overrides)).expect(204);
  return id;
}

export function buildGrade(
  cardId: string,
  overrides: Partial<FlashcardGradeUpload> = {},
): FlashcardGradeUpload {
  return {
    id: randomUUID(),
    examId: EXAM_ID,
    cardId,
    cardSource: 'flashcard',
    grade: 'good',
    gradedAt: NOW,
    localDate: TODAY,
    ...overrides,
  };
}

export async function postGrades(user: TestUser, grades: FlashcardGradeUpload[]) {
  const response = await user.api.post('/flashcard-grades').send({ grades }).expect(200);
  return uploadResultsSchema.parse(response.body).results;
}
