import { add, type Duration } from 'date-fns';

export const TODAY = '2027-01-10';
export const NOW = '2027-01-10T12:00:00.000Z';

export type TestClock = ReturnType<typeof createTestClock>;

/** Stands still at `NOW` until a test moves it. */
export function createTestClock() {
  let time = new Date(NOW);
  return {
    now: () => time,
    setTime(isoTime: string) {
      time = new Date(isoTime);
    },
    advanceTime(duration: Duration) {
      time = add(time, duration);
    },
  };
}
