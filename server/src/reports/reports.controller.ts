import { Controller, Get, Query } from '@nestjs/common';
import { type AuthUser, CurrentUser, ProOnly } from '../auth/auth.decorators.ts';
import { Returns } from '../common/route.decorators.ts';
import {
  type HistoryPage,
  historyPageSchema,
  type HistoryQuery,
  historyQuerySchema,
  type MockHistory,
  mockHistorySchema,
  type ReportQuery,
  reportQuerySchema,
  type Trends,
  trendsSchema,
} from './reports.schemas.ts';
import { ReportsService } from './reports.service.ts';

@Controller('reports')
export class ReportsController {
  constructor(private readonly reportsService: ReportsService) {}

  @Get('history')
  @Returns(historyPageSchema)
  listHistory(
    @CurrentUser() user: AuthUser,
    @Query({ schema: historyQuerySchema }) query: HistoryQuery,
  ): Promise<HistoryPage> {
    return this.reportsService.listHistory(user, query);
  }

  @Get('trends')
  @ProOnly()
  @Returns(trendsSchema)
  getTrends(
    @CurrentUser() user: AuthUser,
    @Query({ schema: reportQuerySchema }) query: ReportQuery,
  ): Promise<Trends> {
    return this.reportsService.getTrends(user.id, query.examId);
  }

  @Get('mocks')
  @ProOnly()
  @Returns(mockHistorySchema)
  listMocks(
    @CurrentUser() user: AuthUser,
    @Query({ schema: reportQuerySchema }) query: ReportQuery,
  ): Promise<MockHistory> {
    return this.reportsService.listMocks(user.id, query.examId);
  }
}
