import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { AuthTokensService } from '../../src/auth/auth-tokens.service.ts';
import { enrollmentSchema } from '../../src/enrollments/enrollments.schemas.ts';
import { EntitlementsRepository } from '../../src/entitlements/entitlements.repository.ts';
import { UsersRepository } from '../../src/users/users.repository.ts';
import { EXAM_ID } from './fixture-content.ts';
import { NOW } from './test-clock.ts';
import type { TestServer } from './test-server.ts';

export interface TestUser {
  id: string;
  email: string;
  token: string;
  /** Sends requests with the user's token. */
  api: supertest.Agent;
}

export interface TestLearner extends TestUser {
  enrollmentId: string;
  /** An active adaptive session. */
  sessionId: string;
}

interface UserOptions {
  isPro?: boolean;
  isEditor?: boolean;
}

export function grantPro(server: TestServer, userId: string, expiresAt: string | null = null) {
  return server.app
    .get(EntitlementsRepository)
    .saveEntitlement(userId, { pro: true, expiresAt, source: 'test' });
}

/** Creates a signed-in user without an enrollment. */
export async function createUser(
  server: TestServer,
  { isPro = false, isEditor = false }: UserOptions = {},
): Promise<TestUser> {
  const usersRepository = server.app.get(UsersRepository);
  const { id, email } = await usersRepository.findOrCreateUser(`${randomUUID()}@example.com`, NOW);
  if (isEditor) await usersRepository.updateUser(id, { isEditor });
  if (isPro) await grantPro(server, id);
  const token = await server.app.get(AuthTokensService).issueToken(id);
  return { id, email, token, api: supertest.agent(server.url).auth(token, { type: 'bearer' }) };
}

export async function createEnrollment(
  user: TestUser,
  examId = EXAM_ID,
  targetDate: string | null = null,
) {
  const response = await user.api.post('/enrollments').send({ examId, targetDate }).expect(200);
  return enrollmentSchema.parse(response.body);
}

/** Enrolls `user` in the exam and starts an adaptive session. */
export async function enrollUser(user: TestUser, examId = EXAM_ID): Promise<TestLearner> {
  const enrollment = await createEnrollment(user, examId);
  const sessionId = randomUUID();
  await user.api.post('/sessions').send({ id: sessionId, examId, kind: 'adaptive' }).expect(200);
  return { ...user, enrollmentId: enrollment.id, sessionId };
}

export async function createLearner(
  server: TestServer,
  options: UserOptions & { examId?: string } = {},
) {
  return enrollUser(await createUser(server, options), options.examId);
}
