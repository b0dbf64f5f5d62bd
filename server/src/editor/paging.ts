import { z } from 'zod';

export const PAGE_SIZE = 30;
const MAX_OFFSET = 10_000_000;

export const offsetSchema = z.coerce.number().int().min(0).max(MAX_OFFSET).default(0);

export const pageFields = {
  totalCount: z.int(),
  nextOffset: z.int().nullable(),
};

export function getNextOffset(offset: number, totalCount: number): number | null {
  const nextOffset = offset + PAGE_SIZE;
  return nextOffset < totalCount ? nextOffset : null;
}
