import type { StorageFormat } from '../../services/storage/stateStorage';

// A change to a stored slice's shape or split depth needs a new entry in `migrations`.

export const DEVICE_DATABASE_NAME = 'device';

export const DEVICE_STORAGE_FORMAT: StorageFormat = {
  splitDepths: { settings: 0 },
  migrations: [],
};

export function getUserDatabaseName(userId: string): string {
  return `user-${userId}`;
}

export const USER_STORAGE_FORMAT: StorageFormat = {
  splitDepths: {
    account: 0,
    accountDeletion: 0,
    bookmarks: 1,
    customSets: 1,
    exams: 2,
    flashcards: 1,
    itemCache: 2,
    itemIndexes: 3,
    outbox: 2,
    practice: 3,
    progress: 4,
    testRuns: 3,
    tutor: 2,
  },
  migrations: [],
};
