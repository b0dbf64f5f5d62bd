import MockAdapter from 'axios-mock-adapter';

import { createApiClient } from '../src/services/api/apiClient';
import { createQueryClient } from '../src/services/api/queryClient';
import type { User } from '../src/services/api/types';
import { loadStoredState } from '../src/store/auth/thunks';
import { type AppStore, createStore } from '../src/store/createStore';
import { handleConnectionChange } from '../src/store/sync/deviceThunks';
import { synchronize } from '../src/store/sync/thunks';
import type { InMemoryServer } from './api/createInMemoryApi';
import { getToken } from './api/rows';
import { createMemoryDatabases, createMemoryTokenStorage } from './createMemoryStorage';
import { createMockDeviceServices } from './createMockDeviceServices';
import { terminateApp } from './terminateApp';

/** Only `offline` is visible to the operating system; in the other modes requests just fail. */
export type NetworkMode = 'online' | 'offline' | 'unresponsive' | 'captivePortal' | 'responsesLost';

const runningStores = new Set<AppStore>();

afterEach(async () => {
  for (const store of runningStores) {
    await store.dispatch(terminateApp());
  }
  runningStores.clear();
});

/** A phone whose storage and keychain outlive app restarts. `user` is signed in on it. */
export function createTestDevice(api: InMemoryServer, user: User | null) {
  let networkMode: NetworkMode = 'online';
  let clockOffsetMs = 0;
  let store: AppStore | null = null;
  const deviceServices = {
    ...createMockDeviceServices(),
    clock: { now: () => api.clock.now() + clockOffsetMs },
    openStorage: createMemoryDatabases(),
    tokenStorage: createMemoryTokenStorage(user && { userId: user.id, token: getToken(user) }),
  };

  function createServices() {
    const apiClient = createApiClient('');
    new MockAdapter(apiClient.http).onAny().reply(async config => {
      if (networkMode === 'online') {
        return api.handleRequest(config);
      }
      if (networkMode === 'captivePortal') {
        return [200, '<html>Buy more data</html>'];
      }
      if (networkMode === 'responsesLost') {
        await api.handleRequest(config);
      }
      throw new Error('Network Error');
    });
    const queryClient = createQueryClient();
    // An infinite gcTime starts no timer, which would keep Jest from exiting.
    const { queries, mutations } = queryClient.getDefaultOptions();
    queryClient.setDefaultOptions({
      queries: { ...queries, gcTime: Infinity },
      mutations: { ...mutations, gcTime: Infinity },
    });
    return { ...deviceServices, apiClient, queryClient };
  }

  return {
    services: deviceServices,

    /** Starts, or restarts, the app without its screens, and waits for its first sync. */
    async launchApp() {
      await store?.dispatch(terminateApp());
      const services = createServices();
      store = createStore(services);
      runningStores.add(store);
      store.dispatch(handleConnectionChange(networkMode !== 'offline'));
      await store.dispatch(loadStoredState());
      await store.dispatch(synchronize());
      return { services, store };
    },

    setNetworkMode(mode: NetworkMode) {
      networkMode = mode;
      store?.dispatch(handleConnectionChange(mode !== 'offline'));
    },

    /** Sets this phone's clock ahead of the server's, or behind it for a negative value. */
    setClockOffset(offsetMs: number) {
      clockOffsetMs = offsetMs;
    },
  };
}
