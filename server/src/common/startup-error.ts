/** A failure that the operator can fix from the message alone. */
export class StartupError extends Error {}

/** Ends an entry point that failed. A `StartupError` is printed without a stack trace. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
