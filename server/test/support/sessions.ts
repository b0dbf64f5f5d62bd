import { randomUUID } from 'node:crypto';
import { buildCorrectAnswer } from '../../dev/seed/build-answer.ts';
import type { Item } from '../../src/items/items.schemas.ts';
import {
  type CreateSessionRequest,
  type SessionAnswer,
  type SessionDetail,
  sessionDetailSchema,
  sessionSchema,
  type UpdateSessionRequest,
} from '../../src/sessions/sessions.schemas.ts';
import { EXAM_ID } from './fixture-content.ts';
import { NOW, TODAY } from './test-clock.ts';
import type { TestUser } from './users.ts';

export function buildSessionRequest(
  kind: CreateSessionRequest['kind'],
  overrides: Partial<CreateSessionRequest> = {},
): CreateSessionRequest {
  return { id: randomUUID(), examId: EXAM_ID, kind, ...overrides };
}

export async function startSession(
  user: TestUser,
  kind: CreateSessionRequest['kind'],
  overrides: Partial<CreateSessionRequest> = {},
) {
  const response = await user.api
    .post('/sessions')
    .send(buildSessionRequest(kind, overrides))
    .expect(200);
  return sessionDetailSchema.parse(response.body);
}

export async function getSession(user: TestUser, id: string) {
  const response = await user.api.get(`/sessions/${id}`).expect(200);
  return sessionDetailSchema.parse(response.body);
}

export async function updateSession(user: TestUser, id: string, request: UpdateSessionRequest) {
  const response = await user.api.patch(`/sessions/${id}`).send(request).expect(200);
  return sessionSchema.parse(response.body);
}

/** By default a correct answer to each of `items`. */
export function buildSessionAnswers(
  items: Item[],
  overrides: Partial<SessionAnswer> = {},
): SessionAnswer[] {
  return items.map(item => ({
    id: randomUUID(),
    itemId: item.id,
    answer: buildCorrectAnswer(item),
    msTaken: 20_000,
    answeredAt: NOW,
    localDate: TODAY,
    ...overrides,
  }));
}

/** Submits with the first `correctCount` items answered correctly and the rest unanswered. */
export function submitSession(
  user: TestUser,
  { session, items }: SessionDetail,
  correctCount = items.length,
) {
  return updateSession(user, session.id, {
    state: 'submitted',
    answers: buildSessionAnswers(items.slice(0, correctCount)),
  });
}
