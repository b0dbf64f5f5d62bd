import { z } from 'zod';

// ISO 8601 allows years that PostgreSQL refuses, and epoch milliseconds must not be negative.
const MIN_YEAR = 1970;
const MAX_YEAR = 2999;
const YEAR_RANGE_MESSAGE = `Year must be between ${MIN_YEAR} and ${MAX_YEAR}`;
const MAX_SLUG_LENGTH = 80;

function hasSupportedYear(isoText: string): boolean {
  const year = Number(isoText.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

/** Lower-cased as PostgreSQL returns it, so that ids compare equal in maps. */
export const uuidSchema = z.uuid().toLowerCase();
/** The id of an exam (`cse-pro`) or of a domain (`let-pe_field`). */
export const slugSchema = z
  .string()
  .max(MAX_SLUG_LENGTH)
  .regex(/^[a-z0-9_-]+$/);
export const dateTimeSchema = z.iso.datetime().refine(hasSupportedYear, YEAR_RANGE_MESSAGE);
export const localDateSchema = z.iso.date().refine(hasSupportedYear, YEAR_RANGE_MESSAGE);

/** A query parameter that holds comma-separated UUIDs. */
export function createUuidListSchema(maxCount: number): z.ZodType<string[], string> {
  return z
    .string()
    .transform(text => (text === '' ? [] : [...new Set(text.split(','))]))
    .pipe(z.array(uuidSchema).max(maxCount));
}
