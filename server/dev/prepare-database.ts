import { type Client, escapeIdentifier } from 'pg';
import { StartupError } from '../src/common/startup-error.ts';
import { migrateDatabase } from '../src/database/migrate-database.ts';
import { runWithConnection } from '../src/database/run-with-connection.ts';

export const DEV_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/handa_dev';

/** Protects a database that `DATABASE_URL` names for another purpose. */
const DISPOSABLE_NAME_PATTERN = /^handa_(dev|test)/;

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Connects to the server's `postgres` database, from which others can be created and dropped. */
export function runWithAdminConnection<Result>(
  databaseUrl: string,
  operation: (client: Client) => Promise<Result>,
): Promise<Result> {
  return runWithConnection(replaceDatabaseName(databaseUrl, 'postgres'), operation);
}

/** Creates the database if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  await runWithAdminConnection(databaseUrl, async client => {
    await client.query('select pg_advisory_lock(hashtext($1))', [databaseName]);
    const { rowCount } = await client.query('select from pg_database where datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) await client.query(`create database ${escapeIdentifier(databaseName)}`);
  });
  await migrateDatabase(databaseUrl);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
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
