import { expect, it } from 'vitest';
import { BatchedStatement, buildInputsSql } from '../../src/database/batched-statement.ts';
import { runInTransaction } from '../../src/database/database.ts';
import { startTestServer } from '../support/test-server.ts';

const { database } = await startTestServer();

const statement = new BatchedStatement<object, { value: number; transactionId: string }>(database, {
  name: 'echo_values',
  text: `
    select value, txid_current() as "transactionId"
    from (${buildInputsSql('value integer')}) as inputs order by ordinality`,
});

function runConcurrently(values: number[]) {
  return Promise.all(values.map(value => statement.run(database, { value })));
}

it('gives each caller the row of its own input, across several batches', async () => {
  const values = [7, 3, 3, 12, 1, 9, 4, 11, 2, 8, 6, 5];

  const rows = await runConcurrently(values);

  expect(rows.map(row => row.value)).toEqual(values);
});

it('runs concurrent inputs as one statement', async () => {
  const rows = await runConcurrently([1, 2, 3]);

  expect(new Set(rows.map(row => row.transactionId)).size).toBe(1);
});

it("runs a transaction's input apart from concurrent ones", async () => {
  const [ownRow, otherRow] = await runInTransaction(database, transaction =>
    Promise.all([statement.run(transaction, { value: 1 }), statement.run(database, { value: 2 })]),
  );

  expect(ownRow.transactionId).not.toBe(otherRow.transactionId);
});
