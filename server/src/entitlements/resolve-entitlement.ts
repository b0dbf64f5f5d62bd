import { isProActive } from '../../../engine/src/index.ts';
import type { Entitlement } from './entitlements.schemas.ts';

/** Returns the entitlement in effect at `now`. `stored` is null for a user who never had Pro. */
export function resolveEntitlement(stored: Entitlement | null, now: Date): Entitlement {
  if (!stored) return { pro: false, expiresAt: null, source: 'none' };
  const { expiresAt, source } = stored;
  return { pro: isProActive(stored, now.getTime()), expiresAt, source };
}
