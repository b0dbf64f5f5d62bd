// Times an import of new rows through the route and through the command, in a database of its own.
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { AuthTokensService } from '../../src/auth/auth-tokens.service.ts';
import { systemClock } from '../../src/common/clock.ts';
import { ContentService } from '../../src/content/content.service.ts';
import { readExamDirectory } from '../../src/content/read-content.ts';
import { createApp } from '../../src/create-app.ts';
import type { SpreadsheetFormat } from '../../src/editor/spreadsheets/write-spreadsheet.ts';
import { writeItemTable } from '../../src/editor/transfer/write-item-table.ts';
import { ExamsService } from '../../src/exams/exams.service.ts';
import { UsersRepository } from '../../src/users/users.repository.ts';
import { createDevDependencies } from '../dev-dependencies.ts';
import {
  DEV_DATABASE_URL,
  prepareDatabase,
  replaceDatabaseName,
  runWithAdminConnection,
} from '../prepare-database.ts';

const DATABASE_NAME = 'handa_test_import_benchmark';
const ROW_COUNTS = [2_000, 20_000];
const FORMATS: SpreadsheetFormat[] = ['csv', 'xlsx'];

const databaseUrl = replaceDatabaseName(
  process.env.DATABASE_URL ?? DEV_DATABASE_URL,
  DATABASE_NAME,
);
const environment = { ...process.env, DATABASE_URL: databaseUrl, LOG_LEVEL: 'error' };
const source = await readExamDirectory('content/exams/pnle');
const outputDirectory = await mkdtemp(path.join(tmpdir(), 'handa-benchmark-'));
const filePath = path.join(outputDirectory, 'items');

await prepareDatabase(databaseUrl);
const app = await createApp(createDevDependencies(environment, systemClock));

/** Repeats the real items. Each copy has its own texts, which a workbook would otherwise share. */
async function buildFile(format: SpreadsheetFormat, rowCount: number): Promise<Buffer> {
  const exam = await app.get(ExamsService).getExam(source.examId);
  const copies = Array.from({ length: Math.ceil(rowCount / source.items.length) }, (_, copyIndex) =>
    source.items.map(({ content }) => ({
      externalId: randomUUID(),
      content: {
        ...content,
        stem: `${content.stem} ${copyIndex}`,
        rationale: `${content.rationale} ${copyIndex}`,
        choices: content.choices.map(({ key, text, explanation }) => ({
          key,
          text: `${text} ${copyIndex}`,
          explanation: `${explanation} ${copyIndex}`,
        })),
      },
    })),
  );
  return writeItemTable(format, exam, copies.flat().slice(0, rowCount));
}

async function createEditorToken(): Promise<string> {
  const usersRepository = app.get(UsersRepository);
  const { id } = await usersRepository.findOrCreateUser(
    'editor@example.com',
    new Date().toISOString(),
  );
  await usersRepository.updateUser(id, { isEditor: true });
  return app.get(AuthTokensService).issueToken(id);
}

async function importThroughRoute(file: Buffer): Promise<void> {
  const body = new FormData();
  body.append('file', new Blob([new Uint8Array(file)]));
  const headers = { authorization: `Bearer ${await createEditorToken()}` };
  const response = await fetch(`${await app.getUrl()}/items/import`, {
    method: 'POST',
    headers,
    body,
  });
  const responseText = await response.text();
  if (!response.ok) throw new Error(`POST /items/import returned ${responseText}`);
}

async function importThroughCommand(file: Buffer): Promise<void> {
  await writeFile(filePath, file);
  await promisify(execFile)('npm', ['run', 'items:import', '--', filePath], { env: environment });
}

try {
  await app.get(ContentService).loadExam(source);
  await app.listen(0, '127.0.0.1');
  for (const rowCount of ROW_COUNTS) {
    for (const format of FORMATS) {
      for (const importFile of [importThroughRoute, importThroughCommand]) {
        const file = await buildFile(format, rowCount);
        const startTimeMs = performance.now();
        await importFile(file);
        const durationMs = Math.round(performance.now() - startTimeMs);
        console.log(
          `${importFile.name}: ${rowCount} rows, ${format}, ${file.length} bytes, ${durationMs} ms`,
        );
      }
    }
  }
} finally {
  await app.close();
  await rm(outputDirectory, { recursive: true });
  await runWithAdminConnection(databaseUrl, client =>
    client.query(`drop database ${DATABASE_NAME} with (force)`),
  );
}
