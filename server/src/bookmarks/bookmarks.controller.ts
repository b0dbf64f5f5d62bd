import { Body, Controller, Param, Put } from '@nestjs/common';
import { type AuthUser, CurrentUser } from '../auth/auth.decorators.ts';
import { uuidSchema } from '../common/common.schemas.ts';
import { ReturnsNoContent } from '../common/route.decorators.ts';
import { type SaveBookmarkRequest, saveBookmarkSchema } from './bookmarks.schemas.ts';
import { BookmarksService } from './bookmarks.service.ts';

@Controller('bookmarks')
export class BookmarksController {
  constructor(private readonly bookmarksService: BookmarksService) {}

  @Put(':itemId')
  @ReturnsNoContent()
  saveBookmark(
    @CurrentUser() user: AuthUser,
    @Param('itemId', { schema: uuidSchema }) itemId: string,
    @Body({ schema: saveBookmarkSchema }) body: SaveBookmarkRequest,
  ): Promise<void> {
    return this.bookmarksService.saveBookmark(user.id, itemId, body);
  }
}
