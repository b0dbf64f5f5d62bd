import {
  computeGuessRate,
  gradeAnswer,
  isAnswerValid,
  isPracticeSession,
  MAX_ANSWER_DURATION_MS,
} from '../../../engine/src/index.ts';
import { createEventPosition } from '../progress/study-events.ts';
import type { UploadEntry } from '../progress/upload-batch.ts';
import type { RevisionAnswerKey } from './answer-keys.repository.ts';
import type { AttemptContext } from './attempts.repository.ts';
import type { AttemptUpload } from './attempts.schemas.ts';

export interface GradingContext {
  stored: AttemptContext;
  receivedAt: Date;
  /** Diagnostic and mock answers become attempts only when their session is submitted. */
  source: 'upload' | 'submission';
}

export function gradeAttempt(
  upload: AttemptUpload,
  answerKey: RevisionAnswerKey | undefined,
  context: GradingContext,
): UploadEntry['outcome'] {
  const { id, sessionId, itemId, itemRevision, difficulty, answer, confidence, localDate } = upload;
  if (context.stored.storedIds.includes(id)) return 'duplicate';

  const session = context.stored.sessions.find(candidate => candidate.id === sessionId);
  if (!session) return 'unknown_session';
  if (context.source === 'upload' && !isPracticeSession(session.kind))
    return 'not_a_practice_session';

  if (answerKey?.examId !== session.examId) return 'unknown_item';
  if (!isAnswerValid(answerKey, answer)) return 'invalid_answer';

  const { occurredAt, reportedAt } = createEventPosition(id, upload.answeredAt, context.receivedAt);
  return {
    kind: 'attempt',
    id,
    occurredAt,
    reportedAt,
    localDate,
    examId: session.examId,
    sessionId,
    sessionKind: session.kind,
    itemId,
    itemRevision,
    domainId: answerKey.domainId,
    difficulty,
    guessRate: computeGuessRate(answerKey),
    answer,
    isCorrect: gradeAnswer(answerKey, answer),
    msTaken: Math.min(upload.msTaken, MAX_ANSWER_DURATION_MS),
    confidence,
  };
}
