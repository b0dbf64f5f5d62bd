import { type PartialProgress, toPartialProgress } from './partial-progress.ts';
import type { ProgressSnapshot } from './progress-snapshot.ts';
import { compareEvents, type NewEvent } from './study-events.ts';
import type { RejectionReason, UploadResults } from './upload.schemas.ts';

export interface UploadEntry {
  id: string;
  /** The event to store, or why the entry yields none. */
  outcome: NewEvent | 'duplicate' | RejectionReason;
}

export interface ExamBatch {
  progress: PartialProgress;
  /** Sorted, and never empty. */
  events: NewEvent[];
  /** Whether an event precedes the last stored one, so that the log must be replayed. */
  isOutOfOrder: boolean;
}

/** Uploads that were checked against the learner's state at progress version `version`. */
export interface UploadBatch extends UploadResults {
  version: number;
  exams: ExamBatch[];
}

export function createUploadBatch(snapshot: ProgressSnapshot, entries: UploadEntry[]): UploadBatch {
  const eventById = new Map<string, NewEvent>();
  const results: UploadResults['results'] = [];
  for (const { id, outcome } of entries) {
    if (outcome === 'duplicate' || eventById.has(id)) {
      results.push({ id, status: 'duplicate', reason: null });
    } else if (typeof outcome === 'string') {
      results.push({ id, status: 'rejected', reason: outcome });
    } else {
      eventById.set(id, outcome);
      results.push({ id, status: 'stored', reason: null });
    }
  }

  const sortedEvents = [...eventById.values()].sort(compareEvents);
  const exams: ExamBatch[] = [];
  for (const row of snapshot.exams) {
    const events = sortedEvents.filter(event => event.examId === row.examId);
    const [firstEvent] = events;
    if (!firstEvent) continue;
    const isOutOfOrder = row.lastEvent !== null && compareEvents(firstEvent, row.lastEvent) < 0;
    exams.push({ progress: toPartialProgress(row), events, isOutOfOrder });
  }
  return { results, version: snapshot.version, exams };
}
