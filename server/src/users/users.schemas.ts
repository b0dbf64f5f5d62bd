import { z } from 'zod';
import { MAX_DISPLAY_NAME_LENGTH } from '../../../engine/src/index.ts';
import { dateTimeSchema, uuidSchema } from '../common/common.schemas.ts';

export const userSchema = z
  .object({
    id: uuidSchema,
    email: z.string(),
    displayName: z.string(),
    isEditor: z.boolean(),
    disclaimerAcceptedAt: dateTimeSchema.nullable(),
    tutorConsentAt: dateTimeSchema.nullable(),
    createdAt: dateTimeSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const updateUserSchema = z
  .object({
    displayName: z.string().trim().max(MAX_DISPLAY_NAME_LENGTH).optional(),
    disclaimerAcceptedAt: dateTimeSchema.optional(),
    hasTutorConsent: z.boolean().optional(),
  })
  .meta({ id: 'UpdateUserRequest' });
export type UpdateUserRequest = z.infer<typeof updateUserSchema>;
