import { Body, Controller, Post } from '@nestjs/common';
import { type AuthUser, CurrentUser } from '../auth/auth.decorators.ts';
import { Returns } from '../common/route.decorators.ts';
import { type UploadResults, uploadResultsSchema } from '../progress/upload.schemas.ts';
import { type UploadAttemptsRequest, uploadAttemptsSchema } from './attempts.schemas.ts';
import { AttemptsService } from './attempts.service.ts';

@Controller('attempts')
export class AttemptsController {
  constructor(private readonly attemptsService: AttemptsService) {}

  @Post()
  @Returns(uploadResultsSchema)
  uploadAttempts(
    @CurrentUser() user: AuthUser,
    @Body({ schema: uploadAttemptsSchema }) body: UploadAttemptsRequest,
  ): Promise<UploadResults> {
    return this.attemptsService.uploadAttempts(user.id, body.attempts);
  }
}
