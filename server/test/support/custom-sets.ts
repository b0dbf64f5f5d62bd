import { randomUUID } from 'node:crypto';
import type { SaveCustomSetRequest } from '../../src/custom-sets/custom-sets.schemas.ts';
import { EXAM_ID } from './fixture-content.ts';
import { NOW } from './test-clock.ts';
import type { TestUser } from './users.ts';

export function buildCustomSet(
  overrides: Partial<SaveCustomSetRequest> = {},
): SaveCustomSetRequest {
  return {
    examId: EXAM_ID,
    name: 'Evening drill',
    domainIds: ['nursing-a'],
    count: 10,
    mode: 'questions',
    source: 'all',
    createdAt: NOW,
    updatedAt: NOW,
    ...overrides,
  };
}

/** Returns the set's id. */
export async function saveCustomSet(
  user: TestUser,
  overrides: Partial<SaveCustomSetRequest> = {},
  id: string = randomUUID(),
) {
  await user.api.put(`/custom-sets/${id}`).send(buildCustomSet(overrides)).expect(204);
  return id;
}
