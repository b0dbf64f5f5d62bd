import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Pool, PoolClient, QueryResultRow } from 'pg';

export const DATABASE = Symbol('DATABASE');

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = NodePgDatabase & { $client: PoolClient };
export type Executor = Database | Transaction;

/** SQL that each connection parses once, under `name`. For hot paths and bulk writes. */
export interface Statement {
  name: string;
  text: string;
}

const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

const transactionByClient = new WeakMap<PoolClient, Transaction>();

export function createDatabase(pool: Pool): Database {
  return drizzle(pool, DRIZZLE_CONFIG);
}

/** Drizzle caches column names per instance, so each connection keeps its instance. */
function getTransaction(client: PoolClient): Transaction {
  const existingTransaction = transactionByClient.get(client);
  if (existingTransaction) return existingTransaction;
  const transaction = drizzle(client, DRIZZLE_CONFIG);
  transactionByClient.set(client, transaction);
  return transaction;
}

/**
 * Like Drizzle's `transaction`, but exposes the connection, which `runStatement` needs.
 * `operation` must query through `transaction` only: waiting for a second connection can exhaust the pool.
 */
export async function runInTransaction<Result>(
  database: Database,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  let isConnectionBroken = false;
  try {
    await client.query('begin');
    const result = await operation(getTransaction(client));
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

export async function runStatement<Row extends QueryResultRow>(
  executor: Executor,
  { name, text }: Statement,
  values: unknown[],
): Promise<Row[]> {
  const { rows } = await executor.$client.query<Row>({ name, text, values });
  return rows;
}

/** Returns the row of a query that always yields one, such as an upsert with `returning`. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected 1 row, received 0');
  return row;
}
