import { Inject, Injectable } from '@nestjs/common';
import {
  FREE_DAILY_ANSWER_LIMIT,
  MAX_FREE_CUSTOM_SET_COUNT,
  selectUpcomingItems,
  UPCOMING_ITEM_COUNT,
} from '../../../engine/src/index.ts';
import type { AuthUser } from '../auth/auth.decorators.ts';
import { ApiError } from '../common/api-error.ts';
import { CLOCK, type Clock, getUtcDate } from '../common/clock.ts';
import { ExamsService } from '../exams/exams.service.ts';
import { ItemAccessRepository } from './item-access.repository.ts';
import { ItemsRepository } from './items.repository.ts';
import type { ItemList, ItemLookupQuery, NextItems, NextItemsQuery } from './items.schemas.ts';

@Injectable()
export class ItemsService {
  constructor(
    private readonly examsService: ExamsService,
    private readonly itemsRepository: ItemsRepository,
    private readonly accessRepository: ItemAccessRepository,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  async getNextItems(user: AuthUser, query: NextItemsQuery): Promise<NextItems> {
    const { examId, localDate = getUtcDate(this.clock), cachedIds = [] } = query;
    const now = this.clock.now();
    const state = await this.accessRepository.findSelectionState({
      userId: user.id,
      examId,
      localDate,
      now: now.toISOString(),
    });
    if (!state) throw new ApiError('not_found', `No enrollment in exam ${examId}`);
    if (!user.entitlement.pro && state.practiceCount >= FREE_DAILY_ANSWER_LIMIT) {
      const message = `The free limit of ${FREE_DAILY_ANSWER_LIMIT} answers is reached for ${localDate}`;
      throw new ApiError('daily_limit_reached', message);
    }

    const { exam, bank, itemById } = await this.examsService.getContent(
      examId,
      state.contentVersion,
    );
    const openTestItemIds = new Set(state.openTestItemIds);
    const itemIds = selectUpcomingItems({
      blueprint: exam,
      bank: openTestItemIds.size > 0 ? bank.filter(({ id }) => !openTestItemIds.has(id)) : bank,
      progress: state,
      now: now.getTime(),
      random: Math.random,
      count: UPCOMING_ITEM_COUNT,
      retainedIds: cachedIds,
    });
    const missingIds = itemIds.filter(id => !cachedIds.includes(id));
    return { itemIds, items: missingIds.flatMap(id => itemById.get(id) ?? []) };
  }

  async lookUpItems(user: AuthUser, query: ItemLookupQuery): Promise<ItemList> {
    const { ids, localDate = getUtcDate(this.clock) } = query;
    const items = await this.itemsRepository.findPublishedItems(ids);
    if (user.entitlement.pro) return { items };

    const { knownItemIds, practiceCount } = await this.accessRepository.getLookupState(
      user.id,
      localDate,
      ids,
    );
    const knownItems = items.filter(item => knownItemIds.includes(item.id));
    if (practiceCount >= FREE_DAILY_ANSWER_LIMIT) return { items: knownItems };

    const unseenCount = items.length - knownItems.length;
    if (unseenCount > MAX_FREE_CUSTOM_SET_COUNT) {
      const message = `ids may name ${MAX_FREE_CUSTOM_SET_COUNT} unseen items without Pro, received ${unseenCount}`;
      throw new ApiError('pro_required', message);
    }
    return { items };
  }
}
