import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import supertest from 'supertest';
import { inject } from 'vitest';
import { createDevDependencies } from '../../dev/dev-dependencies.ts';
import type { AppDependencies } from '../../src/app.module.ts';
import type { Environment } from '../../src/config/parse-settings.ts';
import { ContentModule } from '../../src/content/content.module.ts';
import { type AppOptions, createApp } from '../../src/create-app.ts';
import { DATABASE, type Database } from '../../src/database/database.ts';
import { createTestClock, NOW, type TestClock } from './test-clock.ts';
import { cloneDatabase } from './test-database.ts';

export interface TestServerOptions
  extends
    Partial<Omit<AppDependencies, 'config' | 'clock'>>,
    Pick<AppOptions, 'additionalModules'> {
  settings?: Environment;
  /** Shares the database and the clock of another server. */
  replicaOf?: TestServer;
}

export interface TestServer {
  app: NestFastifyApplication;
  url: string;
  databaseUrl: string;
  database: Database;
  clock: TestClock;
  /** Sends requests without a token. */
  api: supertest.Agent;
  logLines: string[];
}

const runningServers: TestServer[] = [];

/**
 * Starts the app on a loopback port, with the dev stand-ins and its own copy of the fixture database.
 * Call it at the top of a file to share it, or in a test. It stops when the file ends.
 */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { settings, replicaOf, additionalModules = [], ...overrides } = options;
  const databaseUrl =
    replicaOf?.databaseUrl ?? (await cloneDatabase(inject('templateDatabaseUrl')));
  const clock = replicaOf?.clock ?? createTestClock();
  const environment = {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '4',
    LOG_LEVEL: 'info',
    ...settings,
  };

  const logLines: string[] = [];
  const app = await createApp(
    { ...createDevDependencies(environment, clock), ...overrides },
    {
      additionalModules: [ContentModule, ...additionalModules],
      logStream: { write: line => logLines.push(line) },
    },
  );
  await app.listen(0, '127.0.0.1');

  const url = await app.getUrl();
  const server = {
    app,
    url,
    databaseUrl,
    database: app.get<Database>(DATABASE),
    clock,
    api: supertest.agent(url),
    logLines,
  };
  runningServers.push(server);
  return server;
}

export function resetTestClocks() {
  for (const server of runningServers) server.clock.setTime(NOW);
}

export async function closeTestServers() {
  await Promise.all(runningServers.splice(0).map(server => server.app.close()));
}
