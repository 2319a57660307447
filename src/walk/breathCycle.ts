import { SECOND_MS } from '../model/time';

const INHALE_MS = 4 * SECOND_MS;
const EXHALE_MS = 6 * SECOND_MS;
export const BREATH_CYCLE_MS = INHALE_MS + EXHALE_MS;

export interface BreathTurn {
  cycleIndex: number;
  direction: 'inhale' | 'exhale';
  /** Bounds of the turn, in milliseconds since the rest started. */
  startMs: number;
  endMs: number;
}

export function getBreathTurn(restElapsedMs: number): BreathTurn {
  const cycleIndex = Math.floor(restElapsedMs / BREATH_CYCLE_MS);
  const cycleStartMs = cycleIndex * BREATH_CYCLE_MS;
  const exhaleStartMs = cycleStartMs + INHALE_MS;
  return restElapsedMs < exhaleStartMs
    ? { cycleIndex, direction: 'inhale', startMs: cycleStartMs, endMs: exhaleStartMs }
    : { cycleIndex, direction: 'exhale', startMs: exhaleStartMs, endMs: exhaleStartMs + EXHALE_MS };
}
