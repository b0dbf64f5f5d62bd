import { Controller, Get, Query } from '@nestjs/common';
import { type AuthUser, CurrentUser } from '../auth/auth.decorators.ts';
import { Returns } from '../common/route.decorators.ts';
import {
  type ProgressChanges,
  progressChangesSchema,
  type ProgressQuery,
  progressQuerySchema,
} from './progress.schemas.ts';
import { ProgressService } from './progress.service.ts';

@Controller('progress')
export class ProgressController {
  constructor(private readonly progressService: ProgressService) {}

  @Get()
  @Returns(progressChangesSchema)
  getProgress(
    @CurrentUser() user: AuthUser,
    @Query({ schema: progressQuerySchema }) query: ProgressQuery,
  ): Promise<ProgressChanges> {
    return this.progressService.getProgress(user.id, query.cursor);
  }
}
