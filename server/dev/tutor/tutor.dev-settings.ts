import type { Environment } from '../../src/config/parse-settings.ts';

/** Values of `tutorSettings` for the dev entry and the tests. */
export const tutorDevSettings: Environment = {};
