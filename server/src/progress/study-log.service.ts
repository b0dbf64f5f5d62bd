import { Inject, Injectable } from '@nestjs/common';
import {
  applyStudyEvent,
  getElement,
  isRefitDue,
  replayStudyEvents,
  type Timestamp,
} from '../../../engine/src/index.ts';
import { DATABASE, type Database, type Executor } from '../database/database.ts';
import { type UserLock, UserLockService } from '../users/user-lock.service.ts';
import { ProgressRepository } from './progress.repository.ts';
import { compareEvents, type NewEvent } from './study-events.ts';
import { type ConditionalWrite, StudyLogRepository } from './study-log.repository.ts';
import type { ExamBatch, UploadBatch } from './upload-batch.ts';
import type { UploadResults } from './upload.schemas.ts';

/** The holder of the lock has set the version itself. */
function toConditionalWrite({ transaction, userId, version }: UserLock): ConditionalWrite {
  return { executor: transaction, userId, expectedVersion: version, version };
}

function assertSaved(isSaved: boolean, { userId }: UserLock): void {
  if (!isSaved) throw new Error(`A write was skipped under the lock of user ${userId}`);
}

/** Keeps each exam's progress equal to the engine's replay of its attempts and flashcard grades. */
@Injectable()
export class StudyLogService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly logRepository: StudyLogRepository,
    private readonly progressRepository: ProgressRepository,
    private readonly userLockService: UserLockService,
  ) {}

  /** Stores the events of an upload. `checkUpload` runs again, with the lock, if they need it. */
  async appendUpload(
    userId: string,
    checkUpload: (executor: Executor) => Promise<UploadBatch>,
  ): Promise<UploadResults> {
    const batch = await checkUpload(this.database);
    if (await this.appendOptimistically(userId, batch)) return { results: batch.results };

    return this.userLockService.runWithLock(userId, async lock =>
      this.appendWithLock(lock, await checkUpload(lock.transaction)),
    );
  }

  /** `batch` must have been checked under the same `lock`. */
  async appendWithLock(lock: UserLock, batch: UploadBatch): Promise<UploadResults> {
    for (const exam of batch.exams) {
      const { progress, events, isOutOfOrder } = exam;
      if (isOutOfOrder) {
        await this.replayLog(lock, progress.examId, getElement(events, 0).occurredAt, events);
      } else {
        assertSaved(await this.appendEvents(toConditionalWrite(lock), exam), lock);
      }
    }
    return { results: batch.results };
  }

  /**
   * Rebuilds an exam's progress from its stored log together with `newEvents`. `changedAt` is the
   * `occurredAt` of the earliest event that is added or was removed.
   */
  async replayLog(
    lock: UserLock,
    examId: string,
    changedAt: Timestamp,
    newEvents: NewEvent[] = [],
  ): Promise<void> {
    const summary = await this.progressRepository.getSummary(lock, examId);
    const storedEvents = await this.logRepository.listEvents(lock, examId);
    const events = [...storedEvents, ...newEvents].sort(compareEvents);

    // Applied one by one, because an earlier event can change the result stored on a later attempt.
    const progress = replayStudyEvents(summary, []);
    const resultByEvent = new Map(events.map(event => [event, applyStudyEvent(progress, event)]));
    const attemptResults = [...resultByEvent]
      .filter(([event]) => event.kind === 'attempt' && event.occurredAt >= changedAt)
      .map(([event, result]) => ({ id: event.id, ...result }));

    await this.logRepository.resetProgress(lock, examId, attemptResults);
    const isSaved = await this.logRepository.saveEvents(
      toConditionalWrite(lock),
      { ...progress, examId, lastEvent: events.at(-1) ?? null },
      newEvents.map(event => ({ ...event, ...resultByEvent.get(event) })),
    );
    assertSaved(isSaved, lock);
  }

  /**
   * Stores the usual batch, which continues one exam's log, with a single statement. Returns false,
   * having stored nothing, for any other batch or if the user has written since it was checked.
   */
  private async appendOptimistically(
    userId: string,
    { version, exams }: UploadBatch,
  ): Promise<boolean> {
    const [exam] = exams;
    if (!exam) return true;
    if (exams.length > 1 || exam.isOutOfOrder) return false;
    return this.appendEvents(
      { executor: this.database, userId, expectedVersion: version, version: version + 1 },
      exam,
    );
  }

  private async appendEvents(
    write: ConditionalWrite,
    { progress, events }: ExamBatch,
  ): Promise<boolean> {
    const changedDates = new Set(events.map(event => event.localDate));
    const appliedEvents = [];
    let hasEarlierDays = false;
    for (const event of events) {
      if (!hasEarlierDays && isRefitDue(progress.summary, event.localDate)) {
        const [earliestDate = event.localDate] = [...changedDates].sort();
        progress.days = {
          ...(await this.logRepository.getRefitDays(write, progress.examId, earliestDate)),
          ...progress.days,
        };
        hasEarlierDays = true;
      }
      appliedEvents.push(Object.assign(event, applyStudyEvent(progress, event)));
      progress.lastEvent = event;
    }

    const changedDays = Object.entries(progress.days).filter(([date]) => changedDates.has(date));
    return this.logRepository.saveEvents(
      write,
      { ...progress, days: Object.fromEntries(changedDays) },
      appliedEvents,
    );
  }
}
