import { Body, Controller, Delete, Param, Post } from '@nestjs/common';
import { type AuthUser, CurrentUser } from '../auth/auth.decorators.ts';
import { uuidSchema } from '../common/common.schemas.ts';
import { Returns, ReturnsNoContent } from '../common/route.decorators.ts';
import { type UploadResults, uploadResultsSchema } from '../progress/upload.schemas.ts';
import { type UploadGradesRequest, uploadGradesSchema } from './flashcard-grades.schemas.ts';
import { FlashcardGradesService } from './flashcard-grades.service.ts';

@Controller('flashcard-grades')
export class FlashcardGradesController {
  constructor(private readonly gradesService: FlashcardGradesService) {}

  @Post()
  @Returns(uploadResultsSchema)
  uploadFlashcardGrades(
    @CurrentUser() user: AuthUser,
    @Body({ schema: uploadGradesSchema }) body: UploadGradesRequest,
  ): Promise<UploadResults> {
    return this.gradesService.uploadGrades(user.id, body.grades);
  }

  @Delete(':id')
  @ReturnsNoContent()
  undoFlashcardGrade(
    @CurrentUser() user: AuthUser,
    @Param('id', { schema: uuidSchema }) id: string,
  ): Promise<void> {
    return this.gradesService.undoGrade(user.id, id);
  }
}
