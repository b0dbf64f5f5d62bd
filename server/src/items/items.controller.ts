import { Controller, Get, Query, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { type AuthUser, CurrentUser } from '../auth/auth.decorators.ts';
import { Returns } from '../common/route.decorators.ts';
import {
  type ItemList,
  itemListSchema,
  type ItemLookupQuery,
  itemLookupQuerySchema,
  type NextItemsQuery,
  nextItemsQuerySchema,
  nextItemsSchema,
} from './items.schemas.ts';
import { ItemsService } from './items.service.ts';
import { serializeNextItems } from './serialize-next-items.ts';

@Controller('items')
export class ItemsController {
  constructor(private readonly itemsService: ItemsService) {}

  @Get('next')
  @Returns(nextItemsSchema)
  async getNextItems(
    @CurrentUser() user: AuthUser,
    @Query({ schema: nextItemsQuerySchema }) query: NextItemsQuery,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<Buffer> {
    const nextItems = await this.itemsService.getNextItems(user, query);
    reply.type('application/json; charset=utf-8');
    return serializeNextItems(nextItems);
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
