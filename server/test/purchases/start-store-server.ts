import { entitlementSchema } from '../../src/entitlements/entitlements.schemas.ts';
import { startTestServer } from '../support/test-server.ts';
import type { TestUser } from '../support/users.ts';
import { createTestAppStore } from './test-app-store.ts';
import { startTestPlayStore } from './test-play-store.ts';

/** Starts a server with the production verifiers, which trust only the two test stores. */
export async function startStoreServer() {
  const appStore = await createTestAppStore();
  const playStore = await startTestPlayStore();
  const server = await startTestServer({
    purchaseVerifier: { appStore: appStore.verifier, playStore: playStore.verifier },
  });
  return { appStore, playStore, server };
}

export async function getEntitlement(user: TestUser) {
  const response = await user.api.get('/entitlements').expect(200);
  return entitlementSchema.parse(response.body);
}
