import { ApiError } from '../common/api-error.ts';

/** Refuses a client-generated id that names another user's row. A missing row is accepted. */
export function assertOwner(
  stored: { id: string; userId: string } | undefined,
  userId: string,
): void {
  if (stored && stored.userId !== userId)
    throw new ApiError('not_found', `No resource with id ${stored.id}`);
}

/**
 * Whether an edit made at `updatedAt` loses to `stored`: the later edit wins, and a deletion wins over
 * every edit. The caller then stamps `stored` with a new version, so the sender receives it again.
 */
export function isEditSuperseded(
  stored: { updatedAt: string; isDeleted: boolean },
  updatedAt: string,
): boolean {
  return stored.isDeleted || Date.parse(stored.updatedAt) > Date.parse(updatedAt);
}
