import { z } from 'zod';
import { MAX_EMAIL_LENGTH, SIGN_IN_CODE_LENGTH } from '../../../engine/src/index.ts';
import { userSchema } from '../users/users.schemas.ts';

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

export const requestSignInCodeSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'SignInCodeRequest' });
export type SignInCodeRequest = z.infer<typeof requestSignInCodeSchema>;

export const verifySignInCodeSchema = z
  .object({ email: emailSchema, code: z.string().trim().length(SIGN_IN_CODE_LENGTH) })
  .meta({ id: 'VerifySignInCodeRequest' });
export type VerifySignInCodeRequest = z.infer<typeof verifySignInCodeSchema>;

export const signInResultSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'SignInResult' });
export type SignInResult = z.infer<typeof signInResultSchema>;
