import { Controller, Get, Query } from '@nestjs/common';
import { type AuthUser, CurrentUser } from '../auth/auth.decorators.ts';
import { Returns } from '../common/route.decorators.ts';
import {
  type ItemList,
  itemListSchema,
  type ItemLookupQuery,
  itemLookupQuerySchema,
  type NextItems,
  type NextItemsQuery,
  nextItemsQuerySchema,
  nextItemsSchema,
} from './items.schemas.ts';
import { ItemsService } from './items.service.ts';

@Controller('items')
export class ItemsController {
  constructor(private readonly itemsService: ItemsService) {}

  @Get('next')
  @Returns(nextItemsSchema)
  getNextItems(
    @CurrentUser() user: AuthUser,
    @Query({ schema: nextItemsQuerySchema }) query: NextItemsQuery,
  ): Promise<NextItems> {
    return this.itemsService.getNextItems(user, query);
  }

  @Get('lookup')
  @Returns(itemListSchema)
  lookUpItems(
    @CurrentUser() user: AuthUser,
    @Query({ schema: itemLookupQuerySchema }) query: ItemLookupQuery,
  ): Promise<ItemList> {
    return this.itemsService.lookUpItems(user, query);
  }
}
