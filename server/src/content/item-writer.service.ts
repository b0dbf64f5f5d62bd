import { randomUUID } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { CLOCK, type Clock } from '../common/clock.ts';
import type { Transaction } from '../database/database.ts';
import { ExamsRepository } from '../exams/exams.repository.ts';
import type { ItemContent, ItemStatus } from '../items/items.schemas.ts';
import { hashJson } from './hash-json.ts';
import { type ItemWrite, ItemWriterRepository, type StoredItem } from './item-writer.repository.ts';

export interface ItemInput {
  /** Unique within the exam and within one batch. */
  externalId: string;
  /** Valid for `newItemContentSchema`, with a `domainId` of the batch's exam. */
  content: ItemContent;
  /** When absent, a stored item keeps its status and a new item is a draft. */
  status?: ItemStatus;
}

export interface ItemBatch {
  examId: string;
  origin: StoredItem['origin'];
  inputs: ItemInput[];
}

export interface SavedItem {
  id: string;
  revision: number;
  status: ItemStatus;
  outcome: 'created' | 'updated' | 'unchanged';
}

/** The only writer of item content: the content loader, the editor and the importer all use it. */
@Injectable()
export class ItemWriterService {
  constructor(
    private readonly examsRepository: ExamsRepository,
    private readonly writerRepository: ItemWriterRepository,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  /** Upserts by `externalId` and returns one result per input. Changed content gets a new revision. */
  async saveItems(transaction: Transaction, batch: ItemBatch): Promise<SavedItem[]> {
    const { writes, results } = await this.planWrites(transaction, batch);
    if (writes.length > 0) {
      await this.writerRepository.writeItems(transaction, writes);
      await this.examsRepository.incrementContentVersion(transaction, batch.examId);
    }
    return results;
  }

  /** Returns what `saveItems` would return, and writes nothing. */
  async previewItems(transaction: Transaction, batch: ItemBatch): Promise<SavedItem[]> {
    const { results } = await this.planWrites(transaction, batch);
    return results;
  }

  /** Sets `status` on behalf of an editor, and returns the number of items that changed. */
  async saveStatus(transaction: Transaction, ids: string[], status: ItemStatus): Promise<number> {
    const updatedAt = this.clock.now().toISOString();
    let changedCount = 0;
    for (const examId of await this.writerRepository.listExamIds(transaction, ids)) {
      await this.examsRepository.lockExam(transaction, examId);
      const rowCount = await this.writerRepository.writeStatus(transaction, ids, {
        examId,
        status,
        updatedAt,
      });
      if (rowCount > 0) await this.examsRepository.incrementContentVersion(transaction, examId);
      changedCount += rowCount;
    }
    return changedCount;
  }

  private async planWrites(
    transaction: Transaction,
    { examId, origin, inputs }: ItemBatch,
  ): Promise<{ writes: ItemWrite[]; results: SavedItem[] }> {
    await this.examsRepository.lockExam(transaction, examId);
    const externalIds = inputs.map(input => input.externalId);
    const storedItems = await this.writerRepository.findItems(transaction, examId, externalIds);
    const storedByExternalId = new Map(storedItems.map(item => [item.externalId, item]));
    const updatedAt = this.clock.now().toISOString();

    const writes: ItemWrite[] = [];
    const results: SavedItem[] = [];
    for (const input of inputs) {
      const { externalId } = input;
      const stored = storedByExternalId.get(externalId);
      const status = input.status ?? stored?.status ?? 'draft';
      const contentHash = hashJson(input.content);
      const isNewContent = contentHash !== stored?.contentHash;
      const isChanged = isNewContent || status !== stored.status;
      const isProtected = stored?.origin === 'editor' && origin === 'contentFile';
      if (stored && (isProtected || !isChanged)) {
        results.push({
          id: stored.id,
          revision: stored.revision,
          status: stored.status,
          outcome: 'unchanged',
        });
        continue;
      }

      const id = stored?.id ?? randomUUID();
      const revision = (stored?.revision ?? 0) + (isNewContent ? 1 : 0);
      const content = isNewContent ? input.content : null;
      writes.push({
        id,
        examId,
        externalId,
        status,
        revision,
        contentHash,
        origin,
        updatedAt,
        content,
      });
      results.push({ id, revision, status, outcome: stored ? 'updated' : 'created' });
    }
    return { writes, results };
  }
}
