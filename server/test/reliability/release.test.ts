import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import supertest from 'supertest';
import { afterAll, beforeEach, describe, expect, inject, it } from 'vitest';
import { getDatabaseName } from '../../dev/prepare-database.ts';
import { buildRelease, runProgram } from '../../dev/release/build-release.ts';
import { type ServerProcess, startServerProcess } from '../../dev/release/server-process.ts';
import { startSmtpServer } from '../auth/smtp-server.ts';
import { listStoredAttempts, postAttempts } from '../support/attempts.ts';
import { getExamProgress } from '../support/progress.ts';
import { TODAY } from '../support/test-clock.ts';
import { buildUniqueDatabaseUrl } from '../support/test-database.ts';
import { startTestServer } from '../support/test-server.ts';
import { createTutorLearner, sendMessage } from '../support/tutor.ts';
import { startMockProvider } from '../tutor/mock-provider.ts';
import { connectUser, uploadDuringFault } from './upload-during-fault.ts';

/** Arranges and reads the database that the processes share. */
const server = await startTestServer();
const provider = await startMockProvider();
const smtpServer = await startSmtpServer();
const releaseDirectory = await buildRelease();
const processes: ServerProcess[] = [];

afterAll(async () => {
  await Promise.all(processes.map(serverProcess => serverProcess.sendSignal('SIGKILL')));
  await rm(releaseDirectory, { recursive: true });
});

// The processes check a token's expiry against the system's clock.
beforeEach(() => server.clock.setTime(new Date().toISOString()));

/** `name` becomes the `application_name` of the process's connections. */
async function startProcess(name: string, databaseUrl = server.databaseUrl) {
  const serverProcess = await startServerProcess(releaseDirectory, {
    ...provider.settings,
    SMTP_URL: smtpServer.url,
    DATABASE_URL: databaseUrl,
    PGAPPNAME: name,
    SIGN_IN_HOURLY_LIMIT_PER_ADDRESS: '5',
  });
  processes.push(serverProcess);
  return serverProcess;
}

const [first, second] = await Promise.all([startProcess('first'), startProcess('second')]);

/** Sends `requestCount` requests to each process at once, and counts the responses by status. */
async function countStatuses(
  requestCount: number,
  sendRequest: (url: string) => Promise<{ status: number }>,
) {
  const urls = [first, second].flatMap(({ url }) => Array<string>(requestCount).fill(url));
  const countByStatus: Record<number, number> = {};
  for (const { status } of await Promise.all(urls.map(sendRequest))) {
    countByStatus[status] = (countByStatus[status] ?? 0) + 1;
  }
  return countByStatus;
}

/** Uploads only what was not acknowledged, and returns each learner's stored totals. */
function retryUploads(outboxes: Awaited<ReturnType<typeof uploadDuringFault>>, serverUrl: string) {
  return Promise.all(
    outboxes.map(async ({ learner, pendingAttempts }) => {
      await postAttempts(connectUser(learner, serverUrl), pendingAttempts);
      return {
        rowCount: (await listStoredAttempts(server, learner.id)).length,
        practiceCount: (await getExamProgress(learner)).days[TODAY]?.practiceCount,
      };
    }),
  );
}

describe('the release', () => {
  it.each(['node_modules/drizzle-kit', 'node_modules/vitest', 'dist/server/dev'])(
    'has no %s',
    path => {
      expect(existsSync(join(releaseDirectory, path))).toBe(false);
    },
  );

  it('migrates and fills an empty database, and serves its exams to a new user', async () => {
    const DATABASE_URL = buildUniqueDatabaseUrl(inject('templateDatabaseUrl'));
    await server.database.execute(`create database ${getDatabaseName(DATABASE_URL)}`);
    const options = { cwd: releaseDirectory, env: { ...process.env, DATABASE_URL } };
    const email = 'new@example.com';

    await runProgram('npm', ['run', 'migrate'], options);
    await runProgram('npm', ['run', 'content:load'], options);
    const api = supertest.agent((await startProcess('new', DATABASE_URL)).url);

    await api.post('/auth/code').send({ email }).expect(204);
    const { body } = await api
      .post('/auth/verify')
      .send({ email, code: smtpServer.getLatestCode(email) });
    const response = await api.get('/exams').auth(body.token, { type: 'bearer' });
    expect(response.body.exams).toHaveLength(13);
  });

  it('serves the legal texts', async () => {
    const response = await supertest(first.url).get('/legal/privacy');

    expect(response.text).toMatch(/<h1>Privacy policy<\/h1>/i);
  });

  it('names a missing setting and exits', async () => {
    await expect(startProcess('unconfigured', '')).rejects.toThrow('DATABASE_URL is missing');
  });
});

describe('two processes on one database', () => {
  it('answer exactly 60 of 70 concurrent tutor messages', async () => {
    const learner = await createTutorLearner(server);

    const counts = await countStatuses(35, serverUrl => sendMessage({ ...learner, serverUrl }));

    expect(counts).toEqual({ 200: 60, 429: 10 });
  });

  it('send exactly 5 of 12 concurrent sign-in codes to one address', async () => {
    const counts = await countStatuses(6, url =>
      supertest(url).post('/auth/code').send({ email: 'bea@example.com' }),
    );

    expect(counts).toEqual({ 204: 5, 429: 7 });
  });

  it('run each nightly job once', async () => {
    // A job runs in the transaction that writes its row of `jobs`.
    await server.database.execute(`
      create table job_runs (name text);
      create function record_job_run() returns trigger language plpgsql
        as 'begin insert into job_runs values (new.name); return null; end';
      create trigger record_job_run after insert or update on jobs
        for each row execute function record_job_run()`);
    const nodeArguments = [
      '--import',
      '@swc-node/register/esm-register',
      'test/reliability/run-nightly-jobs.ts',
    ];
    const options = { env: { ...process.env, DATABASE_URL: server.databaseUrl } };

    await Promise.all([
      runProgram('node', nodeArguments, options),
      runProgram('node', nodeArguments, options),
    ]);

    const { rows } = await server.database.execute('select name from job_runs order by name');
    expect(rows.map(row => row.name)).toEqual([
      'account-purge',
      'auth-cleanup',
      'item-calibration',
      'passkey-challenge-cleanup',
    ]);
  });

  it('lose no acknowledged answer when one is killed during uploads', async () => {
    const killed = await startProcess('killed');

    const outboxes = await uploadDuringFault(server, killed.url, () =>
      killed.sendSignal('SIGKILL'),
    );

    expect(outboxes.flatMap(outbox => outbox.pendingAttempts)).not.toEqual([]);
    expect(await retryUploads(outboxes, first.url)).toEqual(
      Array(6).fill({ rowCount: 30, practiceCount: 30 }),
    );
  });

  it("lose no acknowledged answer, and keep running, when one's connections are cut during uploads", async () => {
    const outboxes = await uploadDuringFault(server, second.url, () =>
      server.database.execute(`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and application_name = 'second'`),
    );

    expect(outboxes.flatMap(outbox => outbox.pendingAttempts)).not.toEqual([]);
    expect(await retryUploads(outboxes, second.url)).toEqual(
      Array(6).fill({ rowCount: 30, practiceCount: 30 }),
    );
  });
});
