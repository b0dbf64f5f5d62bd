import type { ApiClient } from './apiClient';
import type { Operations, Schemas } from './types';

export type HistoryQuery = Operations['listHistory']['parameters']['query'];
export type HistoryEntry = Schemas['HistoryEntry'];
export type HistoryPage = Schemas['HistoryPage'];
export type MockSummary = Schemas['MockSummary'];
export type Trends = Schemas['Trends'];

export async function listHistory({ http }: ApiClient, params: HistoryQuery): Promise<HistoryPage> {
  const { data } = await http.get<HistoryPage>('/reports/history', { params });
  return data;
}

export async function getTrends({ http }: ApiClient, examId: string): Promise<Trends> {
  const { data } = await http.get<Trends>('/reports/trends', { params: { examId } });
  return data;
}

export async function listMocks({ http }: ApiClient, examId: string): Promise<MockSummary[]> {
  const { data } = await http.get<Schemas['MockHistory']>('/reports/mocks', { params: { examId } });
  return data.mocks;
}
