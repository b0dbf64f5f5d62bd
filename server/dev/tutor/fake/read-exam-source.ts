import path from 'node:path';
import {
  type ExamSource,
  listExamDirectories,
  readExamDirectory,
} from '../../../src/content/read-content.ts';

/** Reads an exam from the content files. Returns undefined if it has none. */
export async function readExamSource(examId: string): Promise<ExamSource | undefined> {
  const directories = await listExamDirectories();
  const directory = directories.find(candidate => path.basename(candidate) === examId);
  return directory === undefined ? undefined : readExamDirectory(directory);
}
