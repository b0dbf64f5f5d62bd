import { userStateCleared } from '../src/store/actions';
import type { AppThunk } from '../src/store/types';

/** Ends an app process: pending writes finish, and its requests and timers stop. */
export function terminateApp(): AppThunk<Promise<void>> {
  return async (
    dispatch,
    _getState,
    { apiClient, devicePersistor, queryClient, userPersistor },
  ) => {
    apiClient.setToken(null);
    const finalWrites = [devicePersistor.close(), userPersistor.close()];
    dispatch(userStateCleared());
    queryClient.clear();
    await Promise.all(finalWrites);
  };
}
