import { createItemReport } from '../../services/api/itemsApi';
import {
  deleteCustomSet,
  deleteFlashcard,
  saveBookmark,
  saveCustomSet,
  saveFlashcard,
} from '../../services/api/libraryApi';
import {
  undoFlashcardGrade,
  uploadAttempts,
  uploadFlashcardGrades,
} from '../../services/api/progressApi';
import { createSession, updateSession } from '../../services/api/sessionsApi';
import type { UploadResults } from '../../services/api/types';
import { acceptServerSession } from '../testRuns/submissionThunks';
import type { AppThunk } from '../types';
import type { OutboxEntry, RejectedEntry } from './types';

/** `results` holds one result for each entry of `batch`, in the same order. */
function listRejectedEntries(batch: OutboxEntry[], { results }: UploadResults): RejectedEntry[] {
  return batch.flatMap((entry, index) => {
    const result = results[index];
    if (!result) {
      throw new Error(`Expected ${batch.length} upload results, received ${results.length}`);
    }
    return result.status === 'rejected' ? [{ ...entry, reason: result.reason ?? 'rejected' }] : [];
  });
}

/** Sends `batch`, whose entries are of one kind, in one request. Returns the rejected entries. */
export function sendBatch(batch: OutboxEntry[]): AppThunk<Promise<RejectedEntry[]>> {
  return async (dispatch, _getState, { apiClient }) => {
    const mutations = batch.map(entry => entry.mutation);
    const [mutation] = mutations;
    switch (mutation?.kind) {
      case 'attempt': {
        const attempts = mutations
          .filter(other => other.kind === 'attempt')
          .map(({ attempt }) => attempt);
        return listRejectedEntries(batch, await uploadAttempts(apiClient, attempts));
      }
      case 'flashcardGrade': {
        const grades = mutations
          .filter(other => other.kind === 'flashcardGrade')
          .map(({ grade }) => grade);
        return listRejectedEntries(batch, await uploadFlashcardGrades(apiClient, grades));
      }
      case 'undoFlashcardGrade':
        await undoFlashcardGrade(apiClient, mutation.gradeId);
        break;
      case 'createSession':
        await createSession(apiClient, mutation.session);
        break;
      case 'updateSession': {
        const session = await updateSession(apiClient, mutation.sessionId, mutation.update);
        dispatch(acceptServerSession(session));
        break;
      }
      case 'saveFlashcard':
        await saveFlashcard(apiClient, mutation.flashcard);
        break;
      case 'deleteFlashcard':
        await deleteFlashcard(apiClient, mutation.flashcardId);
        break;
      case 'saveCustomSet':
        await saveCustomSet(apiClient, mutation.customSet);
        break;
      case 'deleteCustomSet':
        await deleteCustomSet(apiClient, mutation.customSetId);
        break;
      case 'saveBookmark':
        await saveBookmark(apiClient, mutation.itemId, mutation.update);
        break;
      case 'reportItem':
        await createItemReport(apiClient, mutation.report);
        break;
    }
    return [];
  };
}
