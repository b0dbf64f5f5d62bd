import { v4 as createUuid } from 'uuid';

import type { CustomSet } from '../../services/api/types';
import { getNextUpdateTime } from '../../utils/getNextUpdateTime';
import { mutationEnqueued } from '../outbox/slice';
import type { AppThunk } from '../types';
import { customSetDeleted, customSetSaved } from './slice';

export type CustomSetContent = Omit<CustomSet, 'id' | 'createdAt' | 'updatedAt'>;

/** Creates a custom set, or edits the one with `id`. */
export function saveCustomSet(
  content: CustomSetContent,
  id: string = createUuid(),
): AppThunk<CustomSet> {
  return (dispatch, getState, { clock }) => {
    const previousVersion = getState().customSets[id];
    const updatedAt = getNextUpdateTime(clock.now(), previousVersion);
    const customSet = {
      ...content,
      id,
      createdAt: previousVersion?.createdAt ?? updatedAt,
      updatedAt,
    };
    dispatch(customSetSaved(customSet));
    dispatch(mutationEnqueued({ kind: 'saveCustomSet', customSet }));
    return customSet;
  };
}

export function deleteCustomSet(customSetId: string): AppThunk {
  return dispatch => {
    dispatch(customSetDeleted(customSetId));
    dispatch(mutationEnqueued({ kind: 'deleteCustomSet', customSetId }));
  };
}
