import { Module } from '@nestjs/common';
import { ContentModule } from '../content/content.module.ts';
import { ExamsModule } from '../exams/exams.module.ts';
import { BlueprintsController } from './blueprints/blueprints.controller.ts';
import { BlueprintsRepository } from './blueprints/blueprints.repository.ts';
import { BlueprintsService } from './blueprints/blueprints.service.ts';
import { InboxController } from './inbox/inbox.controller.ts';
import { InboxRepository } from './inbox/inbox.repository.ts';
import { InboxService } from './inbox/inbox.service.ts';
import { EditorItemsController } from './items/editor-items.controller.ts';
import { EditorItemsRepository } from './items/editor-items.repository.ts';
import { EditorItemsService } from './items/editor-items.service.ts';
import { ItemSearchService } from './items/item-search.service.ts';
import { OverviewController } from './overview/overview.controller.ts';
import { OverviewService } from './overview/overview.service.ts';
import { StatisticsRepository } from './statistics/statistics.repository.ts';
import { StatisticsService } from './statistics/statistics.service.ts';
import { ExportService } from './transfer/export.service.ts';
import { ImportModule } from './transfer/import.module.ts';
import { TransferController } from './transfer/transfer.controller.ts';

@Module({
  imports: [ContentModule, ExamsModule, ImportModule],
  controllers: [
    BlueprintsController,
    EditorItemsController,
    InboxController,
    OverviewController,
    TransferController,
  ],
  providers: [
    BlueprintsRepository,
    BlueprintsService,
    EditorItemsRepository,
    EditorItemsService,
    ExportService,
    InboxRepository,
    InboxService,
    ItemSearchService,
    OverviewService,
    StatisticsRepository,
    StatisticsService,
  ],
})
export class EditorModule {}
