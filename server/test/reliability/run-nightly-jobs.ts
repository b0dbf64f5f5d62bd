// A server process whose nightly jobs fire at once instead of at 03:00. It ends when they are done.
import { SchedulerRegistry } from '@nestjs/schedule';
import { createDevDependencies } from '../../dev/dev-dependencies.ts';
import { createApp } from '../../src/create-app.ts';
import { createTestClock } from '../support/test-clock.ts';

const app = await createApp(createDevDependencies(process.env, createTestClock()));
await app.init();
for (const job of app.get(SchedulerRegistry).getCronJobs().values()) {
  job.waitForCompletion = true;
  await job.fireOnTick();
}
await app.close();
