import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { ApiError } from '../common/api-error.ts';
import { exitWithError, StartupError } from '../common/startup-error.ts';
import { createFileSizeError } from '../editor/spreadsheets/file-errors.ts';
import { MAX_FILE_BYTES } from '../editor/spreadsheets/limits.ts';
import { ImportModule } from '../editor/transfer/import.module.ts';
import { ImportService } from '../editor/transfer/import.service.ts';
import type { ImportOptions, ImportResult } from '../editor/transfer/transfer.schemas.ts';
import { runCommand } from './run-command.ts';

const USAGE = 'Usage: npm run items:import -- <file> [--dry-run] [--update-published]';

function parseArguments(): ImportOptions & { filePath: string } {
  const { values, positionals } = parseArgs({ strict: false });
  const { 'dry-run': dryRun, 'update-published': updatePublished, ...unknownOptions } = values;
  const [fileName, ...extraArguments] = positionals;
  if (!fileName || extraArguments.length > 0 || Object.keys(unknownOptions).length > 0) {
    throw new StartupError(USAGE);
  }
  return {
    // npm runs a script in the package root, and names the caller's directory in INIT_CWD.
    filePath: path.resolve(process.env.INIT_CWD ?? '', fileName),
    isDryRun: dryRun !== undefined,
    canUpdatePublished: updatePublished === true,
  };
}

function readSpreadsheet(filePath: string): Promise<Buffer> {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new StartupError(`${filePath} is not a file.`);
  if (stats.size > MAX_FILE_BYTES) throw createFileSizeError();
  return readFile(filePath);
}

function printResult(result: ImportResult, isDryRun: boolean): void {
  const { createdCount, updatedCount, unchangedCount, updatedPublishedCount, ignoredColumns } =
    result;
  console.log(
    `${createdCount} new (as drafts), ${updatedCount} changed, ${unchangedCount} unchanged.`,
  );
  if (updatedPublishedCount > 0) {
    console.log(
      `Published among the changed: ${updatedPublishedCount}. They stay published, with the text of the file.`,
    );
  }
  if (ignoredColumns.length > 0) console.log(`Ignored columns: ${ignoredColumns.join(', ')}.`);
  console.log(isDryRun ? 'Dry run: nothing was saved.' : 'Imported.');
}

function describeRefusal({ code, message, issues = [] }: ApiError): string {
  const lines = [
    message,
    ...issues.map(issue => `Row ${issue.path.replace('.', ', ')}: ${issue.message}`),
  ];
  if (code === 'conflict') lines.push('Pass --update-published to replace their text.');
  return [...lines, 'Nothing was imported.'].join('\n');
}

async function importItems(): Promise<void> {
  const { filePath, ...options } = parseArguments();
  const bytes = await readSpreadsheet(filePath);
  const result = await runCommand(ImportModule, process.env, context =>
    context.get(ImportService).importItems(bytes, options),
  );
  printResult(result, options.isDryRun);
}

await importItems().catch((error: unknown) =>
  exitWithError(error instanceof ApiError ? new StartupError(describeRefusal(error)) : error),
);
