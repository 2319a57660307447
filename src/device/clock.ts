import type { CancelTimer, Clock } from '../services/clock';

export type StartTimer = (delayMs: number, onTimer: () => void) => CancelTimer;

interface ClockDependencies {
  getMonotonicMs(): number;
  /** The platform's one-shot timer. */
  startTimer: StartTimer;
}

export function createClock({ getMonotonicMs, startTimer }: ClockDependencies): Clock {
  /** The platform's timer runs on another clock and can be early, so it is restarted until due. */
  function startDeadline(dueMs: number, onDue: () => void): CancelTimer {
    let cancelTimer = startTimer(Math.max(0, dueMs - getMonotonicMs()), function handleTimer() {
      const remainingMs = dueMs - getMonotonicMs();
      if (remainingMs > 0) cancelTimer = startTimer(remainingMs, handleTimer);
      else onDue();
    });
    return () => cancelTimer();
  }

  return {
    getMonotonicMs,
    getEpochMs: () => Date.now(),
    // Subtracting from 0 avoids -0 in UTC.
    getUtcOffsetMinutes: () => 0 - new Date().getTimezoneOffset(),
    startTimeout: (delayMs, onTimeout) => startDeadline(getMonotonicMs() + delayMs, onTimeout),

    startInterval(periodMs, onTick) {
      const originMs = getMonotonicMs();
      let cancelDeadline = startDeadline(originMs + periodMs, function handleDeadline() {
        const periodCount = Math.floor((getMonotonicMs() - originMs) / periodMs);
        // Scheduled first, so that `onTick` can cancel the interval or throw.
        cancelDeadline = startDeadline(originMs + (periodCount + 1) * periodMs, handleDeadline);
        onTick();
      });
      return () => cancelDeadline();
    },
  };
}
