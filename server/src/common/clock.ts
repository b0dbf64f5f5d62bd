export const CLOCK = Symbol('CLOCK');

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** Returns the current UTC date as `YYYY-MM-DD`. */
export function getUtcDate(clock: Clock): string {
  return clock.now().toISOString().slice(0, 'YYYY-MM-DD'.length);
}
