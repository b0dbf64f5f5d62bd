import { Injectable } from '@nestjs/common';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';
import { DIAGNOSTIC_ITEM_COUNT } from '../../../engine/src/index.ts';
import type { AuthUser } from '../../src/auth/auth.decorators.ts';
import { EnrollmentsService } from '../../src/enrollments/enrollments.service.ts';
import { type ExamContent, ExamsService } from '../../src/exams/exams.service.ts';
import { runAtTime } from '../dev-clock.ts';
import { createAnswerSimulator, MAX_ANSWER_MS } from './answer-simulator.ts';
import {
  type PracticeCounts,
  SessionSimulator,
  type SimulatedSession,
} from './session-simulator.ts';

const MAX_SEEN_SHARE = 0.75;
const MAX_NEW_ITEM_SHARE = 0.5;
const DIAGNOSTIC_ACCURACY = 0.6;
const DAILY_ACCURACY_GAIN = 0.008;
const MAX_ACCURACY = 0.85;
const TEST_HOUR = 9;
const PRACTICE_HOUR = 19;

export interface HistoryPlan {
  examId: string;
  /** Days of practice up to yesterday, after a diagnostic. Absent: no diagnostic either. */
  dayCount?: number;
  dailyAnswerLimit: number;
  /** The days of the mocks, counted back from today. */
  mockDaysAgo?: number[];
  daysUntilExam?: number;
}

function formatLocalDate(time: Date): string {
  return formatISO(time, { representation: 'date' });
}

function getPastTime(daysAgo: number, hour: number): Date {
  return setHours(addDays(startOfToday(), -daysAgo), hour);
}

/** Spreads the new items over the days so that a quarter of the bank stays unseen. */
function planPractice(
  { exam, bank }: ExamContent,
  { dayCount = 0, dailyAnswerLimit, mockDaysAgo = [] }: HistoryPlan,
): PracticeCounts {
  const testItemCount = DIAGNOSTIC_ITEM_COUNT + mockDaysAgo.length * exam.mockItemCount;
  const availableCount = Math.max(0, bank.length * MAX_SEEN_SHARE - testItemCount);
  const newItemCount = Math.floor(
    Math.min(availableCount / dayCount, dailyAnswerLimit * MAX_NEW_ITEM_SHARE),
  );
  return { newItemCount, maxReviewCount: dailyAnswerLimit - newItemCount };
}

@Injectable()
export class HistoryService {
  constructor(
    private readonly enrollmentsService: EnrollmentsService,
    private readonly examsService: ExamsService,
    private readonly sessionSimulator: SessionSimulator,
  ) {}

  /** Enrolls `user` and simulates the history of `plan`, with an accuracy that rises each day. */
  async createHistory(user: AuthUser, plan: HistoryPlan): Promise<void> {
    const { examId, dayCount, daysUntilExam, mockDaysAgo = [] } = plan;
    const firstDaysAgo = Math.max(dayCount ?? 0, 1);
    const targetDate = daysUntilExam
      ? formatLocalDate(addDays(startOfToday(), daysUntilExam))
      : null;
    // The current time of day keeps enrollments of equal age in the order of their creation.
    const enrolledAt = addDays(new Date(), -firstDaysAgo - 1);
    await runAtTime(enrolledAt, () =>
      this.enrollmentsService.createEnrollment(user.id, { examId, targetDate }),
    );
    if (dayCount === undefined) return;

    const content = await this.examsService.getContent(examId);
    const simulateAnswer = createAnswerSimulator(content.exam);
    const buildSession = (daysAgo: number, hour: number): SimulatedSession => {
      const startedAt = getPastTime(daysAgo, hour);
      const accuracy = Math.min(
        DIAGNOSTIC_ACCURACY + DAILY_ACCURACY_GAIN * (firstDaysAgo - daysAgo),
        MAX_ACCURACY,
      );
      return {
        user,
        content,
        simulateAnswer,
        startedAt,
        localDate: formatLocalDate(startedAt),
        accuracy,
      };
    };

    await this.sessionSimulator.simulateTest(buildSession(firstDaysAgo, TEST_HOUR), 'diagnostic');
    for (let daysAgo = dayCount; daysAgo > 0; daysAgo -= 1) {
      if (mockDaysAgo.includes(daysAgo)) {
        await this.sessionSimulator.simulateTest(buildSession(daysAgo, TEST_HOUR), 'mock');
      }
      await this.sessionSimulator.simulatePractice(
        buildSession(daysAgo, PRACTICE_HOUR),
        planPractice(content, plan),
      );
    }
  }

  async createTodayAnswers(user: AuthUser, examId: string, answerCount: number): Promise<void> {
    const content = await this.examsService.getContent(examId);
    const session = {
      user,
      content,
      simulateAnswer: createAnswerSimulator(content.exam),
      startedAt: new Date(Date.now() - answerCount * MAX_ANSWER_MS),
      localDate: formatLocalDate(new Date()),
      accuracy: DIAGNOSTIC_ACCURACY,
    };
    await this.sessionSimulator.simulatePractice(session, {
      newItemCount: answerCount,
      maxReviewCount: 0,
    });
  }
}
