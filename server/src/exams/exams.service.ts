import { Injectable } from '@nestjs/common';
import { isFlashcardEligible, type ItemSummary } from '../../../engine/src/index.ts';
import { ApiError } from '../common/api-error.ts';
import { createValidationError } from '../common/validation.pipes.ts';
import { getSingleRow } from '../database/database.ts';
import { type ItemReference, ItemsRepository } from '../items/items.repository.ts';
import type { Item } from '../items/items.schemas.ts';
import { ExamsRepository } from './exams.repository.ts';
import type { Exam, ExamList, ItemIndex } from './exams.schemas.ts';

/** An exam with its published items. It is shared between requests and must not be mutated. */
export interface ExamContent {
  exam: Exam;
  bank: ItemSummary[];
  itemById: Map<string, Item>;
  downloadBytes: number;
}

interface CacheEntry {
  contentVersion: number;
  content: Promise<ExamContent>;
}

function toItemSummary({
  id,
  revision,
  domainId,
  difficulty,
  type,
  stem,
  passage,
}: Item): ItemSummary {
  const passageId = passage?.id ?? null;
  return {
    id,
    revision,
    domainId,
    difficulty,
    passageId,
    isFlashcardEligible: isFlashcardEligible({ type, stem, passageId }),
  };
}

@Injectable()
export class ExamsService {
  private readonly cacheByExamId = new Map<string, CacheEntry>();
  private cachedList?: { versionKey: string; list: ExamList };

  constructor(
    private readonly examsRepository: ExamsRepository,
    private readonly itemsRepository: ItemsRepository,
  ) {}

  /** The list is cached until the `contentVersion` of any exam changes. */
  async listExams(): Promise<ExamList> {
    const versionKey = JSON.stringify(await this.examsRepository.listContentVersions());
    if (this.cachedList?.versionKey === versionKey) return this.cachedList.list;

    const exams = await this.examsRepository.listExams();
    const list = { exams: exams.filter(exam => exam.publishedItemCount > 0) };
    this.cachedList = { versionKey, list };
    return list;
  }

  async getExam(examId: string): Promise<Exam> {
    const { exam } = await this.getContent(examId);
    return exam;
  }

  async getItemIndex(examId: string): Promise<ItemIndex> {
    const { exam, bank, downloadBytes } = await this.getContent(examId);
    return { contentVersion: exam.contentVersion, downloadBytes, items: bank };
  }

  /** Returns the given revisions of an exam's items in order, from the cache if all are current. */
  async findRevisions(examId: string, references: ItemReference[]): Promise<Item[]> {
    if (references.length === 0) return [];
    const { itemById } = await this.getContent(examId);
    const cachedItems = references.flatMap(({ id, revision }) => {
      const item = itemById.get(id);
      return item?.revision === revision ? item : [];
    });
    if (cachedItems.length === references.length) return cachedItems;
    return this.itemsRepository.findRevisions(references);
  }

  /** Throws a validation error at `path` unless every one of `domainIds` belongs to the exam. */
  async assertDomainsExist(examId: string, domainIds: string[], path: string): Promise<void> {
    const { domains } = await this.getExam(examId);
    const unknownId = domainIds.find(id => !domains.some(domain => domain.id === id));
    if (unknownId)
      throw createValidationError([{ path, message: `Exam ${examId} has no domain ${unknownId}` }]);
  }

  /**
   * Returns the cached content if it is as new as the database's `contentVersion`, so a change made
   * through any replica is seen at once. Passing `knownVersion` saves that query.
   * A cache miss uses the pool: call this before a transaction, not inside one.
   */
  async getContent(examId: string, knownVersion?: number): Promise<ExamContent> {
    const contentVersion = knownVersion ?? (await this.examsRepository.findContentVersion(examId));
    if (contentVersion === undefined)
      throw new ApiError('not_found', `Exam ${examId} does not exist`);

    const cached = this.cacheByExamId.get(examId);
    if (cached && cached.contentVersion >= contentVersion) return cached.content;

    const content = this.loadContent(examId);
    this.cacheByExamId.set(examId, { contentVersion, content });
    content.catch(() => this.cacheByExamId.delete(examId));
    return content;
  }

  private async loadContent(examId: string): Promise<ExamContent> {
    const exam = getSingleRow(await this.examsRepository.listExams(examId));
    const items = await this.itemsRepository.listPublishedItems(examId);
    return {
      exam,
      bank: items.map(toItemSummary),
      itemById: new Map(items.map(item => [item.id, item])),
      downloadBytes: items.reduce((sum, item) => sum + Buffer.byteLength(JSON.stringify(item)), 0),
    };
  }
}
