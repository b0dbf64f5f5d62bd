import type { z } from 'zod';
import type { ValidationIssue } from '../../../engine/src/index.ts';

/** Reports the result of an engine validator from a zod refinement, keeping each path and code. */
export function addEngineIssues<Code extends string>(
  context: z.RefinementCtx,
  issues: ValidationIssue<Code>[],
  messageByCode: Record<Code, string>,
): void {
  for (const { path, code } of issues) {
    context.addIssue({
      code: 'custom',
      path: [...path],
      message: messageByCode[code],
      params: { code },
    });
  }
}
