import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

const MAX_MESSAGE_LENGTH = 500;

export interface SerializedError {
  type: string;
  message?: string;
  query?: string;
  sqlState?: string;
  stackFrames?: string[];
  cause?: SerializedError;
}

function redactEmailAddresses(message: string): string {
  return message.replace(/\S+/g, word => (word.includes('@') ? '[email]' : word));
}

/**
 * Returns the parts of `error` that are safe to log. Drizzle puts query parameters in its message,
 * PostgreSQL quotes the offending value, and an SMTP server quotes the recipient.
 */
export function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };

  const type = error.constructor.name;
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  const stackFrames = stackLines.map(line => line.trim()).filter(line => line.startsWith('at '));
  if (error instanceof DrizzleQueryError) {
    return { type, query: error.query, stackFrames, cause: serializeError(error.cause) };
  }
  if (error instanceof DatabaseError) return { type, sqlState: error.code, stackFrames };

  const message = redactEmailAddresses(error.message).slice(0, MAX_MESSAGE_LENGTH);
  return { type, message, stackFrames };
}
