import { z } from 'zod';

export const databaseSettings = {
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
};

export const databaseConfigSchema = z.object(databaseSettings);
export type DatabaseConfig = z.infer<typeof databaseConfigSchema>;
