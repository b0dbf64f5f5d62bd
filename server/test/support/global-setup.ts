import type { TestProject } from 'vitest/node';
import { prepareDatabase } from '../../dev/prepare-database.ts';
import { runCommand } from '../../src/commands/run-command.ts';
import { ContentModule } from '../../src/content/content.module.ts';
import { ContentService } from '../../src/content/content.service.ts';
import { FIXTURE_EXAMS } from './fixture-content.ts';
import { buildUniqueDatabaseUrl, dropDatabases, TEST_DATABASE_URL } from './test-database.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Builds the database that every test server clones, and drops it and its clones afterwards. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateUrl = buildUniqueDatabaseUrl(TEST_DATABASE_URL);
  await prepareDatabase(templateUrl);
  await runCommand(ContentModule, { DATABASE_URL: templateUrl }, async context => {
    for (const source of FIXTURE_EXAMS) await context.get(ContentService).loadExam(source);
  });
  project.provide('templateDatabaseUrl', templateUrl);
  return () => dropDatabases(templateUrl);
}
