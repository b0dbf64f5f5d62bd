import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import type { UserLock } from '../users/user-lock.service.ts';
import type { SaveBookmarkRequest } from './bookmarks.schemas.ts';
import { bookmarks } from './bookmarks.table.ts';

@Injectable()
export class BookmarksRepository {
  /** The later `updatedAt` wins. The version advances either way, so the sender receives the result. */
  async saveBookmark(
    { transaction, userId, version }: UserLock,
    itemId: string,
    request: SaveBookmarkRequest,
  ): Promise<void> {
    await transaction
      .insert(bookmarks)
      .values({ userId, itemId, version, ...request })
      .onConflictDoUpdate({
        target: [bookmarks.userId, bookmarks.itemId],
        set: {
          version,
          updatedAt: sql`greatest(${bookmarks.updatedAt}, excluded.updated_at)`,
          isBookmarked: sql`case when ${bookmarks.updatedAt} > excluded.updated_at
            then ${bookmarks.isBookmarked} else excluded.is_bookmarked end`,
        },
      });
  }
}
