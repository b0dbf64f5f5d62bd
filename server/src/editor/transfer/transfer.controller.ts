import { Controller, Get, Post, Query, UploadedFile, UseInterceptors } from '@nestjs/common';
import { FileInterceptor, type UploadedMultipartFile } from '@nestjs/platform-fastify/multipart';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import { EditorOnly } from '../../auth/auth.decorators.ts';
import { ApiError } from '../../common/api-error.ts';
import { Returns } from '../../common/route.decorators.ts';
import { MAX_FILE_BYTES } from '../spreadsheets/limits.ts';
import { ExportService } from './export.service.ts';
import { ImportService } from './import.service.ts';
import {
  type ExportQuery,
  exportQuerySchema,
  type ImportOptions,
  importOptionsSchema,
  type ImportResult,
  importResultSchema,
  type SpreadsheetFile,
  spreadsheetFileSchema,
} from './transfer.schemas.ts';

@Controller('items')
@EditorOnly()
export class TransferController {
  constructor(
    private readonly exportService: ExportService,
    private readonly importService: ImportService,
  ) {}

  @Post('import')
  @UseInterceptors(FileInterceptor('file', { limits: { fileSize: MAX_FILE_BYTES, fields: 0 } }))
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: {
      type: 'object',
      required: ['file'],
      properties: { file: { type: 'string', format: 'binary' } },
    },
  })
  @Returns(importResultSchema)
  importItems(
    @UploadedFile() file: UploadedMultipartFile | undefined,
    @Query({ schema: importOptionsSchema }) options: ImportOptions,
  ): Promise<ImportResult> {
    if (!file?.buffer) throw new ApiError('bad_request', 'The multipart field "file" is missing');
    return this.importService.importItems(file.buffer, options);
  }

  @Get('export')
  @Returns(spreadsheetFileSchema)
  exportItems(@Query({ schema: exportQuerySchema }) query: ExportQuery): Promise<SpreadsheetFile> {
    return this.exportService.exportItems(query);
  }

  @Get('template')
  @Returns(spreadsheetFileSchema)
  getImportTemplate(
    @Query({ schema: exportQuerySchema }) query: ExportQuery,
  ): Promise<SpreadsheetFile> {
    return this.exportService.getTemplate(query);
  }
}
