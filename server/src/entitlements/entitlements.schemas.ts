import { z } from 'zod';
import { dateTimeSchema } from '../common/common.schemas.ts';

export const entitlementSchema = z
  .object({
    pro: z.boolean().describe('False once expiresAt has passed'),
    expiresAt: dateTimeSchema.nullable(),
    source: z.string().describe('What granted Pro, or "none"'),
  })
  .meta({ id: 'Entitlement' });
export type Entitlement = z.infer<typeof entitlementSchema>;
