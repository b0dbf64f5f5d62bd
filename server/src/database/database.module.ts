import {
  type DynamicModule,
  Inject,
  Logger,
  Module,
  type OnApplicationShutdown,
} from '@nestjs/common';
import { Pool } from 'pg';
import { serializeError } from '../common/serialize-error.ts';
import type { DatabaseConfig } from './database.settings.ts';
import { createDatabase, DATABASE, type Database } from './database.ts';
import { CONNECTION_TIMEOUT_MS, runWithConnection } from './run-with-connection.ts';

/** Releases the locks of a replica that froze or lost its network without closing its connections. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

const logger = new Logger('Database');

async function connectDatabase(config: DatabaseConfig): Promise<Database> {
  // The pool connects lazily, so an unreachable server would otherwise fail the first request.
  await runWithConnection(config.DATABASE_URL, client => client.query('select 1'));

  const pool = new Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // An `error` event without a listener ends the process. The pool listens to idle clients only.
  const logConnectionError = (error: Error): void => logger.warn(serializeError(error));
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return createDatabase(pool);
}

@Module({})
export class DatabaseModule implements OnApplicationShutdown {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  static register(config: DatabaseConfig): DynamicModule {
    return {
      module: DatabaseModule,
      global: true,
      providers: [{ provide: DATABASE, useFactory: () => connectDatabase(config) }],
      exports: [DATABASE],
    };
  }

  async onApplicationShutdown(): Promise<void> {
    await this.database.$client.end();
  }
}
