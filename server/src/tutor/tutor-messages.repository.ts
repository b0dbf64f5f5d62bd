import { Inject, Injectable } from '@nestjs/common';
import { and, desc, eq, lt, or, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { DATABASE, type Database } from '../database/database.ts';
import type { UserLock } from '../users/user-lock.service.ts';
import type { TutorExchange, TutorMessage } from './tutor.schemas.ts';
import { tutorMessages } from './tutor.table.ts';

interface ExchangeRow {
  userId: string;
  threadId: string;
  sequenceNumber: number;
  exchange: TutorExchange;
}

const replies = alias(tutorMessages, 'replies');

function toMessage({ id, role, text, isTruncated, createdAt }: TutorMessage): TutorMessage {
  return { id, role, text, isTruncated, createdAt };
}

@Injectable()
export class TutorMessagesRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  /** `messageId` is the id of either message of the exchange. */
  async findExchange(messageId: string): Promise<ExchangeRow | undefined> {
    const hasMessage = or(eq(replies.replyToId, messageId), eq(replies.id, messageId));
    const [row] = await this.selectExchanges(hasMessage, 1);
    return row;
  }

  /** Lists the newest exchanges whose sequence number is below `cursor`. */
  listExchanges(
    userId: string,
    threadId: string,
    maxCount: number,
    cursor?: number,
  ): Promise<ExchangeRow[]> {
    const isAfterCursor = cursor ? lt(replies.sequenceNumber, cursor) : undefined;
    return this.selectExchanges(
      and(eq(replies.userId, userId), eq(replies.threadId, threadId), isAfterCursor),
      maxCount,
    );
  }

  async insertExchange(
    { transaction, userId }: UserLock,
    threadId: string,
    { message, reply }: TutorExchange,
  ): Promise<void> {
    await transaction.insert(tutorMessages).values([
      { ...message, userId, threadId },
      { ...reply, userId, threadId, replyToId: message.id },
    ]);
  }

  private async selectExchanges(
    condition: SQL | undefined,
    maxCount: number,
  ): Promise<ExchangeRow[]> {
    const rows = await this.database
      .select({ message: tutorMessages, reply: replies })
      .from(replies)
      .innerJoin(tutorMessages, eq(tutorMessages.id, replies.replyToId))
      .where(condition)
      .orderBy(desc(replies.sequenceNumber))
      .limit(maxCount);
    return rows.map(({ message, reply }) => ({
      userId: reply.userId,
      threadId: reply.threadId,
      sequenceNumber: reply.sequenceNumber,
      exchange: { message: toMessage(message), reply: toMessage(reply) },
    }));
  }
}
