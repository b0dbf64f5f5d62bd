import type { PickedFile } from '../deviceTypes';
import { type ApiClient, TRANSFER_TIMEOUT_MS } from './apiClient';
import type { Operations, Schemas } from './types';

export type EditorBlueprint = Schemas['Blueprint'];
export type EditorItem = Schemas['EditorItem'];
export type EditorOverview = Schemas['EditorOverview'];
export type ImportResult = Schemas['ImportResult'];
export type InboxReport = Schemas['InboxReport'];
export type ItemContent = Schemas['ItemContent'];
export type ItemListEntry = Schemas['ItemListEntry'];
export type ItemStatistics = Schemas['ItemStatistics'];
export type ItemStatus = Schemas['ItemStatus'];
export type ItemFilter = NonNullable<Operations['listItemIds']['parameters']['query']>;
export type ExportQuery = Operations['exportItems']['parameters']['query'];

export interface InboxFilter {
  kind: InboxReport['kind'];
  isResolved: boolean;
  itemId?: string;
}

export interface ImportRequest {
  file: PickedFile;
  isDryRun?: boolean;
  canUpdatePublished?: boolean;
}

export async function getEditorOverview({ http }: ApiClient): Promise<EditorOverview> {
  const { data } = await http.get<EditorOverview>('/editor/overview');
  return data;
}

export async function listItems(
  { http }: ApiClient,
  params: ItemFilter & { offset: number },
): Promise<Schemas['ItemPage']> {
  const { data } = await http.get<Schemas['ItemPage']>('/items', { params });
  return data;
}

export async function listItemIds({ http }: ApiClient, params: ItemFilter): Promise<string[]> {
  const { data } = await http.get<Schemas['ItemIdList']>('/items/ids', { params });
  return data.ids;
}

export async function getItem({ http }: ApiClient, itemId: string): Promise<EditorItem> {
  const { data } = await http.get<EditorItem>(`/items/${itemId}`);
  return data;
}

export async function createItem(
  { http }: ApiClient,
  request: Schemas['CreateItemRequest'],
): Promise<EditorItem> {
  const { data } = await http.post<EditorItem>('/items', request);
  return data;
}

export async function updateItem(
  { http }: ApiClient,
  itemId: string,
  request: Schemas['UpdateItemRequest'],
): Promise<EditorItem> {
  const { data } = await http.put<EditorItem>(`/items/${itemId}`, request);
  return data;
}

/** Resolves to the number of items that changed. */
export async function updateItemStatus(
  { http }: ApiClient,
  request: Schemas['UpdateItemStatusRequest'],
): Promise<number> {
  const { data } = await http.patch<Schemas['ItemStatusResult']>('/items', request);
  return data.changedCount;
}

export async function getItemStatistics(
  { http }: ApiClient,
  itemId: string,
): Promise<ItemStatistics> {
  const { data } = await http.get<ItemStatistics>(`/items/${itemId}/statistics`);
  return data;
}

export async function importItems(
  { http }: ApiClient,
  { file, ...params }: ImportRequest,
): Promise<ImportResult> {
  const body = new FormData();
  file.appendTo(body, 'file');
  const { data } = await http.post<ImportResult>('/items/import', body, {
    params,
    // Android refuses a form body under axios's default content type.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return data;
}

export async function downloadSpreadsheet(
  { http }: ApiClient,
  kind: 'export' | 'template',
  params: ExportQuery,
): Promise<Schemas['SpreadsheetFile']> {
  const { data } = await http.get<Schemas['SpreadsheetFile']>(`/items/${kind}`, {
    params,
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return data;
}

export async function getBlueprint({ http }: ApiClient, examId: string): Promise<EditorBlueprint> {
  const { data } = await http.get<EditorBlueprint>(`/exams/${examId}/blueprint`);
  return data;
}

export async function saveBlueprint(
  { http }: ApiClient,
  examId: string,
  request: Schemas['SaveBlueprintRequest'],
): Promise<void> {
  await http.put(`/exams/${examId}/blueprint`, request);
}

export async function listInboxReports(
  { http }: ApiClient,
  params: InboxFilter & { offset: number },
): Promise<Schemas['InboxPage']> {
  const { data } = await http.get<Schemas['InboxPage']>('/editor/reports', { params });
  return data;
}

export async function updateInboxReport(
  { http }: ApiClient,
  reportId: string,
  request: Schemas['UpdateInboxReportRequest'],
): Promise<void> {
  await http.patch(`/editor/reports/${reportId}`, request);
}
