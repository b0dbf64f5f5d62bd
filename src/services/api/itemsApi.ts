import type { LocalDate } from '../../../engine/src/index.ts';
import type { ApiClient } from './apiClient';
import type { Item, Operations, RequestBody, Schemas } from './types';

export type ItemReport = RequestBody<Operations['createItemReport']>;

interface NextItemsQuery {
  examId: string;
  localDate: LocalDate;
  cachedIds: string[];
}

export async function getNextItems(
  { http }: ApiClient,
  { cachedIds, ...query }: NextItemsQuery,
): Promise<Schemas['NextItems']> {
  const params = cachedIds.length > 0 ? { ...query, cachedIds: cachedIds.join(',') } : query;
  const { data } = await http.get<Schemas['NextItems']>('/items/next', { params });
  return data;
}

export async function lookUpItems(
  { http }: ApiClient,
  itemIds: string[],
  localDate: LocalDate,
): Promise<Item[]> {
  const params = { ids: itemIds.join(','), localDate };
  const { data } = await http.get<{ items: Item[] }>('/items/lookup', { params });
  return data.items;
}

export async function createItemReport({ http }: ApiClient, report: ItemReport): Promise<void> {
  await http.post('/item-reports', report);
}
