import { Module } from '@nestjs/common';
import { ExamsModule } from '../exams/exams.module.ts';
import { ItemReportsController } from './item-reports.controller.ts';
import { ItemReportsRepository } from './item-reports.repository.ts';
import { ItemReportsService } from './item-reports.service.ts';

@Module({
  imports: [ExamsModule],
  controllers: [ItemReportsController],
  providers: [ItemReportsRepository, ItemReportsService],
})
export class ItemReportsModule {}
