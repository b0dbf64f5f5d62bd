import { Body, Controller, Get, Param, Patch, Post } from '@nestjs/common';
import { type AuthUser, CurrentUser } from '../auth/auth.decorators.ts';
import { uuidSchema } from '../common/common.schemas.ts';
import { Returns } from '../common/route.decorators.ts';
import {
  type CreateSessionRequest,
  createSessionSchema,
  type Session,
  type SessionDetail,
  sessionDetailSchema,
  sessionSchema,
  type UpdateSessionRequest,
  updateSessionSchema,
} from './sessions.schemas.ts';
import { SessionsService } from './sessions.service.ts';

@Controller('sessions')
export class SessionsController {
  constructor(private readonly sessionsService: SessionsService) {}

  @Post()
  @Returns(sessionDetailSchema)
  createSession(
    @CurrentUser() user: AuthUser,
    @Body({ schema: createSessionSchema }) body: CreateSessionRequest,
  ): Promise<SessionDetail> {
    return this.sessionsService.createSession(user, body);
  }

  @Get(':id')
  @Returns(sessionDetailSchema)
  getSession(
    @CurrentUser() user: AuthUser,
    @Param('id', { schema: uuidSchema }) id: string,
  ): Promise<SessionDetail> {
    return this.sessionsService.getSession(user.id, id);
  }

  @Patch(':id')
  @Returns(sessionSchema)
  updateSession(
    @CurrentUser() user: AuthUser,
    @Param('id', { schema: uuidSchema }) id: string,
    @Body({ schema: updateSessionSchema }) body: UpdateSessionRequest,
  ): Promise<Session> {
    return this.sessionsService.updateSession(user.id, id, body);
  }
}
