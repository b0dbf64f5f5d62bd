import { Module } from '@nestjs/common';
import { ExamsModule } from '../exams/exams.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { BookmarksController } from './bookmarks.controller.ts';
import { BookmarksRepository } from './bookmarks.repository.ts';
import { BookmarksService } from './bookmarks.service.ts';

@Module({
  imports: [ExamsModule, UsersModule],
  controllers: [BookmarksController],
  providers: [BookmarksRepository, BookmarksService],
  exports: [BookmarksService],
})
export class BookmarksModule {}
