import { MAX_UPLOAD_BATCH_SIZE } from '../../../engine/src/index.ts';
import { isPermanentRefusal } from '../../services/api/apiError';
import { progressDiverged } from '../progress/slice';
import type { AppThunk } from '../types';
import { selectIsOutboxEmpty, selectPendingEntries } from './selectors';
import { sendBatch } from './sendBatch';
import { batchAcknowledged } from './slice';
import type { OutboxEntry, RejectedEntry } from './types';

/** Returns the first entry, with the attempts or grades that directly follow one of their kind. */
function takeBatch(entries: OutboxEntry[]): OutboxEntry[] {
  const kind = entries[0]?.mutation.kind;
  if (kind !== 'attempt' && kind !== 'flashcardGrade') {
    return entries.slice(0, 1);
  }
  const batch = entries.slice(0, MAX_UPLOAD_BATCH_SIZE);
  const endIndex = batch.findIndex(({ mutation }) => mutation.kind !== kind);
  return endIndex === -1 ? batch : batch.slice(0, endIndex);
}

/** Returns the entries that the server rejected. Rejects if the upload must be retried. */
function uploadBatch(batch: OutboxEntry[]): AppThunk<Promise<RejectedEntry[]>> {
  return async dispatch => {
    try {
      return await dispatch(sendBatch(batch));
    } catch (error) {
      if (!isPermanentRefusal(error)) {
        throw error;
      }
      if (batch.length === 1) {
        return batch.map(entry => ({ ...entry, reason: error.code }));
      }
    }
    // One malformed entry fails the whole request, so each entry is sent alone.
    const rejectedEntries: RejectedEntry[] = [];
    for (const entry of batch) {
      rejectedEntries.push(...(await dispatch(uploadBatch([entry]))));
    }
    return rejectedEntries;
  };
}

/** Call it through `runOutboxUpload`, which keeps uploads in order. */
export function uploadPendingEntries(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    while (!selectIsOutboxEmpty(getState())) {
      const batch = takeBatch(selectPendingEntries(getState()));
      const rejectedEntries = await dispatch(uploadBatch(batch));
      dispatch(batchAcknowledged({ batch, rejectedEntries }));
      if (rejectedEntries.length > 0) {
        dispatch(progressDiverged());
      }
    }
  };
}
