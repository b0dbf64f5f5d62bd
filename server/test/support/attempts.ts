import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { AttemptUpload } from '../../src/attempts/attempts.schemas.ts';
import { attempts } from '../../src/attempts/attempts.table.ts';
import type { ItemReference } from '../../src/items/items.repository.ts';
import { uploadResultsSchema } from '../../src/progress/upload.schemas.ts';
import { TODAY } from './test-clock.ts';
import type { TestServer } from './test-server.ts';
import type { TestLearner, TestUser } from './users.ts';

export const WRONG_ANSWER = ['B'];

/** By default a correct answer to a fixture item, three hours before `NOW`. */
export function buildAttempt(
  { sessionId }: { sessionId: string },
  item: ItemReference,
  overrides: Partial<AttemptUpload> = {},
): AttemptUpload {
  return {
    id: randomUUID(),
    sessionId,
    itemId: item.id,
    itemRevision: item.revision,
    difficulty: 0,
    answer: ['A'],
    msTaken: 20_000,
    confidence: null,
    answeredAt: `${overrides.localDate ?? TODAY}T09:00:00.000Z`,
    localDate: TODAY,
    ...overrides,
  };
}

export async function postAttempts(user: TestUser, uploads: AttemptUpload[]) {
  const response = await user.api.post('/attempts').send({ attempts: uploads }).expect(200);
  return uploadResultsSchema.parse(response.body).results;
}

/** Uploads one attempt for each of `items`. */
export function answerItems(
  learner: TestLearner,
  items: ItemReference[],
  overrides: Partial<AttemptUpload> = {},
) {
  return postAttempts(
    learner,
    items.map(item => buildAttempt(learner, item, overrides)),
  );
}

export function listStoredAttempts(server: TestServer, userId: string) {
  return server.database
    .select()
    .from(attempts)
    .where(eq(attempts.userId, userId))
    .orderBy(attempts.occurredAt);
}
