import { Module } from '@nestjs/common';
import { ItemsRepository } from '../items/items.repository.ts';
import { ExamsController } from './exams.controller.ts';
import { ExamsRepository } from './exams.repository.ts';
import { ExamsService } from './exams.service.ts';

@Module({
  controllers: [ExamsController],
  providers: [ExamsRepository, ExamsService, ItemsRepository],
  exports: [ExamsRepository, ExamsService, ItemsRepository],
})
export class ExamsModule {}
