import type { Credentials, TokenStorage } from '../src/services/deviceTypes';
import type { KeyValueStorage } from '../src/services/types';

/** Android fails to read a row larger than this. */
const MAX_ROW_BYTES = 2 * 1024 * 1024;

export function createMemoryStorage(): KeyValueStorage {
  const rows = new Map<string, string>();

  function readRow(key: string): string | null {
    const row = rows.get(key) ?? null;
    if (row !== null && Buffer.byteLength(row) > MAX_ROW_BYTES) {
      throw new Error(`Row ${key} exceeds ${MAX_ROW_BYTES} bytes`);
    }
    return row;
  }

  return {
    getAllKeys: async () => [...rows.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, readRow(key)])),
    setMany: async entries => Object.entries(entries).forEach(([key, row]) => rows.set(key, row)),
    removeMany: async keys => keys.forEach(key => rows.delete(key)),
    clear: async () => rows.clear(),
  };
}

/** Returns an `openStorage` function whose databases outlive an app restart. */
export function createMemoryDatabases(): (databaseName: string) => KeyValueStorage {
  const databases: Record<string, KeyValueStorage> = {};
  return databaseName => (databases[databaseName] ??= createMemoryStorage());
}

export function createMemoryTokenStorage(initialCredentials: Credentials | null): TokenStorage {
  let storedCredentials = initialCredentials;
  return {
    getCredentials: async () => storedCredentials,
    async saveCredentials(credentials) {
      storedCredentials = credentials;
    },
    async clearCredentials() {
      storedCredentials = null;
    },
  };
}
