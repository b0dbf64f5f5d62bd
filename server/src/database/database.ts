import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Pool, PoolClient, QueryResultRow } from 'pg';

export const DATABASE = Symbol('DATABASE');

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = NodePgDatabase & {
  $client: PoolClient;
  pendingWrites: Promise<unknown>[];
};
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
  const transaction = Object.assign(drizzle(client, DRIZZLE_CONFIG), { pendingWrites: [] });
  transactionByClient.set(client, transaction);
  return transaction;
}

/** Sends the queries that start in this tick in one packet. The pool's pipeline mode runs them in order. */
function batchQueries({ connection: { stream } }: PoolClient): void {
  stream.cork();
  process.nextTick(() => stream.uncork());
}

/**
 * Like Drizzle's `transaction`, but exposes the connection, which `runStatement` needs.
 * `operation` must query through `transaction` only: waiting for a second connection can exhaust the pool.
 */
export async function runInTransaction<Result>(
  database: Database,
  operation: (transaction: Transaction) => Promise<Result>,
  beginSql = 'begin',
): Promise<Result> {
  const client = await database.$client.connect();
  let isConnectionBroken = false;
  try {
    const transaction = getTransaction(client);
    transaction.pendingWrites = [];
    batchQueries(client);
    const [, result] = await Promise.all([client.query(beginSql), operation(transaction)]);
    await Promise.all([...transaction.pendingWrites, client.query('commit')]);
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

/**
 * Starts a write without waiting for it, so that it shares a round trip with the next query or the
 * commit. Later queries see its effect, and its failure fails the transaction.
 */
export function enqueueWrite(
  transaction: Transaction,
  statement: Statement,
  values: (string | number)[],
): void {
  batchQueries(transaction.$client);
  const write = runStatement(transaction, statement, values);
  // `runInTransaction` reports the failure. Until then it must not count as unhandled.
  write.catch(() => undefined);
  transaction.pendingWrites.push(write);
}

/** Returns the row of a query that always yields one, such as an upsert with `returning`. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected 1 row, received 0');
  return row;
}
