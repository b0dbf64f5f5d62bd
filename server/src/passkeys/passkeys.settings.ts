import { z } from 'zod';

const fingerprintSchema = z
  .string()
  .trim()
  .regex(/^([0-9a-f]{2}:){31}[0-9a-f]{2}$/i, 'Expected 32 colon-separated hexadecimal bytes');

export const passkeysSettings = {
  /** The WebAuthn relying party id. Changing it invalidates every passkey. */
  PASSKEY_DOMAIN: z.hostname(),
  APPLE_TEAM_ID: z.string().regex(/^[A-Z0-9]{10}$/),
  /** Comma-separated SHA-256 fingerprints of the Android signing certificates. */
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .transform(text => text.toUpperCase().split(','))
    .pipe(z.array(fingerprintSchema)),
};
