import { createHash } from 'node:crypto';

function sortKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(
    Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1)),
  );
}

/** Hashes a JSON value. The order of object keys does not affect the result. */
export function hashJson(value: object): string {
  return createHash('sha256').update(JSON.stringify(value, sortKeys)).digest('base64url');
}
