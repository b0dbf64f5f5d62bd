import type { z } from 'zod';
import { StartupError } from '../common/startup-error.ts';

export type Environment = Record<string, string | undefined>;

/** Validates `environment`, naming every missing or invalid setting. An empty value is missing. */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: Environment,
): Settings {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(values);
  if (result.success) return result.data;

  const lines = result.error.issues.map(issue => {
    const name = String(issue.path[0]);
    return name in values ? `${name} is invalid: ${issue.message}` : `${name} is missing`;
  });
  throw new StartupError(['Invalid configuration:', ...lines].join('\n  '));
}
