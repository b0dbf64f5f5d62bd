import { Client, DatabaseError } from 'pg';
import { StartupError } from '../common/startup-error.ts';

export const CONNECTION_TIMEOUT_MS = 10_000;

/** Runs `operation` on a connection of its own, outside the pool, and closes it afterwards. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  operation: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    const { host, pathname } = new URL(databaseUrl);
    const reason = error instanceof DatabaseError ? error.message : 'the server is unreachable';
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${host}${pathname}: ${reason}. Check DATABASE_URL.`,
    );
  }
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}
