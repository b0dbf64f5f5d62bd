import { escapeIdentifier } from 'pg';
import { exitWithError, StartupError } from '../src/common/startup-error.ts';
import { DEV_DATABASE_URL, getDatabaseName, runWithAdminConnection } from './prepare-database.ts';

/** Protects a database that `DATABASE_URL` names for another purpose. */
const DISPOSABLE_NAME_PATTERN = /^handa_(dev|test)/;

async function dropDatabase(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  if (!DISPOSABLE_NAME_PATTERN.test(databaseName)) {
    throw new StartupError(
      `The database name must start with handa_dev or handa_test, received ${databaseName}`,
    );
  }
  await runWithAdminConnection(databaseUrl, client =>
    client.query(`drop database if exists ${escapeIdentifier(databaseName)} with (force)`),
  );
}

await dropDatabase(process.env.DATABASE_URL ?? DEV_DATABASE_URL).catch(exitWithError);
