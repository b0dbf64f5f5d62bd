import type { ValidationIssue } from '../common/api-error.ts';
import { createValidationError } from '../common/validation.pipes.ts';
import type { UpdateSessionRequest } from './sessions.schemas.ts';
import type { SessionRow } from './sessions.table.ts';

/** Throws unless every answer and flag names an item of `session`, and no answer is repeated. */
export function assertSessionAnswers(
  session: SessionRow,
  { answers = [], flagged = [] }: UpdateSessionRequest,
): void {
  const itemIds = new Set(session.items.map(item => item.id));
  const issues: ValidationIssue[] = [];
  const checkItemId = (itemId: string, path: string): void => {
    if (!itemIds.has(itemId))
      issues.push({ path, message: `Item ${itemId} is not in the session` });
  };

  flagged.forEach((itemId, index) => checkItemId(itemId, `flagged.${index}`));
  const answerIds = new Set<string>();
  const answeredItemIds = new Set<string>();
  answers.forEach(({ id, itemId }, index) => {
    checkItemId(itemId, `answers.${index}.itemId`);
    if (answerIds.has(id) || answeredItemIds.has(itemId)) {
      issues.push({ path: `answers.${index}`, message: 'id and itemId must be unique' });
    }
    answerIds.add(id);
    answeredItemIds.add(itemId);
  });
  if (issues.length > 0) throw createValidationError(issues);
}
