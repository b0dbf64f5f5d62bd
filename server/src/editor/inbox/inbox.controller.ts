import { Body, Controller, Get, Param, Patch, Query } from '@nestjs/common';
import { EditorOnly } from '../../auth/auth.decorators.ts';
import { uuidSchema } from '../../common/common.schemas.ts';
import { Returns, ReturnsNoContent } from '../../common/route.decorators.ts';
import {
  type InboxPage,
  inboxPageSchema,
  type InboxQuery,
  inboxQuerySchema,
  type UpdateInboxReportRequest,
  updateInboxReportSchema,
} from './inbox.schemas.ts';
import { InboxService } from './inbox.service.ts';

@Controller('editor/reports')
@EditorOnly()
export class InboxController {
  constructor(private readonly inboxService: InboxService) {}

  @Get()
  @Returns(inboxPageSchema)
  listInboxReports(@Query({ schema: inboxQuerySchema }) query: InboxQuery): Promise<InboxPage> {
    return this.inboxService.listReports(query);
  }

  @Patch(':id')
  @ReturnsNoContent()
  updateInboxReport(
    @Param('id', { schema: uuidSchema }) id: string,
    @Body({ schema: updateInboxReportSchema }) body: UpdateInboxReportRequest,
  ): Promise<void> {
    return this.inboxService.updateReport(id, body);
  }
}
