import { z } from 'zod';
import { dateTimeSchema } from '../common/common.schemas.ts';
import { userSchema } from '../users/users.schemas.ts';
import { EXPORTED_TABLES } from './exported-tables.ts';

const rowListSchema = z.array(z.record(z.string(), z.unknown()));

export const accountExportSchema = z
  .object({
    exportedAt: dateTimeSchema,
    user: userSchema,
    ...Object.fromEntries(Object.keys(EXPORTED_TABLES).map(name => [name, rowListSchema])),
  })
  .meta({ id: 'AccountExport' });
