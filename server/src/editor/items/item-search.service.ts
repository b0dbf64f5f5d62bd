import { Injectable } from '@nestjs/common';
import type { SQL } from 'drizzle-orm';
import { hasItemId } from '../../content/item-writer.repository.ts';
import { getNextOffset } from '../paging.ts';
import { StatisticsService } from '../statistics/statistics.service.ts';
import { buildFilterCondition, EditorItemsRepository } from './editor-items.repository.ts';
import type { ItemFilter, ItemIdList, ItemPage, ItemPageQuery } from './editor-items.schemas.ts';

@Injectable()
export class ItemSearchService {
  constructor(
    private readonly itemsRepository: EditorItemsRepository,
    private readonly statisticsService: StatisticsService,
  ) {}

  async listItems({ offset, ...filter }: ItemPageQuery): Promise<ItemPage> {
    const condition = await this.resolveFilter(filter);
    const [entries, totalCount] = await Promise.all([
      this.itemsRepository.listEntries(condition, offset),
      this.itemsRepository.countItems(condition),
    ]);
    const flaggedIds = await this.statisticsService.listFlaggedIds(
      hasItemId(entries.map(entry => entry.id)),
    );
    return {
      items: entries.map(entry => ({ ...entry, hasSuspectedKey: flaggedIds.includes(entry.id) })),
      totalCount,
      nextOffset: getNextOffset(offset, totalCount),
    };
  }

  async listItemIds(filter: ItemFilter): Promise<ItemIdList> {
    return { ids: await this.itemsRepository.listIds(await this.resolveFilter(filter)) };
  }

  private async resolveFilter(filter: ItemFilter): Promise<SQL | undefined> {
    const condition = buildFilterCondition(filter);
    if (filter.problem !== 'suspectedKey') return condition;
    return hasItemId(await this.statisticsService.listFlaggedIds(condition));
  }
}
