import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { clampValue } from '../../../../../engine/src/index.ts';
import { useServices } from '../../../../hooks/useServices';

const RESEND_DELAY_SECONDS = 30;

interface ResendCountdown {
  remainingSeconds: number;
  restartCountdown(): void;
}

/** Reads the clock on each tick, because timers stop while the learner is in the mail app. */
export function useResendCountdown(): ResendCountdown {
  const { clock } = useServices();
  const [startedAt, setStartedAt] = useState(() => clock.now());
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((clock.now() - startedAt) / millisecondsInSecond);
      setRemainingSeconds(
        clampValue(RESEND_DELAY_SECONDS - elapsedSeconds, 0, RESEND_DELAY_SECONDS),
      );
    }, millisecondsInSecond);
    return () => clearInterval(timer);
  }, [clock, isRunning, startedAt]);

  function restartCountdown(): void {
    setStartedAt(clock.now());
    setRemainingSeconds(RESEND_DELAY_SECONDS);
  }

  return { remainingSeconds, restartCountdown };
}
