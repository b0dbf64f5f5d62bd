import type { ApiClient } from './apiClient';
import type { Operations, RequestBody, Session, SessionDetail } from './types';

export type NewSession = RequestBody<Operations['createSession']>;
export type SessionUpdate = RequestBody<Operations['updateSession']>;

export async function createSession(
  { http }: ApiClient,
  session: NewSession,
): Promise<SessionDetail> {
  const { data } = await http.post<SessionDetail>('/sessions', session);
  return data;
}

export async function updateSession(
  { http }: ApiClient,
  sessionId: string,
  update: SessionUpdate,
): Promise<Session> {
  const { data } = await http.patch<Session>(`/sessions/${sessionId}`, update);
  return data;
}

export async function getSession({ http }: ApiClient, sessionId: string): Promise<SessionDetail> {
  const { data } = await http.get<SessionDetail>(`/sessions/${sessionId}`);
  return data;
}
