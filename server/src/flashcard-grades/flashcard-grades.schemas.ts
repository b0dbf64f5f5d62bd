import { z } from 'zod';
import { MAX_UPLOAD_BATCH_SIZE } from '../../../engine/src/index.ts';
import {
  dateTimeSchema,
  localDateSchema,
  slugSchema,
  uuidSchema,
} from '../common/common.schemas.ts';

export const cardSourceSchema = z.enum(['item', 'flashcard']);

const gradeUploadSchema = z
  .object({
    id: uuidSchema,
    examId: slugSchema,
    cardId: uuidSchema,
    cardSource: cardSourceSchema,
    grade: z.enum(['again', 'hard', 'good', 'easy']),
    gradedAt: dateTimeSchema,
    localDate: localDateSchema,
  })
  .meta({ id: 'FlashcardGradeUpload' });
export type FlashcardGradeUpload = z.infer<typeof gradeUploadSchema>;

export const uploadGradesSchema = z
  .object({ grades: z.array(gradeUploadSchema).max(MAX_UPLOAD_BATCH_SIZE) })
  .meta({ id: 'UploadFlashcardGradesRequest' });
export type UploadGradesRequest = z.infer<typeof uploadGradesSchema>;
