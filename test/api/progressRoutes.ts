import type {
  AttemptUpload,
  ProgressChanges,
  Schemas,
  UploadResults,
} from '../../src/services/api/types';
import { buildAttemptEvent } from '../../src/store/progress/attemptEvent';
import { formatIsoTime } from '../../src/utils/localDate';
import { computeProgress } from './rows';
import type { Account, InMemoryApi } from './types';

function storeEvent(account: Account, event: Account['events'][number]): Schemas['UploadResult'] {
  const isDuplicate = account.events.some(({ id }) => id === event.id);
  if (!isDuplicate) {
    account.events.push(event);
  }
  return { id: event.id, status: isDuplicate ? 'duplicate' : 'stored', reason: null };
}

function storeAttempt(
  api: InMemoryApi,
  account: Account,
  attempt: AttemptUpload,
): Schemas['UploadResult'] {
  const session = account.sessions[attempt.sessionId];
  const item = api.items.find(({ id }) => id === attempt.itemId);
  if (!session) {
    return { id: attempt.id, status: 'rejected', reason: 'unknown_session' };
  }
  if (!item) {
    return { id: attempt.id, status: 'rejected', reason: 'unknown_item' };
  }
  return storeEvent(account, {
    ...buildAttemptEvent(item, attempt, session.kind),
    examId: item.examId,
  });
}

function listRows<Row>(rowsById: Record<string, Row | null>): Row[] {
  return Object.values(rowsById).filter(row => row !== null);
}

function listDeletedIds(rowsById: Record<string, unknown>): string[] {
  return Object.keys(rowsById).filter(id => rowsById[id] === null);
}

export function addProgressRoutes(api: InMemoryApi): void {
  api.addRoute<Schemas['UploadAttemptsRequest']>(
    'post',
    '/attempts',
    ({ account, body }): UploadResults => ({
      results: body.attempts.map(attempt => storeAttempt(api, account, attempt)),
    }),
  );

  api.addRoute<Schemas['UploadFlashcardGradesRequest']>(
    'post',
    '/flashcard-grades',
    ({ account, body }): UploadResults => ({
      results: body.grades.map(({ gradedAt, ...grade }) =>
        storeEvent(account, { ...grade, kind: 'flashcardGrade', occurredAt: Date.parse(gradedAt) }),
      ),
    }),
  );

  api.addRoute('delete', '/flashcard-grades/{id}', ({ account, id }) => {
    account.events = account.events.filter(event => event.id !== id);
  });

  // The whole state is a valid response for every cursor.
  api.addRoute('get', '/progress', ({ account }): ProgressChanges => ({
    cursor: api.requestLog.length,
    serverTime: formatIsoTime(api.clock.now()),
    exams: Object.keys(account.initialProgressByExamId).map(examId => ({
      examId,
      isComplete: true,
      ...computeProgress(account, examId),
    })),
    flashcards: listRows(account.flashcards),
    deletedFlashcardIds: listDeletedIds(account.flashcards),
    customSets: listRows(account.customSets),
    deletedCustomSetIds: listDeletedIds(account.customSets),
    bookmarks: listRows(account.bookmarks),
    deletedBookmarkItemIds: listDeletedIds(account.bookmarks),
  }));
}
