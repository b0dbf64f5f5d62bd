import { AsyncLocalStorage } from 'node:async_hooks';
import type { Clock } from '../src/common/clock.ts';

const timeOverride = new AsyncLocalStorage<Date>();

export const devClock: Clock = { now: () => timeOverride.getStore() ?? new Date() };

/** Runs `operation` with `devClock` fixed at `time`. Concurrent requests keep the real time. */
export function runAtTime<Result>(time: Date, operation: () => Promise<Result>): Promise<Result> {
  return timeOverride.run(time, operation);
}
