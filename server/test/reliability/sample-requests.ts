import { randomUUID } from 'node:crypto';
import type supertest from 'supertest';
import type { Operation } from '../../dev/list-operations.ts';
import { passkeys } from '../../src/passkeys/passkeys.table.ts';
import { buildAttempt } from '../support/attempts.ts';
import { buildCustomSet, saveCustomSet } from '../support/custom-sets.ts';
import { buildItemContent, EXAM_ID as examId } from '../support/fixture-content.ts';
import { buildFlashcard, buildGrade, postGrades, saveFlashcard } from '../support/flashcards.ts';
import { getItem, saveItem } from '../support/items.ts';
import { buildSessionAnswers, startSession } from '../support/sessions.ts';
import { NOW, TODAY } from '../support/test-clock.ts';
import type { TestServer } from '../support/test-server.ts';
import { buildMessage, listExchanges, sendMessage } from '../support/tutor.ts';
import { createLearner } from '../support/users.ts';

export interface SampleRequest {
  path?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: object;
}

export function sendSample(api: supertest.Agent, operation: Operation, sample: SampleRequest = {}) {
  const path = operation.path.replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
    encodeURIComponent(String(sample.path?.[name])),
  );
  return api[operation.method](path)
    .query(sample.query ?? {})
    .send(sample.body);
}

/** Creates a user who may call every route and who owns one resource of each kind. */
async function createOwner(server: TestServer) {
  const owner = await createLearner(server, { isPro: true, isEditor: true });
  await owner.api.patch('/me').send({ hasTutorConsent: true }).expect(200);
  const message = buildMessage();
  await sendMessage({ ...owner, serverUrl: server.url }, message);
  const grade = buildGrade(await saveFlashcard(owner));
  await postGrades(owner, [grade]);
  const passkey = { id: randomUUID(), userId: owner.id, credentialId: randomUUID(), name: 'Pixel' };
  await server.database
    .insert(passkeys)
    .values({ ...passkey, publicKey: '', signatureCount: 0, createdAt: NOW });
  return {
    owner,
    grade,
    passkeyId: passkey.id,
    threadId: message.threadId,
    replyId: (await listExchanges(owner, message.threadId)).exchanges[0]?.reply.id,
    customSetId: await saveCustomSet(owner),
    mock: await startSession(owner, 'mock'),
  };
}

/** Returns, by operation id, a request that passes validation for every route that takes input. */
export async function createSamples(server: TestServer) {
  const { owner, grade, passkeyId, threadId, replyId, customSetId, mock } =
    await createOwner(server);
  const item = await getItem(server);
  const draft = await saveItem(server, { status: 'draft' });
  const draftRevision = { itemId: draft.id, itemRevision: draft.revision };
  const content = buildItemContent({ passage: { id: 'p1', title: 'Case', text: 'A client.' } });
  const domainId = 'nursing-a';
  const itemFilter = {
    examId,
    domainId,
    type: 'single',
    status: 'draft',
    problem: 'reported',
    search: 'a',
  };
  const historyFilter = {
    domainId,
    result: 'wrong',
    sessionKind: 'mock',
    startTime: NOW,
    endTime: NOW,
  };
  const { version, passThreshold, bandCuts } = (await owner.api.get(`/exams/${examId}/blueprint`))
    .body;
  const domains = [
    { id: 'nursing-a', blueprintWeight: 0.5 },
    { id: 'nursing-b', blueprintWeight: 0.3 },
    { id: 'nursing-c', blueprintWeight: 0.2 },
  ];
  const answers = buildSessionAnswers(mock.items.slice(0, 1));
  const flagged = mock.session.itemIds.slice(0, 1);
  const attestation = { clientDataJSON: 'e30', attestationObject: 'AA' };
  const assertion = { clientDataJSON: 'e30', authenticatorData: 'AA', signature: 'AA' };

  const samples: Record<string, SampleRequest> = {
    requestSignInCode: { body: { email: owner.email } },
    verifySignInCode: { body: { email: owner.email, code: '123456' } },
    verifyPasskeySignIn: { body: { id: 'AA', response: assertion } },
    registerPasskey: { body: { name: 'Pixel', credential: { id: 'AA', response: attestation } } },
    deletePasskey: { path: { id: passkeyId } },
    updateUser: { body: { displayName: 'Bea', disclaimerAcceptedAt: NOW, hasTutorConsent: true } },
    getLegalPage: { path: { name: 'privacy' } },
    verifyPurchase: { body: { store: 'appStore', receipt: '{}' } },
    handleAppStoreNotification: { body: { signedPayload: '{}' } },
    handlePlayStoreNotification: { body: { message: { data: '{}' } } },

    getExam: { path: { id: examId } },
    getItemIndex: { path: { id: examId } },
    createEnrollment: { body: { examId, targetDate: TODAY } },
    updateEnrollment: { path: { id: owner.enrollmentId }, body: { targetDate: TODAY } },
    deleteEnrollment: { path: { id: owner.enrollmentId } },
    getNextItems: { query: { examId, localDate: TODAY, cachedIds: item.id } },
    lookUpItems: { query: { ids: item.id, localDate: TODAY } },
    createSession: {
      body: { id: mock.session.id, examId, kind: 'mock', startedAt: NOW, sectionCode: 'P1' },
    },
    getSession: { path: { id: mock.session.id } },
    updateSession: {
      path: { id: mock.session.id },
      body: { state: 'active', answers, flagged, submittedAt: NOW },
    },
    uploadAttempts: { body: { attempts: [buildAttempt(owner, item)] } },
    getProgress: { query: { cursor: 1 } },

    saveFlashcard: { path: { id: grade.cardId }, body: buildFlashcard({ domainId }) },
    deleteFlashcard: { path: { id: grade.cardId } },
    uploadFlashcardGrades: { body: { grades: [buildGrade(grade.cardId)] } },
    undoFlashcardGrade: { path: { id: grade.id } },
    saveCustomSet: { path: { id: customSetId }, body: buildCustomSet() },
    deleteCustomSet: { path: { id: customSetId } },
    saveBookmark: { path: { itemId: item.id }, body: { isBookmarked: true, updatedAt: NOW } },
    createItemReport: { body: { id: randomUUID(), ...draftRevision, reason: 'typo', comment: '' } },

    listHistory: { query: { examId, cursor: `${NOW}_${randomUUID()}`, ...historyFilter } },
    getTrends: { query: { examId } },
    listMocks: { query: { examId } },

    sendTutorMessage: {
      body: buildMessage({ threadId, ...draftRevision, answer: ['B'], intent: 'whyWrong' }),
    },
    listTutorThreads: { query: { cursor: 1 } },
    getTutorThread: { path: { id: threadId } },
    deleteTutorThread: { path: { id: threadId } },
    listTutorExchanges: { path: { id: threadId }, query: { cursor: 1_000_000 } },
    createTutorReport: { body: { messageId: replyId, reason: 'other', comment: '' } },

    getBlueprint: { path: { id: examId } },
    saveBlueprint: { path: { id: examId }, body: { version, passThreshold, bandCuts, domains } },
    listItems: { query: { ...itemFilter, offset: 0 } },
    listItemIds: { query: itemFilter },
    createItem: { body: { examId, externalId: randomUUID(), status: 'draft', content } },
    getItem: { path: { id: draft.id } },
    updateItem: {
      path: { id: draft.id },
      body: { status: 'draft', content, expectedRevision: 1, expectedStatus: 'draft' },
    },
    updateItemStatus: { body: { ids: [(await saveItem(server)).id], status: 'retired' } },
    getItemStatistics: { path: { id: draft.id } },
    listInboxReports: { query: { kind: 'item', isResolved: false, itemId: item.id, offset: 0 } },
    updateInboxReport: { path: { id: randomUUID() }, body: { kind: 'item', isResolved: true } },
    importItems: { query: { isDryRun: true, canUpdatePublished: false } },
    exportItems: { query: { examId, format: 'csv' } },
    getImportTemplate: { query: { examId, format: 'csv' } },
  };
  return { owner, samples };
}
