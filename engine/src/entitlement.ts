import type { Timestamp } from './types.ts';

/** `expiresAt` is an ISO string or a `Date`; null means no expiry. */
export function isProActive(
  { pro, expiresAt }: { pro: boolean; expiresAt: string | Date | null },
  now: Timestamp,
): boolean {
  return pro && (expiresAt === null || now < new Date(expiresAt).getTime());
}
