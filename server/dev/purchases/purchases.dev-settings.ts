import type { Environment } from '../../src/config/parse-settings.ts';

/** Values of `purchasesSettings` for the dev entry and the tests. */
export const purchasesDevSettings: Environment = {};
