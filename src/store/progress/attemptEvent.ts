import {
  type AttemptEvent,
  computeGuessRate,
  type Confidence,
  gradeAnswer,
  type SessionKind,
} from '../../../engine/src/index.ts';
import type { Item, SessionAnswer } from '../../services/api/types';

/** Grades `attempt` and returns the event that the engine applies for it. */
export function buildAttemptEvent(
  item: Item,
  attempt: SessionAnswer & { confidence?: Confidence | null },
  sessionKind: SessionKind,
): AttemptEvent {
  return {
    kind: 'attempt',
    id: attempt.id,
    itemId: item.id,
    domainId: item.domainId,
    difficulty: item.difficulty,
    guessRate: computeGuessRate(item),
    isCorrect: gradeAnswer(item, attempt.answer),
    confidence: attempt.confidence ?? null,
    sessionKind,
    occurredAt: Date.parse(attempt.answeredAt),
    localDate: attempt.localDate,
  };
}
