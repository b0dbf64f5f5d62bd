import { updateClock } from '../clock/thunks';
import { enforceMockDeadlines } from '../testRuns/submissionThunks';
import type { AppThunk } from '../types';
import { connectionLost, connectionRestored } from './slice';
import { synchronize } from './thunks';

export function handleConnectionChange(isConnected: boolean): AppThunk {
  return (dispatch, getState) => {
    if (isConnected === getState().sync.isConnected) {
      return;
    }
    dispatch(isConnected ? connectionRestored() : connectionLost());
  };
}

export function handleAppForeground(): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(updateClock());
    dispatch(enforceMockDeadlines());
    await dispatch(synchronize());
  };
}
