import type { CancelTimer, Clock } from '../../src/services/clock';

export interface AcceleratedClock extends Clock {
  /** Clock milliseconds per real millisecond. 0 stops the clock. */
  setSpeed(speed: number): void;
  /** Moves the clock forward, and resolves once every timer on the way has fired. */
  advanceBy(durationMs: number): Promise<void>;
}

interface Timer {
  dueMs: number;
  periodMs: number | null;
  callback(): void;
}

/**
 * The clock stops at each timer until its callback and promises have run. A busy browser therefore
 * slows a walk down, but makes no tick late and drops no cue, whatever the speed.
 */
export function createAcceleratedClock(): AcceleratedClock {
  const timers = new Set<Timer>();
  const epochOriginMs = Date.now();
  let speed = 1;
  let anchor = { clockMs: 0, realMs: performance.now() };
  let advanceTargetMs = 0;
  /** The time of the timer that is due or firing; `null` while the clock runs. */
  let stoppedAtMs: number | null = null;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  // Unlike a nested `setTimeout`, a message starts a task with no minimum delay.
  const taskChannel = new MessageChannel();
  taskChannel.port1.onmessage = () => {
    stoppedAtMs = null;
    fireDueTimer();
  };

  function findNextTimer(): Timer | undefined {
    return [...timers].sort((first, second) => first.dueMs - second.dueMs)[0];
  }

  function getMonotonicMs(): number {
    const scaledMs = anchor.clockMs + Math.floor((performance.now() - anchor.realMs) * speed);
    const nextDueMs = findNextTimer()?.dueMs ?? Infinity;
    return stoppedAtMs ?? Math.min(Math.max(scaledMs, advanceTargetMs), nextDueMs);
  }

  function scheduleNextTimer(): void {
    clearTimeout(timeoutId);
    const timer = findNextTimer();
    if (!timer || stoppedAtMs !== null) return;
    const remainingMs = timer.dueMs - getMonotonicMs();
    if (remainingMs === 0) timeoutId = setTimeout(fireDueTimer);
    else if (speed > 0) timeoutId = setTimeout(fireDueTimer, Math.ceil(remainingMs / speed));
  }

  function fireDueTimer(): void {
    const timer = findNextTimer();
    if (!timer || timer.dueMs > getMonotonicMs()) return scheduleNextTimer();
    stoppedAtMs = timer.dueMs;
    taskChannel.port2.postMessage(null);
    if (timer.periodMs === null) timers.delete(timer);
    else timer.dueMs += timer.periodMs;
    timer.callback();
  }

  function addTimer(delayMs: number, periodMs: number | null, callback: () => void): CancelTimer {
    const timer = { dueMs: getMonotonicMs() + Math.ceil(delayMs), periodMs, callback };
    timers.add(timer);
    scheduleNextTimer();
    return () => void timers.delete(timer);
  }

  function resetAnchor(): void {
    anchor = { clockMs: getMonotonicMs(), realMs: performance.now() };
    scheduleNextTimer();
  }

  return {
    getMonotonicMs,
    getEpochMs: () => epochOriginMs + getMonotonicMs(),
    getUtcOffsetMinutes: () => 0 - new Date().getTimezoneOffset(),
    startInterval: (periodMs, onTick) => addTimer(periodMs, periodMs, onTick),
    startTimeout: (delayMs, onTimeout) => addTimer(delayMs, null, onTimeout),
    setSpeed(nextSpeed) {
      if (nextSpeed === speed) return;
      resetAnchor();
      speed = nextSpeed;
      scheduleNextTimer();
    },
    async advanceBy(durationMs) {
      const targetMs = getMonotonicMs() + durationMs;
      const arrival = new Promise<void>((resolve) => addTimer(durationMs, null, resolve));
      advanceTargetMs = Math.max(advanceTargetMs, targetMs);
      scheduleNextTimer();
      await arrival;
      resetAnchor();
    },
  };
}
