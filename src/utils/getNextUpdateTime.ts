import type { Timestamp } from '../../engine/src/index.ts';
import { formatIsoTime } from './localDate';

/**
 * Returns the `updatedAt` of an edit. The server keeps the version with the later value, so it
 * must exceed the previous one even when this phone's clock is behind.
 */
export function getNextUpdateTime(
  now: Timestamp,
  previousVersion: { updatedAt: string } | undefined,
): string {
  const earliestTime = previousVersion ? Date.parse(previousVersion.updatedAt) + 1 : now;
  return formatIsoTime(Math.max(now, earliestTime));
}
