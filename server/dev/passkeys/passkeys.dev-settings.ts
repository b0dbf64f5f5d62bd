import type { Environment } from '../../src/config/parse-settings.ts';

/** Values of `passkeysSettings` for the dev entry and the tests. */
export const passkeysDevSettings: Environment = {};
