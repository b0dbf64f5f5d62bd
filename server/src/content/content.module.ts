import { Module } from '@nestjs/common';
import { ExamsModule } from '../exams/exams.module.ts';
import { ContentRepository } from './content.repository.ts';
import { ContentService } from './content.service.ts';
import { ItemWriterRepository } from './item-writer.repository.ts';
import { ItemWriterService } from './item-writer.service.ts';

@Module({
  imports: [ExamsModule],
  providers: [ContentRepository, ContentService, ItemWriterRepository, ItemWriterService],
  exports: [ContentService, ItemWriterService],
})
export class ContentModule {}
