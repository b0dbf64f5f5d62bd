import { Body, Controller, Get, Param, Patch, Post, Put, Query } from '@nestjs/common';
import { EditorOnly } from '../../auth/auth.decorators.ts';
import { uuidSchema } from '../../common/common.schemas.ts';
import { Returns } from '../../common/route.decorators.ts';
import { type ItemStatistics, itemStatisticsSchema } from '../statistics/statistics.schemas.ts';
import { StatisticsService } from '../statistics/statistics.service.ts';
import {
  type CreateItemRequest,
  createItemSchema,
  type EditorItem,
  editorItemSchema,
  type ItemFilter,
  itemFilterSchema,
  type ItemIdList,
  itemIdListSchema,
  type ItemPage,
  type ItemPageQuery,
  itemPageQuerySchema,
  itemPageSchema,
  type ItemStatusResult,
  itemStatusResultSchema,
  type UpdateItemRequest,
  updateItemSchema,
  type UpdateItemStatusRequest,
  updateItemStatusSchema,
} from './editor-items.schemas.ts';
import { EditorItemsService } from './editor-items.service.ts';
import { ItemSearchService } from './item-search.service.ts';

@Controller('items')
@EditorOnly()
export class EditorItemsController {
  constructor(
    private readonly itemsService: EditorItemsService,
    private readonly searchService: ItemSearchService,
    private readonly statisticsService: StatisticsService,
  ) {}

  @Get()
  @Returns(itemPageSchema)
  listItems(@Query({ schema: itemPageQuerySchema }) query: ItemPageQuery): Promise<ItemPage> {
    return this.searchService.listItems(query);
  }

  @Get('ids')
  @Returns(itemIdListSchema)
  listItemIds(@Query({ schema: itemFilterSchema }) filter: ItemFilter): Promise<ItemIdList> {
    return this.searchService.listItemIds(filter);
  }

  @Post()
  @Returns(editorItemSchema)
  createItem(@Body({ schema: createItemSchema }) body: CreateItemRequest): Promise<EditorItem> {
    return this.itemsService.createItem(body);
  }

  @Patch()
  @Returns(itemStatusResultSchema)
  updateItemStatus(
    @Body({ schema: updateItemStatusSchema }) body: UpdateItemStatusRequest,
  ): Promise<ItemStatusResult> {
    return this.itemsService.updateStatus(body);
  }

  @Get(':id')
  @Returns(editorItemSchema)
  getItem(@Param('id', { schema: uuidSchema }) id: string): Promise<EditorItem> {
    return this.itemsService.getItem(id);
  }

  @Put(':id')
  @Returns(editorItemSchema)
  updateItem(
    @Param('id', { schema: uuidSchema }) id: string,
    @Body({ schema: updateItemSchema }) body: UpdateItemRequest,
  ): Promise<EditorItem> {
    return this.itemsService.updateItem(id, body);
  }

  @Get(':id/statistics')
  @Returns(itemStatisticsSchema)
  getItemStatistics(@Param('id', { schema: uuidSchema }) id: string): Promise<ItemStatistics> {
    return this.statisticsService.getStatistics(id);
  }
}
