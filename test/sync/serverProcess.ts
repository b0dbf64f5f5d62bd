import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';

import axios from 'axios';
import { Client } from 'pg';

import type { SignInResult } from '../../src/services/api/types';
import { buildDatabaseUrl } from '../environment';

const SERVER_PORT = 3910;
export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;
const DATABASE_URL = buildDatabaseUrl('handa_test_sync');
const LOADER_ARGUMENTS = ['--import', '@swc-node/register/esm-register'];
const PROCESS_OPTIONS = {
  cwd: path.join(__dirname, '../../server'),
  env: { ...process.env, DATABASE_URL, PORT: String(SERVER_PORT) },
};

let serverProcess: ChildProcess;

export function dropDatabase() {
  execFileSync(process.execPath, [...LOADER_ARGUMENTS, 'dev/drop-database.ts'], PROCESS_OPTIONS);
}

/** Starts the server's dev entry and resolves when it listens. */
export function startServer() {
  serverProcess = spawn(process.execPath, [...LOADER_ARGUMENTS, 'dev/main.ts'], {
    ...PROCESS_OPTIONS,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  return new Promise<void>((resolve, reject) => {
    serverProcess.stdout?.on('data', output => output.includes(SERVER_URL) && resolve());
    serverProcess.on('exit', exitCode =>
      reject(new Error(`The server exited with code ${exitCode}`)),
    );
  });
}

export async function killServer() {
  if (serverProcess.kill('SIGKILL')) {
    await once(serverProcess, 'exit');
  }
}

export async function createLearner(options: { isPro?: boolean; historyDayCount?: number }) {
  const body = { email: `${randomUUID()}@example.com`, examIds: ['pnle'], ...options };
  const { data } = await axios.post<SignInResult>(`${SERVER_URL}/dev/users`, body, {
    proxy: false,
  });
  return data;
}

async function queryDatabase(statement: string, parameters: string[]) {
  const client = new Client(DATABASE_URL);
  await client.connect();
  const { rows } = await client.query(statement, parameters);
  await client.end();
  return rows;
}

export async function listStoredAttemptIds({ user }: SignInResult) {
  const rows = await queryDatabase('select id from attempts where user_id = $1', [user.id]);
  return rows.map(({ id }) => id);
}

/** Has the effect of the nightly calibration: every phone downloads the item index again. */
export async function incrementContentVersion(examId: string) {
  await queryDatabase('update exams set content_version = content_version + 1 where id = $1', [
    examId,
  ]);
}
