import { describe, expect, it } from 'vitest';
import { mockHistorySchema } from '../../src/reports/reports.schemas.ts';
import { EXAM_ID } from '../support/fixture-content.ts';
import { startSession, submitSession } from '../support/sessions.ts';
import { startTestServer } from '../support/test-server.ts';
import { createLearner, type TestUser } from '../support/users.ts';

const server = await startTestServer();
const PATH = `/reports/mocks?examId=${EXAM_ID}`;

async function listMocks(user: TestUser) {
  const response = await user.api.get(PATH).expect(200);
  return mockHistorySchema.parse(response.body).mocks;
}

describe('the mock history', () => {
  it('lists submitted mocks, newest first', async () => {
    const learner = await createLearner(server, { isPro: true });
    await submitSession(learner, await startSession(learner, 'mock'), 15);
    server.clock.setTime('2027-01-10T12:05:00.000Z');
    await submitSession(learner, await startSession(learner, 'mock', { sectionCode: 'P2' }), 7);

    expect(await listMocks(learner)).toMatchObject([
      { sectionCode: 'P2', score: 0.7, band: 'nearPassing' },
      { sectionCode: null, score: 0.5, band: 'wellBelow' },
    ]);
  });

  it('omits a running mock and the diagnostic', async () => {
    const learner = await createLearner(server, { isPro: true });
    await submitSession(learner, await startSession(learner, 'diagnostic'));
    await startSession(learner, 'mock');

    expect(await listMocks(learner)).toEqual([]);
  });

  it("omits another user's mocks", async () => {
    const otherLearner = await createLearner(server, { isPro: true });
    await submitSession(otherLearner, await startSession(otherLearner, 'mock'));

    expect(await listMocks(await createLearner(server, { isPro: true }))).toEqual([]);
  });

  it('is refused to a free learner', async () => {
    const learner = await createLearner(server);

    const response = await learner.api.get(PATH);

    expect(response).toMatchObject({ status: 403, body: { code: 'pro_required' } });
  });
});
