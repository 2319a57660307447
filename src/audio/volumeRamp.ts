import type { CancelTimer, Clock } from '../services/clock';

const STEP_MS = 50;

export interface VolumeRamp {
  getLevel(): number;
  /** Moves linearly from the current level, replacing any ramp in progress. 0 ms applies at once. */
  rampTo(targetLevel: number, durationMs: number): void;
}

/** The level is derived from the clock, so a ramp ends exactly on its target after late steps. */
export function createVolumeRamp(
  clock: Clock,
  initialLevel: number,
  onChange: () => void,
): VolumeRamp {
  let level = initialLevel;
  let cancelNextStep: CancelTimer | undefined;

  function rampTo(targetLevel: number, durationMs: number): void {
    cancelNextStep?.();
    const startLevel = level;
    const startMs = clock.getMonotonicMs();
    const rampMs = targetLevel === level ? 0 : durationMs;

    function applyStep(): void {
      const elapsedMs = clock.getMonotonicMs() - startMs;
      if (elapsedMs >= rampMs) {
        level = targetLevel;
      } else {
        level = startLevel + ((targetLevel - startLevel) * elapsedMs) / rampMs;
        // An interval may skip periods, which would leave the loop ducked after its cue.
        cancelNextStep = clock.startTimeout(STEP_MS, applyStep);
      }
      onChange();
    }

    applyStep();
  }

  return { getLevel: () => level, rampTo };
}
