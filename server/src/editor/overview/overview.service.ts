import { Injectable } from '@nestjs/common';
import { ExamsRepository } from '../../exams/exams.repository.ts';
import { InboxRepository } from '../inbox/inbox.repository.ts';
import { EditorItemsRepository } from '../items/editor-items.repository.ts';
import { MAX_FILE_BYTES, MAX_IMPORT_ROW_COUNT } from '../spreadsheets/limits.ts';
import type { EditorOverview } from './overview.schemas.ts';

@Injectable()
export class OverviewService {
  constructor(
    private readonly examsRepository: ExamsRepository,
    private readonly inboxRepository: InboxRepository,
    private readonly itemsRepository: EditorItemsRepository,
  ) {}

  async getOverview(): Promise<EditorOverview> {
    return {
      exams: await this.examsRepository.listExams(),
      itemCounts: await this.itemsRepository.countItemsByStatus(),
      openReportCounts: {
        item: await this.inboxRepository.countReports({ kind: 'item', isResolved: false }),
        tutor: await this.inboxRepository.countReports({ kind: 'tutor', isResolved: false }),
      },
      importLimits: { maxRowCount: MAX_IMPORT_ROW_COUNT, maxFileBytes: MAX_FILE_BYTES },
    };
  }
}
