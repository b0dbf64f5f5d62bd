import { Module } from '@nestjs/common';
import { ContentModule } from '../../content/content.module.ts';
import { ExamsModule } from '../../exams/exams.module.ts';
import { ImportService } from './import.service.ts';

/** Has no HTTP dependency, so the import command can load it. */
@Module({
  imports: [ContentModule, ExamsModule],
  providers: [ImportService],
  exports: [ImportService],
})
export class ImportModule {}
