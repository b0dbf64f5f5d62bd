import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { listReviewQueue, selectUpcomingItems } from '../../../engine/src/index.ts';
import type { AttemptUpload } from '../../src/attempts/attempts.schemas.ts';
import { AttemptsService } from '../../src/attempts/attempts.service.ts';
import type { AuthUser } from '../../src/auth/auth.decorators.ts';
import { getSingleRow } from '../../src/database/database.ts';
import type { ExamContent } from '../../src/exams/exams.service.ts';
import type { Item } from '../../src/items/items.schemas.ts';
import { ProgressService } from '../../src/progress/progress.service.ts';
import { updateSessionSchema } from '../../src/sessions/sessions.schemas.ts';
import { SessionsService } from '../../src/sessions/sessions.service.ts';
import { runAtTime } from '../dev-clock.ts';
import type { AnswerSimulator } from './answer-simulator.ts';

const REVIEW_ACCURACY = 0.88;

export interface SimulatedSession {
  user: AuthUser;
  content: ExamContent;
  simulateAnswer: AnswerSimulator;
  startedAt: Date;
  localDate: string;
  accuracy: number;
}

export interface PracticeCounts {
  newItemCount: number;
  maxReviewCount: number;
}

function answerItems(
  session: SimulatedSession,
  sessionId: string,
  items: Item[],
): { attempts: AttemptUpload[]; endedAt: Date } {
  let endedAt = session.startedAt;
  const attempts = items.map(item => {
    const simulatedAnswer = session.simulateAnswer(item, session.accuracy);
    endedAt = addMilliseconds(endedAt, simulatedAnswer.msTaken);
    return {
      ...simulatedAnswer,
      id: randomUUID(),
      sessionId,
      itemId: item.id,
      itemRevision: item.revision,
      difficulty: item.difficulty,
      answeredAt: endedAt.toISOString(),
      localDate: session.localDate,
    };
  });
  return { attempts, endedAt };
}

/** Runs past sessions through the same services as the routes. */
@Injectable()
export class SessionSimulator {
  constructor(
    private readonly attemptsService: AttemptsService,
    private readonly progressService: ProgressService,
    private readonly sessionsService: SessionsService,
  ) {}

  async simulateTest(session: SimulatedSession, kind: 'diagnostic' | 'mock'): Promise<void> {
    const { user, content, startedAt } = session;
    const id = randomUUID();
    const { items } = await runAtTime(startedAt, () =>
      this.sessionsService.createSession(user, { id, examId: content.exam.id, kind }),
    );
    const { attempts, endedAt } = answerItems(session, id, items);
    const flagged = attempts
      .filter(attempt => kind === 'mock' && attempt.confidence === 'low')
      .map(attempt => attempt.itemId);
    const submission = updateSessionSchema.parse({
      state: 'submitted',
      answers: attempts,
      flagged,
    });
    await runAtTime(endedAt, () => this.sessionsService.updateSession(user.id, id, submission));
  }

  /** Runs a review session of the due items, then an adaptive session of new ones. */
  async simulatePractice(session: SimulatedSession, counts: PracticeCounts): Promise<void> {
    const { user, content, localDate } = session;
    const { exams } = await this.progressService.getProgress(user.id, 0);
    const progress = getSingleRow(exams.filter(({ examId }) => examId === content.exam.id));
    const input = { bank: content.bank, progress, now: session.startedAt.getTime() };

    const queue = listReviewQueue({ ...input, flashcards: [], localDate, targetDate: null });
    const reviewIds = queue.slice(0, counts.maxReviewCount).map(entry => entry.id);
    const newIds = selectUpcomingItems({
      ...input,
      blueprint: content.exam,
      random: Math.random,
      count: counts.newItemCount,
      retainedIds: [],
    });

    const startedAt = await this.runPracticeSession(
      { ...session, accuracy: REVIEW_ACCURACY },
      'review',
      reviewIds,
    );
    await this.runPracticeSession({ ...session, startedAt }, 'adaptive', newIds);
  }

  /** Returns the time at which the session ended. */
  private async runPracticeSession(
    session: SimulatedSession,
    kind: 'review' | 'adaptive',
    itemIds: string[],
  ): Promise<Date> {
    const { user, content, startedAt } = session;
    if (itemIds.length === 0) return startedAt;

    const id = randomUUID();
    const items = itemIds.flatMap(itemId => content.itemById.get(itemId) ?? []);
    const { attempts, endedAt } = answerItems(session, id, items);
    await runAtTime(endedAt, async () => {
      await this.sessionsService.createSession(user, {
        id,
        examId: content.exam.id,
        kind,
        startedAt: startedAt.toISOString(),
      });
      await this.attemptsService.uploadAttempts(user.id, attempts);
      await this.sessionsService.updateSession(user.id, id, { state: 'submitted' });
    });
    return endedAt;
  }
}
