import { splitIntoChunks } from '../../utils/splitIntoChunks';
import type { KeyValueStorage } from '../types';
import {
  computeChangedRows,
  parseRows,
  type SplitDepths,
  type StateRows,
  type StateTree,
  TOMBSTONE,
} from './stateRows';

/** SQLite on Android 11 and earlier accepts at most 999 parameters in a statement. */
const MAX_KEYS_PER_CALL = 500;

export interface StorageFormat {
  splitDepths: SplitDepths;
  /** `migrations[i]` upgrades a tree from format version `i + 1` to `i + 2`. */
  migrations: ((tree: StateTree) => StateTree)[];
}

export interface StateStorage {
  /** The tree that was stored when the storage was opened, in the current format. */
  initialTree: StateTree;
  /** Stores `tree` atomically. Calls must not overlap. */
  saveTree(tree: StateTree): Promise<void>;
}

async function readRows(storage: KeyValueStorage): Promise<StateRows> {
  const rows: StateRows = {};
  for (const keys of splitIntoChunks(await storage.getAllKeys(), MAX_KEYS_PER_CALL)) {
    for (const [key, row] of Object.entries(await storage.getMany(keys))) {
      rows[key] = row ?? TOMBSTONE;
    }
  }
  return rows;
}

async function writeRows(storage: KeyValueStorage, rows: StateRows): Promise<void> {
  if (Object.keys(rows).length > 0) {
    await storage.setMany(rows);
  }
}

async function removeTombstones(storage: KeyValueStorage, rows: StateRows): Promise<void> {
  const tombstoneKeys = Object.keys(rows).filter(key => rows[key] === TOMBSTONE);
  for (const keys of splitIntoChunks(tombstoneKeys, MAX_KEYS_PER_CALL)) {
    await storage.removeMany(keys);
  }
}

/** Returns the stored tree, after rewriting every row if its format version is an earlier one. */
async function loadTree(storage: KeyValueStorage, format: StorageFormat): Promise<StateTree> {
  const currentVersion = format.migrations.length + 1;
  const storedRows = await readRows(storage);
  const { formatVersion: storedVersion, ...storedTree } = parseRows(storedRows);
  if (storedVersion === currentVersion) {
    return storedTree;
  }

  let tree = storedTree;
  if (typeof storedVersion === 'number') {
    if (storedVersion > currentVersion) {
      throw new Error(`Stored formatVersion ${storedVersion} is newer than ${currentVersion}`);
    }
    for (const migrateTree of format.migrations.slice(storedVersion - 1)) {
      tree = migrateTree(tree);
    }
  }
  const rows: StateRows = {
    ...Object.fromEntries(Object.keys(storedRows).map(key => [key, TOMBSTONE])),
    ...computeChangedRows({}, tree, format.splitDepths),
    formatVersion: JSON.stringify(currentVersion),
  };
  await writeRows(storage, rows);
  await removeTombstones(storage, rows);
  return tree;
}

/** Rejects if the stored state cannot be read, so that nothing is ever written over it. */
export async function openStateStorage(
  storage: KeyValueStorage,
  format: StorageFormat,
): Promise<StateStorage> {
  const initialTree = await loadTree(storage, format);
  let savedTree = initialTree;
  return {
    initialTree,
    async saveTree(tree) {
      const rows = computeChangedRows(savedTree, tree, format.splitDepths);
      await writeRows(storage, rows);
      savedTree = tree;
      await removeTombstones(storage, rows);
    },
  };
}
