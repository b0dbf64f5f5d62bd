import { Module } from '@nestjs/common';
import { ExamsModule } from '../exams/exams.module.ts';
import { ItemAccessRepository } from './item-access.repository.ts';
import { ItemsController } from './items.controller.ts';
import { ItemsService } from './items.service.ts';

@Module({
  imports: [ExamsModule],
  controllers: [ItemsController],
  providers: [ItemAccessRepository, ItemsService],
})
export class ItemsModule {}
