import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { startTestServer } from '../support/test-server.ts';
import { createUser } from '../support/users.ts';
import { buildCsv, buildRow, searchItems } from './support.ts';

// Each test starts a process that compiles the server.
vi.setConfig({ testTimeout: 180_000 });

const server = await startTestServer();
const editor = await createUser(server, { isEditor: true });
const inputDirectory = await mkdtemp(path.join(tmpdir(), 'handa-import-'));

afterAll(() => rm(inputDirectory, { recursive: true }));

function runScript(script: string, ...scriptArguments: string[]) {
  const env = { ...process.env, DATABASE_URL: server.databaseUrl };
  return promisify(execFile)('npm', ['run', '--silent', script, '--', ...scriptArguments], { env });
}

async function importRow(row: Record<string, string>, ...options: string[]) {
  const filePath = path.join(inputDirectory, 'items.csv');
  await writeFile(filePath, buildCsv(row));
  return runScript('items:import', filePath, ...options);
}

describe('items:import', () => {
  it.each([
    [[], 1],
    [['--dry-run'], 0],
  ])('with the options %j saves %i items', async (options, expectedCount) => {
    const row = buildRow();

    await importRow(row, ...options);

    expect(await searchItems(editor, { search: row.externalId })).toHaveProperty(
      'totalCount',
      expectedCount,
    );
  });

  it('fails with the row and column of an invalid cell', async () => {
    await expect(importRow(buildRow({ correctKeys: 'E' }))).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Row 2, correctKeys:'),
    });
  });
});

describe('editor:access', () => {
  it.each([
    ['grant', false, 200],
    ['revoke', true, 403],
  ])('%s takes effect on the next request', async (action, isEditor, expectedStatus) => {
    const user = await createUser(server, { isEditor });

    await runScript('editor:access', action, user.email.toUpperCase());

    expect(await user.api.get('/items')).toHaveProperty('status', expectedStatus);
  });

  it('fails for an address without an account', async () => {
    await expect(runScript('editor:access', 'grant', 'nobody@example.com')).rejects.toThrow(
      'No account',
    );
  });
});
