import type { CancelTimer, Clock } from '../services/clock';

const STEP_MS = 50;

export interface VolumeRamp {
  getLevel(): number;
  /** Moves linearly from the current level, replacing any ramp in progress. 0 ms applies at once. */
  rampTo(targetLevel: number, durationMs: number): void;
}

/** The level is derived from the clock, so a ramp ends exactly on its target after missed steps. */
export function createVolumeRamp(
  clock: Clock,
  initialLevel: number,
  onChange: () => void,
): VolumeRamp {
  let level = initialLevel;
  let cancelSteps: CancelTimer | undefined;

  function rampTo(targetLevel: number, durationMs: number): void {
    cancelSteps?.();
    const startLevel = level;
    const startMs = clock.getMonotonicMs();
    const rampMs = targetLevel === level ? 0 : durationMs;

    function applyStep(): void {
      const elapsedMs = clock.getMonotonicMs() - startMs;
      if (elapsedMs >= rampMs) {
        cancelSteps?.();
        level = targetLevel;
      } else {
        level = startLevel + ((targetLevel - startLevel) * elapsedMs) / rampMs;
      }
      onChange();
    }

    if (rampMs === 0) applyStep();
    else cancelSteps = clock.startInterval(STEP_MS, applyStep);
  }

  return { getLevel: () => level, rampTo };
}
