import { Inject, Injectable } from '@nestjs/common';
import { ApiError } from '../../common/api-error.ts';
import { createValidationError } from '../../common/validation.pipes.ts';
import { ItemWriterService, type SavedItem } from '../../content/item-writer.service.ts';
import {
  DATABASE,
  type Database,
  type Executor,
  getSingleRow,
  runInTransaction,
  type Transaction,
} from '../../database/database.ts';
import { ExamsRepository } from '../../exams/exams.repository.ts';
import { ExamsService } from '../../exams/exams.service.ts';
import { EditorItemsRepository } from './editor-items.repository.ts';
import type {
  CreateItemRequest,
  EditorItem,
  ItemStatusResult,
  UpdateItemRequest,
  UpdateItemStatusRequest,
} from './editor-items.schemas.ts';

/** A save that changes nothing always succeeds, so a request whose response was lost can be repeated. */
@Injectable()
export class EditorItemsService {
  constructor(
    private readonly examsRepository: ExamsRepository,
    private readonly examsService: ExamsService,
    private readonly itemsRepository: EditorItemsRepository,
    private readonly itemWriter: ItemWriterService,
    @Inject(DATABASE) private readonly database: Database,
  ) {}

  async getItem(id: string, executor: Executor = this.database): Promise<EditorItem> {
    const item = await this.itemsRepository.findItem(executor, id);
    if (!item) throw new ApiError('not_found', `Item ${id} does not exist`);
    return item;
  }

  async createItem(request: CreateItemRequest): Promise<EditorItem> {
    const { examId, externalId, content } = request;
    await this.examsService.assertDomainsExist(examId, [content.domainId], 'content.domainId');
    return runInTransaction(this.database, async transaction => {
      const { id, outcome } = await this.saveItem(transaction, request);
      if (outcome === 'updated') {
        const message = `Exam ${examId} already has an item with externalId ${externalId}`;
        throw createValidationError([{ path: 'externalId', code: 'duplicate_id', message }]);
      }
      return this.getItem(id, transaction);
    });
  }

  async updateItem(
    id: string,
    { expectedRevision, expectedStatus, status, content }: UpdateItemRequest,
  ): Promise<EditorItem> {
    const { examId, externalId } = await this.getItem(id);
    await this.examsService.assertDomainsExist(examId, [content.domainId], 'content.domainId');
    return runInTransaction(this.database, async transaction => {
      await this.examsRepository.lockExam(transaction, examId);
      const stored = await this.getItem(id, transaction);
      const isStale = stored.revision !== expectedRevision || stored.status !== expectedStatus;
      const { outcome } = await this.saveItem(transaction, { examId, externalId, status, content });
      if (isStale && outcome !== 'unchanged') {
        throw new ApiError(
          'conflict',
          `Expected ${expectedStatus} revision ${expectedRevision}, found ${stored.status} revision ${stored.revision}`,
        );
      }
      return this.getItem(id, transaction);
    });
  }

  updateStatus({ ids, status }: UpdateItemStatusRequest): Promise<ItemStatusResult> {
    return runInTransaction(this.database, async transaction => ({
      changedCount: await this.itemWriter.saveStatus(transaction, ids, status),
    }));
  }

  private async saveItem(
    transaction: Transaction,
    { examId, ...input }: CreateItemRequest,
  ): Promise<SavedItem> {
    return getSingleRow(
      await this.itemWriter.saveItems(transaction, { examId, origin: 'editor', inputs: [input] }),
    );
  }
}
