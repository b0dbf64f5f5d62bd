import {
  createExamProgress,
  type ExamProgress,
  isFlashcardEligible,
  type ItemSummary,
  replayStudyEvents,
} from '../../engine/src/index.ts';
import { ApiError } from '../../src/services/api/apiError';
import type { Enrollment, Exam, Schemas, User } from '../../src/services/api/types';
import { formatIsoTime } from '../../src/utils/localDate';
import type { Account, InMemoryApi } from './types';

export function refuseRequest(status: number, code: string): never {
  throw new ApiError(status, { code, message: code });
}

export function getToken(user: User): string {
  return `token-${user.id}`;
}

export function insertAccount(api: InMemoryApi, user: User): Account {
  const account: Account = {
    user,
    entitlement: { pro: false, expiresAt: null, source: 'none' },
    enrollments: [],
    initialProgressByExamId: {},
    events: [],
    sessions: {},
    flashcards: {},
    customSets: {},
    bookmarks: {},
    itemReports: [],
  };
  api.accounts[getToken(user)] = account;
  return account;
}

export function findExam(api: InMemoryApi, examId: string | undefined): Exam {
  return api.exams.find(exam => exam.id === examId) ?? refuseRequest(404, 'not_found');
}

export function listBank(api: InMemoryApi, examId: string): ItemSummary[] {
  return api.items
    .filter(item => item.examId === examId)
    .map(item => ({
      id: item.id,
      revision: item.revision,
      domainId: item.domainId,
      difficulty: item.difficulty,
      passageId: item.passage?.id ?? null,
      isFlashcardEligible: isFlashcardEligible({ ...item, passageId: item.passage?.id ?? null }),
    }));
}

export function insertEnrollment(
  api: InMemoryApi,
  account: Account,
  { examId, targetDate }: Schemas['CreateEnrollmentRequest'],
): Enrollment {
  const exam = findExam(api, examId);
  const enrollment: Enrollment = {
    id: `enrollment-${examId}`,
    examId,
    targetDate,
    diagnosticState: 'notStarted',
    diagnosticSessionId: null,
    contentVersion: exam.contentVersion,
    createdAt: formatIsoTime(api.clock.now() + account.enrollments.length),
  };
  account.enrollments.push(enrollment);
  account.initialProgressByExamId[examId] ??= createExamProgress(exam, listBank(api, examId));
  return enrollment;
}

export function computeProgress(account: Account, examId: string): ExamProgress {
  const { summary } = account.initialProgressByExamId[examId] ?? refuseRequest(404, 'not_found');
  const events = account.events
    .filter(event => event.examId === examId)
    .sort((first, second) => first.occurredAt - second.occurredAt);
  return replayStudyEvents(summary, events);
}
