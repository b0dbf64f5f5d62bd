import { randomBytes } from 'node:crypto';
import {
  DEV_DATABASE_URL,
  getDatabaseName,
  replaceDatabaseName,
  runWithAdminConnection,
} from '../../dev/prepare-database.ts';

/** Only the server of `DATABASE_URL` is used: the tests never open the database that it names. */
export const TEST_DATABASE_URL = replaceDatabaseName(
  process.env.DATABASE_URL ?? DEV_DATABASE_URL,
  'handa_test',
);

/** Appends a random suffix to the database name. */
export function buildUniqueDatabaseUrl(databaseUrl: string) {
  return replaceDatabaseName(
    databaseUrl,
    `${getDatabaseName(databaseUrl)}_${randomBytes(4).toString('hex')}`,
  );
}

export async function cloneDatabase(templateUrl: string) {
  const cloneUrl = buildUniqueDatabaseUrl(templateUrl);
  await runWithAdminConnection(templateUrl, client =>
    client.query(
      `create database ${getDatabaseName(cloneUrl)} template ${getDatabaseName(templateUrl)}`,
    ),
  );
  return cloneUrl;
}

/** Drops the template and every database whose name was built from it. */
export function dropDatabases(templateUrl: string) {
  return runWithAdminConnection(templateUrl, async client => {
    const { rows } = await client.query<{ datname: string }>(
      'select datname from pg_database where starts_with(datname, $1)',
      [getDatabaseName(templateUrl)],
    );
    for (const { datname } of rows) await client.query(`drop database ${datname} with (force)`);
  });
}
