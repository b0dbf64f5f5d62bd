import { z } from 'zod';
import {
  dateTimeSchema,
  localDateSchema,
  slugSchema,
  uuidSchema,
} from '../common/common.schemas.ts';

export const enrollmentSchema = z
  .object({
    id: uuidSchema,
    examId: slugSchema,
    targetDate: localDateSchema.nullable(),
    diagnosticState: z.enum(['notStarted', 'inProgress', 'done']),
    diagnosticSessionId: uuidSchema.nullable(),
    contentVersion: z.int().describe('The contentVersion of the exam'),
    createdAt: dateTimeSchema,
  })
  .meta({ id: 'Enrollment' });
export type Enrollment = z.infer<typeof enrollmentSchema>;

export const enrollmentListSchema = z
  .object({ enrollments: z.array(enrollmentSchema) })
  .meta({ id: 'EnrollmentList' });
export type EnrollmentList = z.infer<typeof enrollmentListSchema>;

export const createEnrollmentSchema = enrollmentSchema
  .pick({ examId: true, targetDate: true })
  .meta({ id: 'CreateEnrollmentRequest' });
export type CreateEnrollmentRequest = z.infer<typeof createEnrollmentSchema>;

export const updateEnrollmentSchema = enrollmentSchema
  .pick({ targetDate: true })
  .meta({ id: 'UpdateEnrollmentRequest' });
export type UpdateEnrollmentRequest = z.infer<typeof updateEnrollmentSchema>;
