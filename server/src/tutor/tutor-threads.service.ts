import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error.ts';
import { ItemsRepository } from '../items/items.repository.ts';
import { assertOwner } from '../progress/synced-record.ts';
import { TutorMessagesRepository } from './tutor-messages.repository.ts';
import { type ThreadContext, TutorThreadsRepository } from './tutor-threads.repository.ts';
import type {
  TutorExchangeList,
  TutorQuestion,
  TutorThread,
  TutorThreadDetail,
  TutorThreadList,
} from './tutor.schemas.ts';
import type { TutorThreadRow } from './tutor.table.ts';

const THREAD_PAGE_SIZE = 30;
const EXCHANGE_PAGE_SIZE = 10;

function toThread(row: TutorThreadRow): TutorThread {
  const { id, examId, itemId, language, title, preview, createdAt, updatedAt } = row;
  return { id, examId, itemId, language, title, preview, createdAt, updatedAt };
}

/** `rows` has one more row than `pageSize` when another page exists. */
function getNextCursor(rows: { sequenceNumber: number }[], pageSize: number): number | null {
  return rows.length > pageSize ? (rows[pageSize - 1]?.sequenceNumber ?? null) : null;
}

@Injectable()
export class TutorThreadsService {
  constructor(
    private readonly threadsRepository: TutorThreadsRepository,
    private readonly messagesRepository: TutorMessagesRepository,
    private readonly itemsRepository: ItemsRepository,
  ) {}

  async listThreads(userId: string, cursor?: number): Promise<TutorThreadList> {
    const rows = await this.threadsRepository.listThreads(userId, THREAD_PAGE_SIZE + 1, cursor);
    return {
      threads: rows.slice(0, THREAD_PAGE_SIZE).map(toThread),
      nextCursor: getNextCursor(rows, THREAD_PAGE_SIZE),
    };
  }

  async getThread(userId: string, id: string): Promise<TutorThreadDetail> {
    const row = await this.threadsRepository.findThread(id);
    if (row?.userId !== userId) throw new ApiError('not_found', `Thread ${id} does not exist`);
    return { thread: toThread(row), question: await this.getQuestion(row) };
  }

  /** Returns the item revision that the learner saw, or null for a standalone thread. */
  async getQuestion(context: ThreadContext): Promise<TutorQuestion | null> {
    const { examId, itemId: id, itemRevision: revision, answer } = context;
    if (id === null || revision === null) return null;
    const [item] = await this.itemsRepository.findRevisions([{ id, revision }]);
    if (item?.examId !== examId) {
      throw new ApiError('not_found', `Exam ${examId} has no revision ${revision} of item ${id}`);
    }
    return { item, answer };
  }

  /** A thread that the user has not started has no exchanges. */
  async listExchanges(
    userId: string,
    threadId: string,
    cursor?: number,
  ): Promise<TutorExchangeList> {
    assertOwner(await this.threadsRepository.findThread(threadId), userId);
    const maxCount = EXCHANGE_PAGE_SIZE + 1;
    const rows = await this.messagesRepository.listExchanges(userId, threadId, maxCount, cursor);
    return {
      exchanges: rows.slice(0, EXCHANGE_PAGE_SIZE).map(row => row.exchange),
      nextCursor: getNextCursor(rows, EXCHANGE_PAGE_SIZE),
    };
  }

  async deleteThread(userId: string, id: string): Promise<void> {
    assertOwner(await this.threadsRepository.findThread(id), userId);
    await this.threadsRepository.deleteThread(userId, id);
  }
}
