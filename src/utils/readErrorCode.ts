/** Returns the `code` of an API error or of a native module's rejection, and null without one. */
export function readErrorCode(error: unknown): string | null {
  return error instanceof Error && 'code' in error ? String(error.code) : null;
}
