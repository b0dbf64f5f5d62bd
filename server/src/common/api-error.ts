import { z } from 'zod';

const STATUS_BY_ERROR_CODE = {
  bad_request: 400,
  invalid_code: 400,
  invalid_passkey: 400,
  invalid_purchase: 400,
  unauthorized: 401,
  daily_limit_reached: 403,
  editor_required: 403,
  pro_required: 403,
  tutor_consent_required: 403,
  not_found: 404,
  conflict: 409,
  not_enough_items: 409,
  purchase_of_another_account: 409,
  test_in_progress: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  invalid_file: 422,
  taglish_unavailable: 422,
  validation_failed: 422,
  rate_limited: 429,
  tutor_limit_reached: 429,
  internal_error: 500,
  mail_unavailable: 503,
  service_unavailable: 503,
  tutor_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

const validationIssueSchema = z
  .object({ path: z.string(), message: z.string(), code: z.string().optional() })
  .meta({ id: 'ValidationIssue' });
export type ValidationIssue = z.infer<typeof validationIssueSchema>;

export const apiErrorSchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)).meta({ id: 'ErrorCode' }),
    message: z.string(),
    issues: z.array(validationIssueSchema).optional(),
  })
  .meta({ id: 'ApiError' });

/** A refusal that the client receives as `{ code, message, issues? }`. `code` sets the status. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly issues?: ValidationIssue[],
  ) {
    super(message);
    this.status = STATUS_BY_ERROR_CODE[code];
  }
}
