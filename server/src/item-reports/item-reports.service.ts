import { Inject, Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error.ts';
import { CLOCK, type Clock } from '../common/clock.ts';
import { ItemsRepository } from '../items/items.repository.ts';
import { ItemReportsRepository } from './item-reports.repository.ts';
import type { CreateItemReportRequest } from './item-reports.schemas.ts';

@Injectable()
export class ItemReportsService {
  constructor(
    private readonly reportsRepository: ItemReportsRepository,
    private readonly itemsRepository: ItemsRepository,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  async createReport(userId: string, request: CreateItemReportRequest): Promise<void> {
    const { itemId: id, itemRevision: revision } = request;
    const [item] = await this.itemsRepository.findRevisions([{ id, revision }]);
    if (!item) throw new ApiError('not_found', `Revision ${revision} of item ${id} does not exist`);
    await this.reportsRepository.insertReport({
      ...request,
      userId,
      createdAt: this.clock.now().toISOString(),
    });
  }
}
