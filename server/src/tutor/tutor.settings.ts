import { z } from 'zod';

export const tutorSettings = {
  /** Base address of a Chat Completions API, such as `https://api.openai.com/v1`. */
  TUTOR_BASE_URL: z.url({ protocol: /^https?$/ }),
  TUTOR_API_KEY: z.string(),
  TUTOR_MODEL: z.string(),
  /** Longest wait for the provider's next chunk. The app gives up after 15 s. */
  TUTOR_IDLE_TIMEOUT_MS: z.coerce.number().int().min(1).default(12_000),
};

export type TutorSettings = z.infer<z.ZodObject<typeof tutorSettings>>;
