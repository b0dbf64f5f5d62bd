import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { AUTHORED_DIFFICULTY } from '../../../engine/src/index.ts';
import { StartupError } from '../common/startup-error.ts';
import {
  type ExamFile,
  examFileSchema,
  type ItemEntry,
  type ItemFile,
  itemFileSchema,
  newItemContentSchema,
} from './content.schemas.ts';
import type { ItemInput } from './item-writer.service.ts';

/** Relative to the working directory, which npm sets to the package root. */
const CONTENT_DIRECTORY = 'content/exams';

const OPTIONAL_ITEM_FIELDS = {
  choices: [],
  correctKeys: [],
  numericAnswer: null,
  tolerance: null,
  unit: null,
};

export interface ExamSource {
  examId: string;
  exam: ExamFile;
  items: ItemInput[];
}

export function buildDomainId(examId: string, domainCode: string): string {
  return `${examId}-${domainCode.toLowerCase()}`;
}

function parseContent<Content>(
  schema: z.ZodType<Content>,
  value: unknown,
  location: string,
): Content {
  const result = schema.safeParse(value);
  if (!result.success) throw new StartupError(`${location}:\n${z.prettifyError(result.error)}`);
  return result.data;
}

async function readJsonFile(filePath: string): Promise<unknown> {
  try {
    return JSON.parse(await readFile(filePath, 'utf8'));
  } catch (error) {
    throw new StartupError(`${filePath}: ${String(error)}`);
  }
}

async function readItemFiles(directory: string): Promise<ItemFile[]> {
  if (!existsSync(directory)) return [];
  const fileNames = (await readdir(directory)).filter(name => name.endsWith('.json'));
  const filePaths = fileNames.map(name => path.join(directory, name));
  return Promise.all(
    filePaths.map(async filePath =>
      parseContent(itemFileSchema, await readJsonFile(filePath), filePath),
    ),
  );
}

function toItemInput(
  entry: ItemEntry,
  domainId: string,
  passages: ItemFile['passages'],
): ItemInput {
  const { externalId, passageExternalId } = entry;
  const passage = passages.find(candidate => candidate.externalId === passageExternalId);
  if (passageExternalId && !passage) {
    throw new StartupError(`${externalId}: unknown passageExternalId ${passageExternalId}`);
  }
  const fields = {
    ...OPTIONAL_ITEM_FIELDS,
    ...entry,
    domainId,
    difficulty: AUTHORED_DIFFICULTY[entry.difficultyRating],
    passage: passage ? { ...passage, id: passage.externalId } : null,
  };
  return {
    externalId,
    status: 'published',
    content: parseContent(newItemContentSchema, fields, externalId),
  };
}

/** Reads and validates `exam.json` and `items/*.json` of one exam. */
export async function readExamDirectory(directory: string): Promise<ExamSource> {
  const examPath = path.join(directory, 'exam.json');
  const exam = parseContent(examFileSchema, await readJsonFile(examPath), examPath);
  const examId = exam.code.toLowerCase();
  const itemFiles = await readItemFiles(path.join(directory, 'items'));
  const passages = itemFiles.flatMap(file => file.passages);

  const itemByExternalId = new Map<string, ItemInput>();
  for (const { domainCode, items } of itemFiles) {
    if (!exam.domains.some(domain => domain.code === domainCode)) {
      throw new StartupError(`${directory}: unknown domainCode ${domainCode}`);
    }
    for (const entry of items) {
      if (itemByExternalId.has(entry.externalId)) {
        throw new StartupError(`${directory}: duplicate externalId ${entry.externalId}`);
      }
      itemByExternalId.set(
        entry.externalId,
        toItemInput(entry, buildDomainId(examId, domainCode), passages),
      );
    }
  }
  return { examId, exam, items: [...itemByExternalId.values()] };
}

export async function listExamDirectories(): Promise<string[]> {
  const entries = await readdir(CONTENT_DIRECTORY, { withFileTypes: true });
  return entries
    .filter(entry => entry.isDirectory())
    .map(entry => path.join(CONTENT_DIRECTORY, entry.name));
}
