import { setImmediate as waitForPendingPromises } from 'node:timers/promises';

import type { Clock } from '../../src/services/clock';

/** 17:12 on 10 January 2027 in Seoul. */
export const INITIAL_EPOCH_MS = Date.UTC(2027, 0, 10, 8, 12);
const SEOUL_UTC_OFFSET_MINUTES = 540;

interface Timer {
  dueMs: number;
  periodMs: number | null;
  callback: () => void;
}

export interface VirtualClock extends Clock {
  /** Fires the timers that are due, in order, and lets promises settle after each. */
  advanceBy(durationMs: number): Promise<void>;
  /** Like `advanceBy`, but leaves the timers that are due exactly at `monotonicMs` pending. */
  advanceUntil(monotonicMs: number): Promise<void>;
  /** Intervals skip their periods for `durationMs`. Timeouts still fire. */
  suspendTicks(durationMs: number): void;
  shiftWallClock(offsetMs: number): void;
  cancelAllTimers(): void;
  getTimerCount(): number;
  getTickCount(): number;
}

export function createVirtualClock(): VirtualClock {
  const timers = new Set<Timer>();
  let nowMs = 0;
  let epochOriginMs = INITIAL_EPOCH_MS;
  let suspendedUntilMs = 0;
  let tickCount = 0;

  function addTimer(timer: Timer) {
    timers.add(timer);
    return () => void timers.delete(timer);
  }

  function findNextTimer(): Timer | undefined {
    let nextTimer: Timer | undefined;
    for (const timer of timers) if (!nextTimer || timer.dueMs < nextTimer.dueMs) nextTimer = timer;
    return nextTimer;
  }

  function fireTimer(timer: Timer): void {
    nowMs = timer.dueMs;
    if (timer.periodMs === null) {
      timers.delete(timer);
    } else {
      timer.dueMs += timer.periodMs;
      if (nowMs < suspendedUntilMs) return;
      tickCount += 1;
    }
    timer.callback();
  }

  async function runTimers(targetMs: number, isDue: (timer: Timer) => boolean): Promise<void> {
    await waitForPendingPromises();
    for (let timer = findNextTimer(); timer && isDue(timer); timer = findNextTimer()) {
      fireTimer(timer);
      await waitForPendingPromises();
    }
    nowMs = targetMs;
  }

  return {
    getMonotonicMs: () => nowMs,
    getEpochMs: () => epochOriginMs + nowMs,
    getUtcOffsetMinutes: () => SEOUL_UTC_OFFSET_MINUTES,
    startInterval: (periodMs, callback) =>
      addTimer({ dueMs: nowMs + periodMs, periodMs, callback }),
    startTimeout: (delayMs, callback) =>
      addTimer({ dueMs: nowMs + delayMs, periodMs: null, callback }),
    advanceBy(durationMs) {
      const targetMs = nowMs + durationMs;
      return runTimers(targetMs, ({ dueMs }) => dueMs <= targetMs);
    },
    advanceUntil: (targetMs) => runTimers(targetMs, ({ dueMs }) => dueMs < targetMs),
    suspendTicks(durationMs) {
      suspendedUntilMs = Math.max(suspendedUntilMs, nowMs + durationMs);
    },
    shiftWallClock(offsetMs) {
      epochOriginMs += offsetMs;
    },
    cancelAllTimers: () => timers.clear(),
    getTimerCount: () => timers.size,
    getTickCount: () => tickCount,
  };
}
