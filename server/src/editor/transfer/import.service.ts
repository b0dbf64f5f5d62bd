import { Inject, Injectable } from '@nestjs/common';
import { ApiError } from '../../common/api-error.ts';
import {
  type ItemInput,
  ItemWriterService,
  type SavedItem,
} from '../../content/item-writer.service.ts';
import { DATABASE, type Database, runInTransaction } from '../../database/database.ts';
import { ExamsRepository } from '../../exams/exams.repository.ts';
import { parseItemRows } from './parse-item-rows.ts';
import { readItemTable } from './read-item-table.ts';
import type { ImportOptions, ImportResult } from './transfer.schemas.ts';

const MAX_LISTED_CHANGE_COUNT = 20;

type ImportSummary = Omit<ImportResult, 'examIds' | 'draftIds' | 'ignoredColumns'>;

/** `results` has one entry for each of `inputs`, in the same order. */
function summarizeResults(inputs: ItemInput[], results: SavedItem[]): ImportSummary {
  const created = results.filter(result => result.outcome === 'created');
  const updated = results.filter(result => result.outcome === 'updated');
  const updatedPublished = updated.filter(result => result.status === 'published');
  const listedResults = [...new Set([...updatedPublished, ...updated, ...created])].slice(
    0,
    MAX_LISTED_CHANGE_COUNT,
  );
  return {
    createdCount: created.length,
    updatedCount: updated.length,
    unchangedCount: results.length - created.length - updated.length,
    updatedPublishedCount: updatedPublished.length,
    changes: listedResults.flatMap(result => {
      const input = inputs[results.indexOf(result)];
      if (!input) return [];
      return {
        externalId: input.externalId,
        stem: input.content.stem,
        status: result.status,
        isNew: result.outcome === 'created',
      };
    }),
  };
}

@Injectable()
export class ImportService {
  constructor(
    private readonly examsRepository: ExamsRepository,
    private readonly itemWriter: ItemWriterService,
    @Inject(DATABASE) private readonly database: Database,
  ) {}

  /** Saves every row or none. New items are drafts, and stored items keep their status. */
  async importItems(
    bytes: Buffer,
    { isDryRun, canUpdatePublished }: ImportOptions,
  ): Promise<ImportResult> {
    const { rows, ignoredColumns } = await readItemTable(bytes);
    const batches = parseItemRows(rows, await this.examsRepository.listExams());

    return runInTransaction(this.database, async transaction => {
      const resultsByBatch: SavedItem[][] = [];
      for (const batch of batches) {
        resultsByBatch.push(
          isDryRun
            ? await this.itemWriter.previewItems(transaction, batch)
            : await this.itemWriter.saveItems(transaction, batch),
        );
      }
      const results = resultsByBatch.flat();
      const summary = summarizeResults(
        batches.flatMap(batch => batch.inputs),
        results,
      );
      if (!isDryRun && !canUpdatePublished && summary.updatedPublishedCount > 0) {
        throw new ApiError(
          'conflict',
          `The file changes published questions (${summary.updatedPublishedCount}).`,
        );
      }
      const drafts = isDryRun ? [] : results.filter(result => result.status === 'draft');
      return {
        ...summary,
        examIds: batches.map(batch => batch.examId),
        draftIds: drafts.map(draft => draft.id),
        ignoredColumns,
      };
    });
  }
}
