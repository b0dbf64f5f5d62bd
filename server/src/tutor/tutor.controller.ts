import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Post,
  Query,
  Res,
} from '@nestjs/common';
import { ApiProduces, ApiResponse, getSchemaPath } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { type AuthUser, CurrentUser, ProOnly } from '../auth/auth.decorators.ts';
import { uuidSchema } from '../common/common.schemas.ts';
import { Returns, ReturnsNoContent } from '../common/route.decorators.ts';
import { NDJSON_CONTENT_TYPE, streamNdjson } from './stream-ndjson.ts';
import { TutorMessagesService } from './tutor-messages.service.ts';
import { TutorQuotaService } from './tutor-quota.service.ts';
import { TutorReportsService } from './tutor-reports.service.ts';
import { TutorThreadsService } from './tutor-threads.service.ts';
import {
  type CreateTutorReportRequest,
  createTutorReportSchema,
  type SendTutorMessageRequest,
  sendTutorMessageSchema,
  tutorEventSchema,
  type TutorExchangeList,
  tutorExchangeListSchema,
  type TutorPageQuery,
  tutorPageQuerySchema,
  type TutorQuota,
  tutorQuotaSchema,
  type TutorThreadDetail,
  tutorThreadDetailSchema,
  type TutorThreadList,
  tutorThreadListSchema,
} from './tutor.schemas.ts';

/** A refusal is ordinary JSON, also on a route that produces NDJSON. */
const ERROR_CONTENT = { 'application/json': { schema: { $ref: getSchemaPath('ApiError') } } };

@Controller('tutor')
export class TutorController {
  constructor(
    private readonly messagesService: TutorMessagesService,
    private readonly quotaService: TutorQuotaService,
    private readonly threadsService: TutorThreadsService,
    private readonly reportsService: TutorReportsService,
  ) {}

  @Post('messages')
  @ProOnly()
  @HttpCode(HttpStatus.OK)
  @ApiProduces(NDJSON_CONTENT_TYPE)
  @ApiResponse({ status: HttpStatus.OK, standardSchema: tutorEventSchema })
  @ApiResponse({ status: 'default', content: ERROR_CONTENT })
  sendTutorMessage(
    @CurrentUser() user: AuthUser,
    @Body({ schema: sendTutorMessageSchema }) body: SendTutorMessageRequest,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    return streamNdjson(reply, sendEvent =>
      this.messagesService.sendMessage(user, body, sendEvent),
    );
  }

  @Get('quota')
  @ProOnly()
  @Returns(tutorQuotaSchema)
  getTutorQuota(@CurrentUser() user: AuthUser): Promise<TutorQuota> {
    return this.quotaService.getQuota(user.id);
  }

  @Get('threads')
  @ProOnly()
  @Returns(tutorThreadListSchema)
  listTutorThreads(
    @CurrentUser() user: AuthUser,
    @Query({ schema: tutorPageQuerySchema }) query: TutorPageQuery,
  ): Promise<TutorThreadList> {
    return this.threadsService.listThreads(user.id, query.cursor);
  }

  @Get('threads/:id')
  @ProOnly()
  @Returns(tutorThreadDetailSchema)
  getTutorThread(
    @CurrentUser() user: AuthUser,
    @Param('id', { schema: uuidSchema }) id: string,
  ): Promise<TutorThreadDetail> {
    return this.threadsService.getThread(user.id, id);
  }

  @Get('threads/:id/exchanges')
  @ProOnly()
  @Returns(tutorExchangeListSchema)
  listTutorExchanges(
    @CurrentUser() user: AuthUser,
    @Param('id', { schema: uuidSchema }) id: string,
    @Query({ schema: tutorPageQuerySchema }) query: TutorPageQuery,
  ): Promise<TutorExchangeList> {
    return this.threadsService.listExchanges(user.id, id, query.cursor);
  }

  @Delete('threads/:id')
  @ReturnsNoContent()
  deleteTutorThread(
    @CurrentUser() user: AuthUser,
    @Param('id', { schema: uuidSchema }) id: string,
  ): Promise<void> {
    return this.threadsService.deleteThread(user.id, id);
  }

  @Post('reports')
  @ReturnsNoContent()
  createTutorReport(
    @CurrentUser() user: AuthUser,
    @Body({ schema: createTutorReportSchema }) body: CreateTutorReportRequest,
  ): Promise<void> {
    return this.reportsService.createReport(user.id, body);
  }
}
