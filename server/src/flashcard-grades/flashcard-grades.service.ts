import { Inject, Injectable } from '@nestjs/common';
import { CLOCK, type Clock } from '../common/clock.ts';
import { createEventPosition } from '../progress/study-events.ts';
import { StudyLogService } from '../progress/study-log.service.ts';
import { assertOwner } from '../progress/synced-record.ts';
import { createUploadBatch, type UploadEntry } from '../progress/upload-batch.ts';
import type { UploadResults } from '../progress/upload.schemas.ts';
import { UserLockService } from '../users/user-lock.service.ts';
import { FlashcardGradesRepository, type GradeContext } from './flashcard-grades.repository.ts';
import type { FlashcardGradeUpload } from './flashcard-grades.schemas.ts';

function checkGrade(
  upload: FlashcardGradeUpload,
  context: GradeContext,
  receivedAt: Date,
): UploadEntry['outcome'] {
  const { id, gradedAt, ...fields } = upload;
  if (context.storedIds.includes(id)) return 'duplicate';

  const card = context.cards.find(
    candidate => candidate.id === upload.cardId && candidate.source === upload.cardSource,
  );
  if (card?.examId !== upload.examId) return 'unknown_card';
  if (!context.exams.some(exam => exam.examId === upload.examId)) return 'not_enrolled';

  return { kind: 'flashcardGrade', ...fields, ...createEventPosition(id, gradedAt, receivedAt) };
}

@Injectable()
export class FlashcardGradesService {
  constructor(
    private readonly gradesRepository: FlashcardGradesRepository,
    private readonly studyLogService: StudyLogService,
    private readonly userLockService: UserLockService,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  uploadGrades(userId: string, uploads: FlashcardGradeUpload[]): Promise<UploadResults> {
    return this.studyLogService.appendUpload(userId, async executor => {
      const context = await this.gradesRepository.getContext(executor, userId, uploads);
      const receivedAt = this.clock.now();
      const entries = uploads.map(upload => ({
        id: upload.id,
        outcome: checkGrade(upload, context, receivedAt),
      }));
      return createUploadBatch(context, entries);
    });
  }

  undoGrade(userId: string, id: string): Promise<void> {
    return this.userLockService.runWithLock(userId, async lock => {
      const grade = await this.gradesRepository.findGrade(lock, id);
      assertOwner(grade, userId);
      await this.gradesRepository.deleteGrade(lock, id);
      if (!grade) return;
      await this.studyLogService.replayLog(lock, grade.examId, Date.parse(grade.occurredAt));
    });
  }
}
