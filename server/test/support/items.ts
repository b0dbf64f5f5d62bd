import { randomUUID } from 'node:crypto';
import { ContentService } from '../../src/content/content.service.ts';
import { type ItemInput, ItemWriterService } from '../../src/content/item-writer.service.ts';
import type { ExamSource } from '../../src/content/read-content.ts';
import { getSingleRow, runInTransaction } from '../../src/database/database.ts';
import { ItemsRepository } from '../../src/items/items.repository.ts';
import { buildItemContent, EXAM_ID } from './fixture-content.ts';
import type { TestServer } from './test-server.ts';

/** Lists the published items in the order of their external ids. */
export function listItems(server: TestServer, examId = EXAM_ID) {
  return server.app.get(ItemsRepository).listPublishedItems(examId);
}

export async function getItem(server: TestServer, index = 0, examId = EXAM_ID) {
  return getSingleRow((await listItems(server, examId)).slice(index));
}

/** Saves items as an editor does. */
export function saveItems(server: TestServer, inputs: ItemInput[]) {
  return runInTransaction(server.database, transaction =>
    server.app
      .get(ItemWriterService)
      .saveItems(transaction, { examId: EXAM_ID, origin: 'editor', inputs }),
  );
}

/** Publishes a new item, or changes the one with `overrides.externalId`. */
export async function saveItem(server: TestServer, overrides: Partial<ItemInput> = {}) {
  const input: ItemInput = {
    externalId: `test-${randomUUID()}`,
    status: 'published',
    content: buildItemContent(),
    ...overrides,
  };
  return { ...getSingleRow(await saveItems(server, [input])), externalId: input.externalId };
}

export function loadExam(server: TestServer, source: ExamSource) {
  return server.app.get(ContentService).loadExam(source);
}
