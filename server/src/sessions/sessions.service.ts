import { Inject, Injectable } from '@nestjs/common';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { isAnswerCleared, isPracticeSession, mergeTestAnswers } from '../../../engine/src/index.ts';
import type { AuthUser } from '../auth/auth.decorators.ts';
import { ApiError } from '../common/api-error.ts';
import { CLOCK, type Clock } from '../common/clock.ts';
import type { Executor } from '../database/database.ts';
import { ExamsService } from '../exams/exams.service.ts';
import { UserLockService } from '../users/user-lock.service.ts';
import { assertSessionAnswers } from './assert-session-answers.ts';
import { SessionScoringService } from './session-scoring.service.ts';
import { SessionStartService } from './session-start.service.ts';
import { SessionsRepository } from './sessions.repository.ts';
import type {
  CreateSessionRequest,
  Session,
  SessionDetail,
  UpdateSessionRequest,
} from './sessions.schemas.ts';
import type { SessionRow } from './sessions.table.ts';

function toSession({ userId: _userId, items, ...fields }: SessionRow): Session {
  return {
    ...fields,
    itemIds: items.map(item => item.id),
    score: fields.result?.score ?? null,
    band: fields.result?.band ?? null,
  };
}

/** The first submission wins, and a delayed draft does not restart an abandoned mock. */
function isUpdateIgnored(session: SessionRow, request: UpdateSessionRequest): boolean {
  if (session.state === 'submitted') return true;
  return session.kind === 'mock' && session.state === 'abandoned' && request.state !== 'submitted';
}

@Injectable()
export class SessionsService {
  constructor(
    private readonly sessionsRepository: SessionsRepository,
    private readonly examsService: ExamsService,
    private readonly startService: SessionStartService,
    private readonly scoringService: SessionScoringService,
    private readonly userLockService: UserLockService,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  async createSession(user: AuthUser, request: CreateSessionRequest): Promise<SessionDetail> {
    return this.buildDetail(await this.startService.startSession(user, request));
  }

  async getSession(userId: string, id: string): Promise<SessionDetail> {
    return this.buildDetail(await this.getOwnSession(userId, id));
  }

  async updateSession(userId: string, id: string, request: UpdateSessionRequest): Promise<Session> {
    const unlockedSession = await this.getOwnSession(userId, id);
    assertSessionAnswers(unlockedSession, request);
    const shouldScore = request.state === 'submitted' && !isPracticeSession(unlockedSession.kind);
    const testContent = shouldScore
      ? await this.scoringService.loadTestContent(unlockedSession)
      : null;

    const updatedSession = await this.userLockService.runWithLock(userId, async lock => {
      const session = await this.getOwnSession(userId, id, lock.transaction);
      if (isUpdateIgnored(session, request)) return session;

      const { state, flagged = session.flagged } = request;
      const drafts = mergeTestAnswers(session.answers, request.answers ?? []);
      if (state !== 'submitted') {
        return this.sessionsRepository.updateSession(lock, session, {
          state,
          flagged,
          answers: drafts,
        });
      }

      const answers = drafts.filter(draft => !isAnswerCleared(draft));
      const submittedAt = this.clampSubmissionTime(session, request.submittedAt);
      const result =
        testContent &&
        (await this.scoringService.scoreSubmission(lock, testContent, { answers, submittedAt }));
      return this.sessionsRepository.updateSession(lock, session, {
        state,
        flagged,
        answers,
        submittedAt,
        result,
      });
    });
    return toSession(updatedSession);
  }

  /** Keeps the duration between 0 and the time limit, however late the upload or wrong the device's clock. */
  private clampSubmissionTime(
    { startedAt, endsAt }: SessionRow,
    deviceTime: string | undefined,
  ): string {
    const now = this.clock.now();
    return max([startedAt, min([now, deviceTime ?? now, endsAt ?? now])]).toISOString();
  }

  private async getOwnSession(
    userId: string,
    id: string,
    executor?: Executor,
  ): Promise<SessionRow> {
    const session = await this.sessionsRepository.findSession(id, executor);
    if (session?.userId !== userId) throw new ApiError('not_found', `Session ${id} does not exist`);
    return session;
  }

  private async buildDetail(session: SessionRow): Promise<SessionDetail> {
    const items = await this.examsService.findRevisions(session.examId, session.items);
    return { session: toSession(session), items, serverTime: this.clock.now().toISOString() };
  }
}
