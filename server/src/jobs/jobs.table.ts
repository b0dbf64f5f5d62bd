import { date, pgTable, text } from 'drizzle-orm/pg-core';

export const jobs = pgTable('jobs', {
  name: text().primaryKey(),
  /** The UTC date of the latest successful run. */
  lastRunDate: date().notNull(),
});
