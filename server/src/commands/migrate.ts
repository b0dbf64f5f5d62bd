import { exitWithError } from '../common/startup-error.ts';
import { parseSettings } from '../config/parse-settings.ts';
import { databaseConfigSchema } from '../database/database.settings.ts';
import { migrateDatabase } from '../database/migrate-database.ts';

async function runMigrations(): Promise<void> {
  await migrateDatabase(parseSettings(databaseConfigSchema, process.env).DATABASE_URL);
  console.log('The database schema is up to date.');
}

await runMigrations().catch(exitWithError);
