import { z } from 'zod';
import { dateTimeSchema, uuidSchema } from '../common/common.schemas.ts';

/** WebAuthn allows 1,023 bytes. */
const MAX_CREDENTIAL_ID_LENGTH = 1_364;
const MAX_ENCODED_FIELD_LENGTH = 16_000;
const MAX_NAME_LENGTH = 100;

const credentialIdSchema = z.string().min(1).max(MAX_CREDENTIAL_ID_LENGTH);
const encodedFieldSchema = z.string().min(1).max(MAX_ENCODED_FIELD_LENGTH).describe('base64url');
const credentialTypeSchema = z.literal('public-key');
const requiredSchema = z.literal('required');

export const passkeyCreationOptionsSchema = z
  .object({
    challenge: z.string(),
    rp: z.object({ id: z.string(), name: z.string() }),
    user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
    pubKeyCredParams: z.array(z.object({ type: credentialTypeSchema, alg: z.int() })),
    excludeCredentials: z.array(z.object({ type: credentialTypeSchema, id: z.string() })),
    authenticatorSelection: z.object({
      residentKey: requiredSchema,
      requireResidentKey: z.boolean(),
      userVerification: requiredSchema,
    }),
    attestation: z.literal('none'),
    timeout: z.int(),
  })
  .meta({ id: 'PasskeyCreationOptions' });
export type PasskeyCreationOptions = z.infer<typeof passkeyCreationOptionsSchema>;

export const registerPasskeySchema = z
  .object({
    name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
    credential: z.object({
      id: credentialIdSchema,
      response: z.object({
        clientDataJSON: encodedFieldSchema,
        attestationObject: encodedFieldSchema,
      }),
    }),
  })
  .meta({ id: 'RegisterPasskeyRequest' });
export type RegisterPasskeyRequest = z.infer<typeof registerPasskeySchema>;

export const passkeySignInOptionsSchema = z
  .object({
    challenge: z.string(),
    rpId: z.string(),
    userVerification: requiredSchema,
    timeout: z.int(),
  })
  .meta({ id: 'PasskeySignInOptions' });
export type PasskeySignInOptions = z.infer<typeof passkeySignInOptionsSchema>;

export const passkeyAssertionSchema = z
  .object({
    id: credentialIdSchema,
    response: z.object({
      clientDataJSON: encodedFieldSchema,
      authenticatorData: encodedFieldSchema,
      signature: encodedFieldSchema,
    }),
  })
  .meta({ id: 'PasskeyAssertion' });
export type PasskeyAssertion = z.infer<typeof passkeyAssertionSchema>;

export const passkeySchema = z
  .object({
    id: uuidSchema,
    name: z.string(),
    createdAt: dateTimeSchema,
    lastUsedAt: dateTimeSchema.nullable(),
  })
  .meta({ id: 'Passkey' });
export type Passkey = z.infer<typeof passkeySchema>;

export const passkeyListSchema = z
  .object({ passkeys: z.array(passkeySchema) })
  .meta({ id: 'PasskeyList' });
export type PasskeyList = z.infer<typeof passkeyListSchema>;
