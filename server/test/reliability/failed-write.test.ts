import { expect, it } from 'vitest';
import { buildAttempt } from '../support/attempts.ts';
import { getItem } from '../support/items.ts';
import { startTestServer } from '../support/test-server.ts';
import { createLearner } from '../support/users.ts';

it('an upload whose write fails is not acknowledged', async () => {
  const server = await startTestServer();
  const learner = await createLearner(server);
  const attempts = [buildAttempt(learner, await getItem(server))];
  await server.database.execute('alter table attempts add check (false)');

  const response = await learner.api.post('/attempts').send({ attempts });

  expect(response.status).toBe(500);
});
