import { Body, Controller, Delete, Param, Put } from '@nestjs/common';
import { type AuthUser, CurrentUser } from '../auth/auth.decorators.ts';
import { uuidSchema } from '../common/common.schemas.ts';
import { ReturnsNoContent } from '../common/route.decorators.ts';
import { type SaveFlashcardRequest, saveFlashcardSchema } from './flashcards.schemas.ts';
import { FlashcardsService } from './flashcards.service.ts';

@Controller('flashcards')
export class FlashcardsController {
  constructor(private readonly flashcardsService: FlashcardsService) {}

  @Put(':id')
  @ReturnsNoContent()
  saveFlashcard(
    @CurrentUser() user: AuthUser,
    @Param('id', { schema: uuidSchema }) id: string,
    @Body({ schema: saveFlashcardSchema }) body: SaveFlashcardRequest,
  ): Promise<void> {
    return this.flashcardsService.saveFlashcard(user.id, id, body);
  }

  @Delete(':id')
  @ReturnsNoContent()
  deleteFlashcard(
    @CurrentUser() user: AuthUser,
    @Param('id', { schema: uuidSchema }) id: string,
  ): Promise<void> {
    return this.flashcardsService.deleteFlashcard(user.id, id);
  }
}
