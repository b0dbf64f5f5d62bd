import { Module } from '@nestjs/common';
import { ExamsModule } from '../exams/exams.module.ts';
import { JobsModule } from '../jobs/jobs.module.ts';
import { CalibrationJob } from './calibration.job.ts';
import { CalibrationRepository } from './calibration.repository.ts';

@Module({
  imports: [ExamsModule, JobsModule],
  providers: [CalibrationJob, CalibrationRepository],
})
export class CalibrationModule {}
