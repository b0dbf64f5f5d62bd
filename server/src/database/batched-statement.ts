import DataLoader from 'dataloader';
import type { QueryResultRow } from 'pg';
import {
  type Database,
  type Executor,
  getSingleRow,
  runStatement,
  type Statement,
} from './database.ts';

/** A larger batch makes the server wait for PostgreSQL instead of preparing the next one. */
const MAX_BATCH_SIZE = 5;

/**
 * Returns a query for the inputs of a batched statement, with `columnsSql` and their `ordinality`.
 * Without `limit` the planner assumes 100 inputs, and scans whole tables to join them.
 */
export function buildInputsSql(columnsSql: string): string {
  return `
    select * from rows from (json_to_recordset($1) as (${columnsSql})) with ordinality
    limit ${MAX_BATCH_SIZE}`;
}

/**
 * Runs a statement once for the requests that need it in the same turn of the event loop, because
 * starting and committing a statement costs more than its rows do. The statement selects from
 * `buildInputsSql`, and yields a row for each input, in order.
 */
export class BatchedStatement<Input extends object, Row extends QueryResultRow> {
  private readonly loader: DataLoader<Input, Row>;

  constructor(
    private readonly database: Database,
    private readonly statement: Statement,
  ) {
    this.loader = new DataLoader(inputs => this.runBatch(database, inputs), {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: setImmediate,
    });
  }

  /** In a transaction, `input` is a batch of its own. */
  async run(executor: Executor, input: Input): Promise<Row> {
    if (executor === this.database) return this.loader.load(input);
    return getSingleRow(await this.runBatch(executor, [input]));
  }

  private runBatch(executor: Executor, inputs: readonly Input[]): Promise<Row[]> {
    return runStatement<Row>(executor, this.statement, [JSON.stringify(inputs)]);
  }
}
