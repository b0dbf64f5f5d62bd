import { Controller, Get, Param } from '@nestjs/common';
import { slugSchema } from '../common/common.schemas.ts';
import { Returns } from '../common/route.decorators.ts';
import {
  type Exam,
  type ExamList,
  examListSchema,
  examSchema,
  type ItemIndex,
  itemIndexSchema,
} from './exams.schemas.ts';
import { ExamsService } from './exams.service.ts';

@Controller('exams')
export class ExamsController {
  constructor(private readonly examsService: ExamsService) {}

  @Get()
  @Returns(examListSchema)
  listExams(): Promise<ExamList> {
    return this.examsService.listExams();
  }

  @Get(':id')
  @Returns(examSchema)
  getExam(@Param('id', { schema: slugSchema }) id: string): Promise<Exam> {
    return this.examsService.getExam(id);
  }

  @Get(':id/item-index')
  @Returns(itemIndexSchema)
  getItemIndex(@Param('id', { schema: slugSchema }) id: string): Promise<ItemIndex> {
    return this.examsService.getItemIndex(id);
  }
}
