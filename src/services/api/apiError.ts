export interface ApiIssue {
  path: string;
  message: string;
  code?: string;
}

export interface ApiErrorBody {
  code: string;
  message: string;
  issues?: ApiIssue[];
}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/**
 * A failed request. `status` is null when Handa's server did not answer; `code` is then
 * `network_error`, `invalid_response` or `cancelled`.
 */
export class ApiError extends Error {
  readonly status: number | null;
  readonly code: string;
  readonly issues: ApiIssue[];

  constructor(status: number | null, body: ApiErrorBody) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.issues = body.issues ?? [];
  }
}

/** Returns the `code` of an `ApiError` or of a native module's rejection, and null without one. */
export function getErrorCode(error: unknown): string | null {
  return error instanceof Error && 'code' in error ? String(error.code) : null;
}

/** Whether the server refused the request in a way that repeating it cannot change. */
export function isPermanentRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status === null) {
    return false;
  }
  return error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}
