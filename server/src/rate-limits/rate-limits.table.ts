import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/columns.ts';

export const rateLimits = pgTable('rate_limits', {
  /** A hash of the route and of the IP address or e-mail address. */
  key: text().primaryKey(),
  requestCount: integer().notNull(),
  expiresAt: isoTimestamp().notNull(),
});
