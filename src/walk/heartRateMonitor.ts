import { MINUTE_MS, SECOND_MS } from '../model/time';
import type { HeartSample, WalkRecord } from '../model/walk';

const MIN_BPM = 25;
const MAX_BPM = 240;
const MAX_SAMPLE_AGE_MS = 15 * SECOND_MS;
export const MAX_SAMPLE_GAP_MS = 15 * SECOND_MS;
const WARNING_RUN_MS = 20 * SECOND_MS;
const WARNING_INTERVAL_MS = 3 * MINUTE_MS;

/** Stores valid samples in `record`, and tracks the run of samples above `hrUpper`. */
export class HeartRateMonitor {
  private run: { startMs: number; endMs: number } | null = null;
  private earliestRunStartMs = 0;
  private lastWarningMs: number;

  constructor(private readonly record: WalkRecord) {
    const lastWarning = record.events.findLast(({ type }) => type === 'hrWarning');
    this.lastWarningMs = lastWarning?.atMs ?? -Infinity;
  }

  addSample(sample: HeartSample): void {
    const { walk, heartSamples } = this.record;
    // A watch whose clock is ahead dates its samples in the future.
    const tMs = Math.min(Math.round(sample.tMs), walk.elapsedMs);
    const isInRange = sample.bpm >= MIN_BPM && sample.bpm <= MAX_BPM;
    const isRecent = walk.elapsedMs - tMs <= MAX_SAMPLE_AGE_MS;
    const isInOrder = tMs > (heartSamples.at(-1)?.tMs ?? -1);
    if (!isInRange || !isRecent || !isInOrder) return;

    const bpm = Math.round(sample.bpm);
    heartSamples.push({ tMs, bpm });
    walk.hadWatch = true;

    if (bpm <= walk.hrUpper || tMs < this.earliestRunStartMs) this.run = null;
    else if (this.run && tMs - this.run.endMs <= MAX_SAMPLE_GAP_MS) this.run.endMs = tMs;
    else this.run = { startMs: tMs, endMs: tMs };
  }

  /** Samples taken before now, such as those of a pause, no longer count toward a warning. */
  restartRun(): void {
    this.run = null;
    this.earliestRunStartMs = this.record.walk.elapsedMs;
  }

  /** Returns true, and starts the warning interval, when a warning is due. */
  takeWarning(elapsedMs: number): boolean {
    const isDue =
      this.run !== null &&
      this.run.endMs - this.run.startMs >= WARNING_RUN_MS &&
      elapsedMs - this.run.endMs <= MAX_SAMPLE_GAP_MS &&
      elapsedMs - this.lastWarningMs >= WARNING_INTERVAL_MS;
    if (isDue) this.lastWarningMs = elapsedMs;
    return isDue;
  }
}
