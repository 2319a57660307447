import { SECOND_MS } from '../model/time';
import type { Phase, Spacing } from '../model/walk';
import { getLastStationEndMs, getPhaseInterval, type PhasePlan } from './phasePlan';

export const TICK_MS = SECOND_MS;

const SPACING_MS: Record<Spacing, number> = {
  frequent: 30 * SECOND_MS,
  normal: 60 * SECOND_MS,
  sparse: 120 * SECOND_MS,
};
const SPACING_JITTER = 0.2;
/** A slot plays on the first tick after it is due, and that tick can itself be late. */
const TICK_DELAY_MARGIN_MS = 2 * TICK_MS;

const STEP_OFFSETS_MS: Partial<Record<Phase, readonly number[]>> = {
  settling: [0, 28 * SECOND_MS, 45 * SECOND_MS],
  station: [0],
  closing: [0, 35 * SECOND_MS, 70 * SECOND_MS],
};
export const WALK_ON_STEP = 1;

/** A cue of settling, a station or the closing, which the plan fixes on the phase clock. */
export interface FixedCue {
  phase: Phase;
  step: number;
  dueMs: number;
}

/** The last fixed cue that is due by `timeMs` and still belongs to the current part of the walk. */
export function getLatestFixedCue(plan: PhasePlan, timeMs: number): FixedCue | null {
  const { phase, startMs } = getPhaseInterval(plan, timeMs);
  const steps = STEP_OFFSETS_MS[phase]?.map((offsetMs, step) => ({
    phase,
    step,
    dueMs: startMs + offsetMs,
  }));
  if (steps) return steps.findLast(({ dueMs }) => dueMs <= timeMs) ?? null;

  const stationEndMs = getLastStationEndMs(plan, timeMs);
  if (stationEndMs === null) return null;
  return { phase: 'station', step: WALK_ON_STEP, dueMs: stationEndMs };
}

export function getSlotIntervalRange(spacing: Spacing): { minMs: number; maxMs: number } {
  const jitterMs = SPACING_MS[spacing] * SPACING_JITTER;
  return {
    minMs: SPACING_MS[spacing] - jitterMs,
    maxMs: SPACING_MS[spacing] + jitterMs - TICK_DELAY_MARGIN_MS,
  };
}
