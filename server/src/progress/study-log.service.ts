import { Injectable } from '@nestjs/common';
import { applyStudyEvent, isRefitDue, replayStudyEvents } from '../../../engine/src/index.ts';
import type { UserLock } from '../users/user-lock.service.ts';
import {
  type PartialProgress,
  type PartialProgressRow,
  toPartialProgress,
} from './partial-progress.ts';
import { ProgressRepository } from './progress.repository.ts';
import { compareEvents, type NewEvent } from './study-events.ts';
import { StudyLogRepository } from './study-log.repository.ts';
import type { RejectionReason, UploadResults } from './upload.schemas.ts';

export interface UploadEntry {
  id: string;
  /** The event to store, or why the entry yields none. */
  outcome: NewEvent | 'duplicate' | RejectionReason;
}

/** Keeps each exam's progress equal to the engine's replay of its attempts and flashcard grades. */
@Injectable()
export class StudyLogService {
  constructor(
    private readonly logRepository: StudyLogRepository,
    private readonly progressRepository: ProgressRepository,
  ) {}

  /** Stores the events among `entries`. `exams` must have been read under the same `lock`. */
  async appendEntries(
    lock: UserLock,
    entries: UploadEntry[],
    exams: PartialProgressRow[],
  ): Promise<UploadResults> {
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

    const events = [...eventById.values()].sort(compareEvents);
    for (const row of exams) {
      const examEvents = events.filter(event => event.examId === row.examId);
      await this.appendEvents(lock, toPartialProgress(row), examEvents);
    }
    return { results };
  }

  /** Rebuilds an exam's progress from its stored log together with `newEvents`. */
  async replayLog(lock: UserLock, examId: string, newEvents: NewEvent[] = []): Promise<void> {
    const summary = await this.progressRepository.getSummary(lock, examId);
    const storedEvents = await this.logRepository.listEvents(lock, examId);
    const events = [...storedEvents, ...newEvents].sort(compareEvents);

    // Applied one by one, because an earlier event can change the result stored on a later attempt.
    const progress = replayStudyEvents(summary, []);
    const resultByEvent = new Map(events.map(event => [event, applyStudyEvent(progress, event)]));
    const attemptResults = [...resultByEvent]
      .filter(([event]) => event.kind === 'attempt')
      .map(([event, result]) => ({ id: event.id, ...result }));

    await this.logRepository.resetProgress(lock, examId, attemptResults);
    this.logRepository.saveEvents(
      lock,
      { ...progress, examId, lastEvent: events.at(-1) ?? null },
      newEvents.map(event => ({ ...event, ...resultByEvent.get(event) })),
    );
  }

  private async appendEvents(
    lock: UserLock,
    progress: PartialProgress,
    sortedEvents: NewEvent[],
  ): Promise<void> {
    const [firstEvent] = sortedEvents;
    if (!firstEvent) return;
    if (progress.lastEvent && compareEvents(firstEvent, progress.lastEvent) < 0) {
      return this.replayLog(lock, progress.examId, sortedEvents);
    }

    const changedDates = new Set(sortedEvents.map(event => event.localDate));
    const appliedEvents = [];
    let hasEarlierDays = false;
    for (const event of sortedEvents) {
      if (!hasEarlierDays && isRefitDue(progress.summary, event.localDate)) {
        const [earliestDate = event.localDate] = [...changedDates].sort();
        progress.days = {
          ...(await this.logRepository.getRefitDays(lock, progress.examId, earliestDate)),
          ...progress.days,
        };
        hasEarlierDays = true;
      }
      appliedEvents.push(Object.assign(event, applyStudyEvent(progress, event)));
      progress.lastEvent = event;
    }

    const changedDays = Object.entries(progress.days).filter(([date]) => changedDates.has(date));
    this.logRepository.saveEvents(
      lock,
      { ...progress, days: Object.fromEntries(changedDays) },
      appliedEvents,
    );
  }
}
