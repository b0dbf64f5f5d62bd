import type {
  Answer,
  AttemptEvent,
  FlashcardGradeEvent,
  StudyEvent,
  Timestamp,
} from '../../../engine/src/index.ts';

/** The sort key of the study log. */
export interface EventPosition {
  /** The device's time, or the time of receipt if the device's clock is ahead. */
  occurredAt: Timestamp;
  /** The device's time. */
  reportedAt: Timestamp;
  id: string;
}

export type LoggedEvent = StudyEvent & EventPosition;

export interface NewAttempt extends AttemptEvent, EventPosition {
  examId: string;
  sessionId: string;
  itemRevision: number;
  answer: Answer;
  msTaken: number;
}

export interface NewFlashcardGrade extends FlashcardGradeEvent, EventPosition {
  examId: string;
}

export type NewEvent = NewAttempt | NewFlashcardGrade;

export function createEventPosition(
  id: string,
  deviceTime: string,
  receivedAt: Date,
): EventPosition {
  const reportedAt = Date.parse(deviceTime);
  return { id, reportedAt, occurredAt: Math.min(reportedAt, receivedAt.getTime()) };
}

export function compareEvents(first: EventPosition, second: EventPosition): number {
  return (
    first.occurredAt - second.occurredAt ||
    first.reportedAt - second.reportedAt ||
    (first.id < second.id ? -1 : 1)
  );
}
