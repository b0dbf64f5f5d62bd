import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';

interface FormIssue {
  path: readonly (string | number)[];
  message: string;
}

/** Adapts one of the engine's validators to a form. Each field shows its first issue. */
export function createIssueResolver<Values extends FieldValues>(
  listIssues: (values: Values) => FormIssue[],
): Resolver<Values> {
  return (values, _context, options) => {
    const issues = listIssues(values);
    if (issues.length === 0) {
      return { values, errors: {} };
    }
    const errorsByPath: Record<string, FieldError> = {};
    for (const { path, message } of issues) {
      errorsByPath[path.join('.')] ??= { type: 'validate', message };
    }
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}
