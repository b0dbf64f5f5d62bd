import { Injectable } from '@nestjs/common';
import { computeReadiness, scoreTest } from '../../../engine/src/index.ts';
import type { AttemptUpload } from '../attempts/attempts.schemas.ts';
import { AttemptsService } from '../attempts/attempts.service.ts';
import { type ExamContent, ExamsService } from '../exams/exams.service.ts';
import type { Item } from '../items/items.schemas.ts';
import { ProgressRepository } from '../progress/progress.repository.ts';
import type { UserLock } from '../users/user-lock.service.ts';
import type { SessionResult } from './session-result.schemas.ts';
import type { SessionAnswer } from './sessions.schemas.ts';
import type { SessionRow } from './sessions.table.ts';

interface TestContent extends ExamContent {
  sessionId: string;
  items: Item[];
}

interface Submission {
  answers: SessionAnswer[];
  submittedAt: string;
}

function toAttemptUploads(
  { sessionId, items }: TestContent,
  answers: SessionAnswer[],
): AttemptUpload[] {
  const answerByItemId = new Map(answers.map(answer => [answer.itemId, answer]));
  return items.flatMap(({ id, revision, difficulty }) => {
    const answer = answerByItemId.get(id);
    return answer
      ? { ...answer, sessionId, itemRevision: revision, difficulty, confidence: null }
      : [];
  });
}

@Injectable()
export class SessionScoringService {
  constructor(
    private readonly attemptsService: AttemptsService,
    private readonly examsService: ExamsService,
    private readonly progressRepository: ProgressRepository,
  ) {}

  /** Uses the pool, so it must run before the transaction of `scoreSubmission`. */
  async loadTestContent(session: SessionRow): Promise<TestContent> {
    const content = await this.examsService.getContent(session.examId);
    return {
      ...content,
      sessionId: session.id,
      items: await this.examsService.findRevisions(session.examId, session.items),
    };
  }

  /** Records the answers as attempts, then scores the test against the progress that results. */
  async scoreSubmission(
    lock: UserLock,
    content: TestContent,
    { answers, submittedAt }: Submission,
  ): Promise<SessionResult> {
    const { exam: blueprint, bank, items } = content;
    await this.attemptsService.recordSubmission(lock, toAttemptUploads(content, answers));

    const summary = await this.progressRepository.getSummary(lock, blueprint.id);
    const { forecast, estimatedScore } = computeReadiness({
      blueprint,
      bank,
      progress: { summary },
      now: Date.parse(submittedAt),
    });
    const passProbability = forecast?.passProbability ?? null;
    return { ...scoreTest({ blueprint, items, answers, passProbability }), estimatedScore };
  }
}
