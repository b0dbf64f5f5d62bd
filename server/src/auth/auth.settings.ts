import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

export const authSettings = {
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  /** HMAC key of stored sign-in codes. A plain hash of six digits can be reversed by enumeration. */
  SIGN_IN_CODE_SECRET: z.string().min(MIN_SECRET_LENGTH),
  SIGN_IN_HOURLY_LIMIT_PER_ADDRESS: z.coerce.number().int().min(1).default(5),
  /** Per route. Mobile carriers and schools put many learners behind one IP address. */
  SIGN_IN_HOURLY_LIMIT_PER_CLIENT: z.coerce.number().int().min(1).default(100),
};
