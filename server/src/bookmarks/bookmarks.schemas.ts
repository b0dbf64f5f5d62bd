import { z } from 'zod';
import { dateTimeSchema, slugSchema, uuidSchema } from '../common/common.schemas.ts';

export const bookmarkSchema = z
  .object({ itemId: uuidSchema, examId: slugSchema, updatedAt: dateTimeSchema })
  .meta({ id: 'Bookmark' });

export const saveBookmarkSchema = z
  .object({ isBookmarked: z.boolean(), updatedAt: dateTimeSchema })
  .meta({ id: 'SaveBookmarkRequest' });
export type SaveBookmarkRequest = z.infer<typeof saveBookmarkSchema>;
