import { Injectable } from '@nestjs/common';
import {
  calibrateDifficulty,
  groupByKey,
  MIN_CALIBRATION_RESPONSE_COUNT,
} from '../../../engine/src/index.ts';
import type { Transaction } from '../database/database.ts';
import { ExamsRepository } from '../exams/exams.repository.ts';
import { JobRunner, Nightly } from '../jobs/job-runner.ts';
import { type CalibrationCandidate, CalibrationRepository } from './calibration.repository.ts';

@Injectable()
export class CalibrationJob {
  constructor(
    private readonly calibrationRepository: CalibrationRepository,
    private readonly examsRepository: ExamsRepository,
    private readonly jobRunner: JobRunner,
  ) {}

  @Nightly()
  calibrateItems(): Promise<void> {
    return this.jobRunner.runOncePerDay('item-calibration', async transaction => {
      // Estimating before locking keeps editors waiting only for the writes.
      const changedItems = await this.estimateDifficulties(transaction);
      for (const [examId, examItems] of groupByKey(changedItems, item => item.examId)) {
        await this.examsRepository.lockExam(transaction, examId);
        for (const item of examItems)
          await this.calibrationRepository.saveDifficulty(transaction, item);
        await this.examsRepository.incrementContentVersion(transaction, examId);
      }
    });
  }

  /** Returns the items whose estimate changed. It holds the responses of one item at a time. */
  private async estimateDifficulties(transaction: Transaction): Promise<CalibrationCandidate[]> {
    const candidates = await this.calibrationRepository.listCandidates(
      transaction,
      MIN_CALIBRATION_RESPONSE_COUNT,
    );
    const changedItems = [];
    for (const item of candidates) {
      const responses = await this.calibrationRepository.listResponses(transaction, item.id);
      const calibratedDifficulty = calibrateDifficulty(item.authoredDifficulty, responses);
      if (calibratedDifficulty !== item.calibratedDifficulty)
        changedItems.push({ ...item, calibratedDifficulty });
    }
    return changedItems;
  }
}
