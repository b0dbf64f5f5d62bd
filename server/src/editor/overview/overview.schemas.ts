import { z } from 'zod';
import { slugSchema } from '../../common/common.schemas.ts';
import { examSchema } from '../../exams/exams.schemas.ts';
import { itemStatusSchema } from '../../items/items.schemas.ts';

export const editorOverviewSchema = z
  .object({
    exams: z.array(examSchema).describe('Every exam, including those without published items'),
    itemCounts: z.array(
      z.object({ examId: slugSchema, status: itemStatusSchema, itemCount: z.int() }),
    ),
    openReportCounts: z.object({ item: z.int(), tutor: z.int() }),
    importLimits: z.object({ maxRowCount: z.int(), maxFileBytes: z.int() }),
  })
  .meta({ id: 'EditorOverview' });
export type EditorOverview = z.infer<typeof editorOverviewSchema>;
