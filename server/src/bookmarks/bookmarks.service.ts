import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error.ts';
import { ItemsRepository } from '../items/items.repository.ts';
import { UserLockService } from '../users/user-lock.service.ts';
import { BookmarksRepository } from './bookmarks.repository.ts';
import type { SaveBookmarkRequest } from './bookmarks.schemas.ts';

@Injectable()
export class BookmarksService {
  constructor(
    private readonly bookmarksRepository: BookmarksRepository,
    private readonly itemsRepository: ItemsRepository,
    private readonly userLockService: UserLockService,
  ) {}

  async saveBookmark(userId: string, itemId: string, request: SaveBookmarkRequest): Promise<void> {
    if (!(await this.itemsRepository.hasItem(itemId)))
      throw new ApiError('not_found', `Item ${itemId} does not exist`);
    await this.userLockService.runWithLock(userId, lock =>
      this.bookmarksRepository.saveBookmark(lock, itemId, request),
    );
  }
}
