export type CancelTimer = () => void;

/** Timers keep firing on a locked phone for as long as `BackgroundRuntime` is started. */
export interface Clock {
  /** Whole milliseconds from an arbitrary origin. Counts through sleep and ignores the wall clock. */
  getMonotonicMs(): number;
  getEpochMs(): number;
  /** Positive east of UTC: 540 in Seoul. */
  getUtcOffsetMinutes(): number;
  /** First fires after `periodMs`. Missed periods are skipped, not replayed. */
  startInterval(periodMs: number, onTick: () => void): CancelTimer;
  startTimeout(delayMs: number, onTimeout: () => void): CancelTimer;
}
