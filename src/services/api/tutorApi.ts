import type { ApiClient } from './apiClient';
import { ApiError } from './apiError';
import { postNdjsonRequest } from './postNdjsonRequest';
import type { Schemas } from './types';

export type TutorEvent = Schemas['TutorEvent'];
export type TutorExchange = Schemas['TutorExchange'];
export type TutorExchangeList = Schemas['TutorExchangeList'];
export type TutorIntent = Schemas['TutorIntent'];
export type TutorLanguage = Schemas['TutorLanguage'];
export type TutorQuestion = NonNullable<TutorThreadDetail['question']>;
export type TutorQuota = Schemas['TutorQuota'];
export type TutorReport = Schemas['CreateTutorReportRequest'];
export type TutorThread = Schemas['TutorThread'];
export type TutorThreadDetail = Schemas['TutorThreadDetail'];

interface ReplyOptions {
  signal: AbortSignal;
  /** Receives the whole reply so far. */
  onText(text: string): void;
}

/** Resolves only for a complete reply. */
export async function sendTutorMessage(
  apiClient: ApiClient,
  message: Schemas['SendTutorMessageRequest'],
  { signal, onText }: ReplyOptions,
): Promise<Schemas['TutorDoneEvent']> {
  const allEvents = await postNdjsonRequest<TutorEvent>(apiClient, '/tutor/messages', message, {
    signal,
    onEvents: events =>
      onText(events.map(event => (event.type === 'delta' ? event.text : '')).join('')),
  });
  const doneEvent = allEvents.find(event => event.type === 'done');
  if (doneEvent) {
    return doneEvent;
  }
  throw new ApiError(null, { code: 'invalid_response', message: 'The stream has no done event' });
}

export async function getTutorQuota({ http }: ApiClient): Promise<TutorQuota> {
  const { data } = await http.get<TutorQuota>('/tutor/quota');
  return data;
}

export async function listTutorThreads(
  { http }: ApiClient,
  cursor: number | null,
): Promise<Schemas['TutorThreadList']> {
  const params = { cursor };
  const { data } = await http.get<Schemas['TutorThreadList']>('/tutor/threads', { params });
  return data;
}

export async function getTutorThread({ http }: ApiClient, id: string): Promise<TutorThreadDetail> {
  const { data } = await http.get<TutorThreadDetail>(`/tutor/threads/${id}`);
  return data;
}

export async function listTutorExchanges(
  { http }: ApiClient,
  threadId: string,
  cursor: number | null,
): Promise<TutorExchangeList> {
  const path = `/tutor/threads/${threadId}/exchanges`;
  const { data } = await http.get<TutorExchangeList>(path, { params: { cursor } });
  return data;
}

export async function deleteTutorThread({ http }: ApiClient, id: string): Promise<void> {
  await http.delete(`/tutor/threads/${id}`);
}

export async function createTutorReport({ http }: ApiClient, report: TutorReport): Promise<void> {
  await http.post('/tutor/reports', report);
}
