import { Injectable } from '@nestjs/common';
import { getSingleRow } from '../../database/database.ts';
import { ExamsService } from '../../exams/exams.service.ts';
import { EditorItemsRepository } from '../items/editor-items.repository.ts';
import type { SpreadsheetFormat } from '../spreadsheets/write-spreadsheet.ts';
import { buildTemplateItems } from './template-items.ts';
import type { ExportQuery, SpreadsheetFile } from './transfer.schemas.ts';
import { writeItemTable } from './write-item-table.ts';

const MIME_TYPES: Record<SpreadsheetFormat, string> = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

function buildFile(baseName: string, format: SpreadsheetFormat, bytes: Buffer): SpreadsheetFile {
  return {
    fileName: `${baseName}.${format}`,
    mimeType: MIME_TYPES[format],
    content: bytes.toString('base64'),
  };
}

@Injectable()
export class ExportService {
  constructor(
    private readonly examsService: ExamsService,
    private readonly itemsRepository: EditorItemsRepository,
  ) {}

  async exportItems({ examId, format }: ExportQuery): Promise<SpreadsheetFile> {
    const exam = await this.examsService.getExam(examId);
    const examItems = await this.itemsRepository.listExamItems(examId);
    return buildFile(`${examId}-questions`, format, await writeItemTable(format, exam, examItems));
  }

  async getTemplate({ examId, format }: ExportQuery): Promise<SpreadsheetFile> {
    const exam = await this.examsService.getExam(examId);
    const examples = buildTemplateItems(getSingleRow(exam.domains).id);
    return buildFile(`${examId}-template`, format, await writeItemTable(format, exam, examples));
  }
}
