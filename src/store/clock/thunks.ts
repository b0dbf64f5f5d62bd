import { getLocalDate } from '../../utils/localDate';
import type { AppThunk } from '../types';
import { type ClockState, clockUpdated } from './slice';

/** Reads the device's clock into the store and returns the reading. */
export function updateClock(): AppThunk<ClockState> {
  return (dispatch, _getState, { clock }) => {
    const now = clock.now();
    return dispatch(clockUpdated({ now, localDate: getLocalDate(now) })).payload;
  };
}
