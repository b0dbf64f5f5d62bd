import { Body, Controller, Post } from '@nestjs/common';
import { type AuthUser, CurrentUser } from '../auth/auth.decorators.ts';
import { ReturnsNoContent } from '../common/route.decorators.ts';
import { type CreateItemReportRequest, createItemReportSchema } from './item-reports.schemas.ts';
import { ItemReportsService } from './item-reports.service.ts';

@Controller('item-reports')
export class ItemReportsController {
  constructor(private readonly reportsService: ItemReportsService) {}

  @Post()
  @ReturnsNoContent()
  createItemReport(
    @CurrentUser() user: AuthUser,
    @Body({ schema: createItemReportSchema }) body: CreateItemReportRequest,
  ): Promise<void> {
    return this.reportsService.createReport(user.id, body);
  }
}
