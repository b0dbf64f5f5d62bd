import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runWithConnection } from './run-with-connection.ts';

/** Relative to the working directory, which npm sets to the package root. */
const MIGRATIONS_DIRECTORY = 'migrations';

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runWithConnection(databaseUrl, async client => {
    // Drizzle's migrator takes no lock. This one is released when the connection closes.
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}
