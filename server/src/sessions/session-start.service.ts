import { Inject, Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { assembleTest } from '../../../engine/src/index.ts';
import type { AuthUser } from '../auth/auth.decorators.ts';
import { ApiError } from '../common/api-error.ts';
import { CLOCK, type Clock } from '../common/clock.ts';
import { createValidationError } from '../common/validation.pipes.ts';
import { EnrollmentsRepository } from '../enrollments/enrollments.repository.ts';
import { type ExamContent, ExamsService } from '../exams/exams.service.ts';
import { ProgressRepository } from '../progress/progress.repository.ts';
import { assertOwner } from '../progress/synced-record.ts';
import { type UserLock, UserLockService } from '../users/user-lock.service.ts';
import { type SessionFields, SessionsRepository } from './sessions.repository.ts';
import type { CreateSessionRequest } from './sessions.schemas.ts';
import type { SessionRow } from './sessions.table.ts';

interface TestRequest {
  id: string;
  kind: 'diagnostic' | 'mock';
  sectionCode: string | null;
}

@Injectable()
export class SessionStartService {
  constructor(
    private readonly sessionsRepository: SessionsRepository,
    private readonly enrollmentsRepository: EnrollmentsRepository,
    private readonly progressRepository: ProgressRepository,
    private readonly examsService: ExamsService,
    private readonly userLockService: UserLockService,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  /** Creates the session, unless the request repeats or joins one that exists. */
  async startSession(user: AuthUser, request: CreateSessionRequest): Promise<SessionRow> {
    const content = await this.examsService.getContent(request.examId);
    return this.userLockService.runWithLock(user.id, async lock => {
      const existingSession = await this.findExistingSession(lock, request);
      if (existingSession) return existingSession;

      if (request.kind === 'mock' && !user.entitlement.pro) {
        throw new ApiError('pro_required', 'A mock requires a Pro entitlement');
      }
      if (!(await this.enrollmentsRepository.hasEnrollment(lock, request.examId))) {
        throw new ApiError('not_found', `No enrollment in exam ${request.examId}`);
      }
      return this.sessionsRepository.insertSession(
        lock,
        await this.buildSession(lock, request, content),
      );
    });
  }

  private async findExistingSession(
    lock: UserLock,
    { id, examId, kind }: CreateSessionRequest,
  ): Promise<SessionRow | undefined> {
    const session = await this.sessionsRepository.findSession(id, lock.transaction);
    assertOwner(session, lock.userId);
    if (session) return session;
    if (kind === 'diagnostic') return this.sessionsRepository.findDiagnostic(lock, examId);
    if (kind !== 'mock') return undefined;
    return this.sessionsRepository.findRunningMock(lock, examId, this.clock.now().toISOString());
  }

  private async buildSession(
    lock: UserLock,
    request: CreateSessionRequest,
    content: ExamContent,
  ): Promise<SessionFields> {
    const { id, examId, kind, sectionCode = null } = request;
    switch (kind) {
      case 'diagnostic':
        return this.buildTest(lock, { id, kind, sectionCode: null }, content);
      case 'mock': {
        const previousMock = await this.sessionsRepository.findSubmittedMock(
          lock,
          examId,
          sectionCode,
        );
        const test = await this.buildTest(lock, { id, kind, sectionCode }, content);
        return { ...test, previousScore: previousMock?.result?.score };
      }
      default:
        return { id, examId, kind, startedAt: request.startedAt ?? this.clock.now().toISOString() };
    }
  }

  private async buildTest(
    lock: UserLock,
    request: TestRequest,
    { exam, bank, itemById }: ExamContent,
  ): Promise<SessionFields> {
    const { kind, sectionCode } = request;
    if (sectionCode && !exam.sections.some(section => section.code === sectionCode)) {
      throw createValidationError([
        { path: 'sectionCode', message: `Exam ${exam.id} has no section ${sectionCode}` },
      ]);
    }

    const seenItems = await this.progressRepository.getSeenItems(lock, exam.id);
    const test = assembleTest({
      blueprint: exam,
      bank,
      seenItems,
      kind,
      sectionCode,
      random: Math.random,
    });
    if (test.itemCount === 0) {
      throw new ApiError(
        'not_enough_items',
        `Exam ${exam.id} has no published items for this ${kind}`,
      );
    }

    const now = this.clock.now();
    const items = test.itemIds.flatMap(id => itemById.get(id) ?? []);
    return {
      ...request,
      examId: exam.id,
      startedAt: now.toISOString(),
      endsAt: kind === 'mock' ? addMinutes(now, test.minutes).toISOString() : null,
      isShortened: test.isShortened,
      items: items.map(({ id, revision }) => ({ id, revision })),
    };
  }
}
