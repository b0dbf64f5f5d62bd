const ERROR_NAME_PATTERN = /^[A-Za-z]*(Error|Exception)$/;
const ERROR_CODE_PATTERN = /^[A-Za-z][\w/-]{0,63}$/;
/** A Hermes frame in a release bundle. Groups: function, bytecode marker, `file:line:column`. */
const BUNDLE_FRAME_PATTERN =
  /^ {4}at ([\w$?]+) \((address at )?(?:.*\/)?((?:index\.android\.bundle|main\.jsbundle):\d+:\d+)\)$/gm;

function getSafeCode(error: Error): string {
  if (!('code' in error) || typeof error.code !== 'string') {
    return 'no_code';
  }
  return ERROR_CODE_PATTERN.test(error.code) ? error.code : 'no_code';
}

function getBundleFrames(stack: string): string[] {
  return Array.from(
    stack.matchAll(BUNDLE_FRAME_PATTERN),
    ([, functionName, marker = '', location]) => `    at ${functionName} (${marker}${location})`,
  );
}

function createError(message: string, frames: string[]): Error {
  const error = new Error(message);
  error.stack = [message, ...frames].join('\n');
  return error;
}

/**
 * Returns a new error that holds only the name, code and stack frames of `error`. A message can
 * quote an e-mail address or an answer, and free text cannot be recognized, so none is copied.
 */
export function sanitizeError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return createError(`NonError: ${typeof error}`, []);
  }
  const name = ERROR_NAME_PATTERN.test(error.name) ? error.name : 'Error';
  return createError(`${name}: ${getSafeCode(error)}`, getBundleFrames(error.stack ?? ''));
}
