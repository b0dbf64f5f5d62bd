import { z } from 'zod';
import { authSettings } from '../auth/auth.settings.ts';
import { databaseSettings } from '../database/database.settings.ts';
import { passkeysSettings } from '../passkeys/passkeys.settings.ts';
import { purchasesSettings } from '../purchases/purchases.settings.ts';
import { tutorSettings } from '../tutor/tutor.settings.ts';

export const CONFIG = Symbol('CONFIG');

export const configSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  TRUSTED_PROXIES: z.string().optional(),
  ...databaseSettings,
  ...authSettings,
  ...passkeysSettings,
  ...purchasesSettings,
  ...tutorSettings,
});

export type Config = z.infer<typeof configSchema>;
