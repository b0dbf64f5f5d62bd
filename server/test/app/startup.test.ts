import { getTableName } from 'drizzle-orm';
import { describe, expect, inject, it } from 'vitest';
import {
  getDatabaseName,
  prepareDatabase,
  runWithAdminConnection,
} from '../../dev/prepare-database.ts';
import { TABLES_WITHOUT_CASCADE } from '../../src/account/account.repository.ts';
import { configSchema } from '../../src/config/config.ts';
import { parseSettings } from '../../src/config/parse-settings.ts';
import { runInTransaction } from '../../src/database/database.ts';
import { runWithConnection } from '../../src/database/run-with-connection.ts';
import { buildUniqueDatabaseUrl } from '../support/test-database.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

describe('the configuration', () => {
  it.each(['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'SIGN_IN_CODE_SECRET'])(
    'names %s when it is empty',
    name => {
      expect(() => parseSettings(configSchema, { [name]: '' })).toThrow(`${name} is missing`);
    },
  );

  it('names an invalid setting', () => {
    expect(() => parseSettings(configSchema, { PORT: 'http' })).toThrow('PORT is invalid');
  });
});

describe('the database', () => {
  it('is named, with its setting and without its password, when the connection fails', async () => {
    const missingDatabaseUrl = buildUniqueDatabaseUrl(server.databaseUrl);

    const connection = runWithConnection(missingDatabaseUrl, client => client.query('select 1'));

    await expect(connection).rejects.toThrow(
      /^Cannot connect to PostgreSQL at [^@]+ Check DATABASE_URL\.$/,
    );
  });

  it('is created and migrated once when two processes start at once', async () => {
    const databaseUrl = buildUniqueDatabaseUrl(inject('templateDatabaseUrl'));

    await Promise.all([prepareDatabase(databaseUrl), prepareDatabase(databaseUrl)]);

    const { rows } = await runWithConnection(databaseUrl, client =>
      client.query(
        'select distinct count(*)::integer as "runCount" from drizzle.__drizzle_migrations group by hash',
      ),
    );
    expect(rows).toEqual([{ runCount: 1 }]);
  });

  it('cascades the deletion of a user to every table that the purge does not name', async () => {
    const { rows } = await server.database.execute(`
      select table_name::text from information_schema.columns
      where table_schema = 'public' and column_name = 'user_id'
      except
      select conrelid::regclass::text from pg_constraint
      where confrelid = 'users'::regclass and confdeltype = 'c'`);

    expect(new Set(rows.map(row => row.table_name))).toEqual(
      new Set(TABLES_WITHOUT_CASCADE.map(getTableName)),
    );
  });

  it('serves requests after a connection is cut during a transaction', async () => {
    const transaction = runInTransaction(server.database, connection =>
      connection.execute('select pg_terminate_backend(pg_backend_pid())'),
    );
    await expect(transaction).rejects.toThrow('pg_terminate_backend');

    expect(await server.api.get('/health')).toHaveProperty('status', 200);
  });

  it('fails the health check while it refuses connections', async () => {
    const { api, databaseUrl } = await startTestServer();

    await runWithAdminConnection(databaseUrl, client =>
      client.query(`alter database ${getDatabaseName(databaseUrl)} allow_connections false`),
    );

    expect(await api.get('/health')).toMatchObject({
      status: 503,
      body: { code: 'service_unavailable' },
    });
  });
});
