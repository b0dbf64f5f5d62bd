import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/columns.ts';
import { createUserIdColumn } from '../users/users.table.ts';

export const passkeys = pgTable(
  'passkeys',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: createUserIdColumn(),
    /** `credentialId` and the COSE `publicKey` are base64url. */
    credentialId: text().notNull().unique('passkeys_credential_id_unique'),
    publicKey: text().notNull(),
    signatureCount: bigint({ mode: 'number' }).notNull(),
    /** The model of the phone that created it. */
    name: text().notNull(),
    createdAt: isoTimestamp().notNull(),
    lastUsedAt: isoTimestamp(),
  },
  table => [index().on(table.userId)],
);

export type PasskeyRow = typeof passkeys.$inferSelect;

export const passkeyChallenges = pgTable('passkey_challenges', {
  /** A hash of the challenge and of the scope that it was issued for. */
  challengeHash: text().primaryKey(),
  expiresAt: isoTimestamp().notNull(),
});
