import type { Environment } from '../../src/config/parse-settings.ts';

/** Values of `tutorSettings` for the dev entry and the tests. */
export const tutorDevSettings: Environment = {
  TUTOR_BASE_URL: 'https://model.invalid/v1',
  TUTOR_API_KEY: 'development-only-tutor-key',
  TUTOR_MODEL: 'fake',
};
