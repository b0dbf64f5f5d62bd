import { describe, expect, it } from 'vitest';
import { listOperations } from '../../dev/list-operations.ts';
import { startTestServer } from '../support/test-server.ts';
import { createTutorLearner } from '../support/tutor.ts';
import { createLearner } from '../support/users.ts';
import { createSamples, sendSample } from './sample-requests.ts';

/** Their path names an exam or an item. Every other id in a learner route's path has an owner. */
const SHARED_CONTENT_OPERATION_IDS = ['getExam', 'getItemIndex', 'saveBookmark'];
const OWNED_BODY_OPERATION_IDS = ['createSession', 'sendTutorMessage', 'createTutorReport'];
const UPLOAD_OPERATION_IDS = ['uploadAttempts', 'uploadFlashcardGrades'];

const server = await startTestServer();
const { samples } = await createSamples(server);
const freeLearner = await createLearner(server);
const proLearner = await createTutorLearner(server);

const operations = listOperations();

function listByAccessLevel(...accessLevels: string[]) {
  return operations.filter(({ accessLevel }) => accessLevels.includes(accessLevel));
}

const ownedResourceOperations = listByAccessLevel('signedIn', 'pro').filter(
  ({ operationId, path }) =>
    OWNED_BODY_OPERATION_IDS.includes(operationId) ||
    (path.includes('{') && !SHARED_CONTENT_OPERATION_IDS.includes(operationId)),
);

it('only sign-in, store notifications, health and the public pages need no token', () => {
  expect(
    listByAccessLevel('public')
      .map(({ path }) => path)
      .sort(),
  ).toEqual([
    '/.well-known/apple-app-site-association',
    '/.well-known/assetlinks.json',
    '/auth/code',
    '/auth/passkey',
    '/auth/passkey/options',
    '/auth/verify',
    '/health',
    '/legal/{name}',
    '/purchases/app-store-notifications',
    '/purchases/play-store-notifications',
  ]);
});

describe('a request without a token', () => {
  it.each(listByAccessLevel('signedIn', 'pro', 'editor'))(
    'gets 401 from $operationId',
    async operation => {
      const response = await sendSample(server.api, operation, samples[operation.operationId]);

      expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
    },
  );
});

describe('a learner on an editor route', () => {
  it.each(listByAccessLevel('editor'))('gets 403 from $operationId', async operation => {
    const response = await sendSample(proLearner.api, operation, samples[operation.operationId]);

    expect(response).toMatchObject({ status: 403, body: { code: 'editor_required' } });
  });
});

describe('a free learner on a Pro route', () => {
  it.each(listByAccessLevel('pro'))('gets 403 from $operationId', async operation => {
    const response = await sendSample(freeLearner.api, operation, samples[operation.operationId]);

    expect(response).toMatchObject({ status: 403, body: { code: 'pro_required' } });
  });
});

describe("another user's resource", () => {
  it.each(ownedResourceOperations)('is not found by $operationId', async operation => {
    const response = await sendSample(proLearner.api, operation, samples[operation.operationId]);

    expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });

  it.each(operations.filter(({ operationId }) => UPLOAD_OPERATION_IDS.includes(operationId)))(
    'is unknown to $operationId',
    async operation => {
      const { body } = await sendSample(proLearner.api, operation, samples[operation.operationId]);

      expect(body.results).toMatchObject([
        { status: 'rejected', reason: expect.stringMatching(/^unknown_/) },
      ]);
    },
  );
});
