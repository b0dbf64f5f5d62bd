import { Inject, Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { DATABASE, type Database } from '../database/database.ts';
import { tutorMessages, tutorReports, tutorThreads } from './tutor.table.ts';

@Injectable()
export class TutorReportsRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  async findReply(
    userId: string,
    messageId: string,
  ): Promise<{ examId: string; replyText: string } | undefined> {
    const [reply] = await this.database
      .select({ examId: tutorThreads.examId, replyText: tutorMessages.text })
      .from(tutorMessages)
      .innerJoin(tutorThreads, eq(tutorThreads.id, tutorMessages.threadId))
      .where(
        and(
          eq(tutorMessages.id, messageId),
          eq(tutorMessages.userId, userId),
          eq(tutorMessages.role, 'tutor'),
        ),
      );
    return reply;
  }

  /** A second report on a reply replaces the first and reopens it. */
  async saveReport(report: typeof tutorReports.$inferInsert): Promise<void> {
    await this.database
      .insert(tutorReports)
      .values(report)
      .onConflictDoUpdate({ target: tutorReports.messageId, set: { ...report, resolvedAt: null } });
  }
}
