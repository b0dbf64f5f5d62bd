import {
  type ArgumentMetadata,
  type PipeTransform,
  StandardSchemaValidationPipe,
} from '@nestjs/common';
import { ApiError, type ValidationIssue } from './api-error.ts';

const MAX_REPORTED_ISSUE_COUNT = 100;
// With the `u` flag, `\p{Surrogate}` matches only a surrogate that is not part of a pair.
const LONE_SURROGATE_PATTERN = /\p{Surrogate}/u;

export function createValidationError(issues: ValidationIssue[]): ApiError {
  return new ApiError(
    'validation_failed',
    'Request validation failed',
    issues.slice(0, MAX_REPORTED_ISSUE_COUNT),
  );
}

function hasUnstorableText(value: unknown): boolean {
  if (typeof value === 'string') return value.includes('\0') || LONE_SURROGATE_PATTERN.test(value);
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return false;
  return Object.values(value).some(hasUnstorableText);
}

/** Lists the strings in `value` that PostgreSQL cannot store: those with NUL or a lone surrogate. */
export function findEncodingIssues(value: unknown, path = ''): ValidationIssue[] {
  if (!hasUnstorableText(value)) return [];
  if (typeof value === 'object' && value !== null) {
    return Object.entries(value).flatMap(([key, child]) =>
      findEncodingIssues(child, path ? `${path}.${key}` : key),
    );
  }
  const message = 'Text must not contain NUL or an unpaired surrogate';
  return [{ path, message, code: 'invalid_character' }];
}

const schemaPipe = new StandardSchemaValidationPipe({
  exceptionFactory: issues =>
    createValidationError(
      issues.map(issue => ({
        path: (issue.path ?? []).map(String).join('.'),
        message: issue.message,
        code: getIssueCode(issue),
      })),
    ),
});

/** A refinement names its own code in `params.code`; every other issue has zod's code. */
function getIssueCode(issue: {
  message: string;
  code?: string;
  params?: { code?: string };
}): string | undefined {
  return issue.params?.code ?? issue.code;
}

const encodingPipe: PipeTransform = {
  transform(value: unknown, { type, data }: ArgumentMetadata): unknown {
    if (type === 'custom') return value;
    const issues = findEncodingIssues(value, data);
    if (issues.length > 0) throw createValidationError(issues);
    return value;
  },
};

/** The schema runs first, which bounds the depth of the value that the encoding check walks. */
export const validationPipes = [schemaPipe, encodingPipe];
