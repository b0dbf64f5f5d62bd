import { z } from 'zod';
import { emailSchema } from '../src/auth/auth.schemas.ts';
import { dateTimeSchema, slugSchema } from '../src/common/common.schemas.ts';

const MAX_HISTORY_DAY_COUNT = 365;
const MAX_TODAY_ANSWER_COUNT = 100;

export const createDevUserSchema = z.object({
  email: emailSchema,
  isEditor: z.boolean().optional(),
  isPro: z.boolean().optional(),
  /** Defaults to PNLE when a history or answers are requested, and otherwise to no enrollment. */
  examIds: z.array(slugSchema).optional(),
  /** Days of practice up to yesterday. 0 gives only a finished diagnostic; absent gives none. */
  historyDayCount: z.int().min(0).max(MAX_HISTORY_DAY_COUNT).optional(),
  /** Practice answers in the first exam, dated today in the server's time zone. */
  todayAnswerCount: z.int().min(0).max(MAX_TODAY_ANSWER_COUNT).optional(),
});
export type CreateDevUserRequest = z.infer<typeof createDevUserSchema>;

export const saveDevEntitlementSchema = z.object({
  email: emailSchema,
  pro: z.boolean(),
  expiresAt: dateTimeSchema.nullable().default(null),
});
export type SaveDevEntitlementRequest = z.infer<typeof saveDevEntitlementSchema>;
