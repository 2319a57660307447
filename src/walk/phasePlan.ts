import { MINUTE_MS, SECOND_MS } from '../model/time';
import { FOCUS_PHASES, type FocusPhase, type Phase, type Walk } from '../model/walk';

// Every time in this file is on the phase clock.

export const SETTLING_MS = 60 * SECOND_MS;
export const STATION_MS = 60 * SECOND_MS;
export const CLOSING_MS = 90 * SECOND_MS;
const MIN_MINUTES_FOR_STATION = 15;
const STATION_DELAY_AFTER_HALF_MS = 15 * SECOND_MS;
const OPEN_STATION_PERIOD_MS = 15 * MINUTE_MS;
const OPEN_FOCUS_PHASE_MS = 2 * MINUTE_MS;

export type PhasePlan = Pick<Walk, 'plannedMinutes' | 'endRequestMs'>;

export interface PhaseInterval {
  phase: Phase;
  startMs: number;
  endMs: number;
}

export function isFocusPhase(phase: Phase): phase is FocusPhase {
  return phase !== 'settling' && phase !== 'station' && phase !== 'closing';
}

/** `Infinity` in an open walk until End is chosen. */
function getClosingStartMs({ plannedMinutes, endRequestMs }: PhasePlan): number {
  const plannedStartMs =
    plannedMinutes === null ? Infinity : plannedMinutes * MINUTE_MS - CLOSING_MS;
  return Math.min(plannedStartMs, endRequestMs ?? Infinity);
}

export function getPlanEndMs(plan: PhasePlan): number {
  return getClosingStartMs(plan) + CLOSING_MS;
}

/** `Infinity` when the plan has no station with that zero-based index. */
function getStationStartMs({ plannedMinutes }: PhasePlan, stationIndex: number): number {
  if (plannedMinutes === null) return (stationIndex + 1) * OPEN_STATION_PERIOD_MS;
  if (plannedMinutes < MIN_MINUTES_FOR_STATION || stationIndex > 0) return Infinity;
  return (plannedMinutes * MINUTE_MS) / 2 + STATION_DELAY_AFTER_HALF_MS;
}

function countStartedStations(plan: PhasePlan, timeMs: number): number {
  if (plan.plannedMinutes === null) return Math.floor(timeMs / OPEN_STATION_PERIOD_MS);
  return timeMs >= getStationStartMs(plan, 0) ? 1 : 0;
}

/** End of the last station that started by `timeMs`, which may be in the future. */
export function getLastStationEndMs(plan: PhasePlan, timeMs: number): number | null {
  const stationCount = countStartedStations(plan, timeMs);
  return stationCount === 0 ? null : getStationStartMs(plan, stationCount - 1) + STATION_MS;
}

/** Start of the next station or of the closing, whichever interrupts the focus phases first. */
export function getNextInterruptionMs(plan: PhasePlan, timeMs: number): number {
  const nextStationMs = getStationStartMs(plan, countStartedStations(plan, timeMs));
  return Math.min(nextStationMs, getClosingStartMs(plan));
}

function getFocusPhaseDurationMs({ plannedMinutes }: PhasePlan): number {
  if (plannedMinutes === null) return OPEN_FOCUS_PHASE_MS;
  const stationMs = plannedMinutes >= MIN_MINUTES_FOR_STATION ? STATION_MS : 0;
  return (plannedMinutes * MINUTE_MS - SETTLING_MS - stationMs - CLOSING_MS) / FOCUS_PHASES.length;
}

/** The uninterrupted part of a phase that contains `timeMs`. */
export function getPhaseInterval(plan: PhasePlan, timeMs: number): PhaseInterval {
  const closingStartMs = getClosingStartMs(plan);
  if (timeMs >= closingStartMs) {
    return { phase: 'closing', startMs: closingStartMs, endMs: getPlanEndMs(plan) };
  }
  if (timeMs < SETTLING_MS) return { phase: 'settling', startMs: 0, endMs: SETTLING_MS };

  const stationEndMs = getLastStationEndMs(plan, timeMs) ?? 0;
  if (timeMs < stationEndMs) {
    return { phase: 'station', startMs: stationEndMs - STATION_MS, endMs: stationEndMs };
  }

  const durationMs = getFocusPhaseDurationMs(plan);
  const focusTimeMs = timeMs - SETTLING_MS - countStartedStations(plan, timeMs) * STATION_MS;
  const phaseIndex = Math.floor(focusTimeMs / durationMs) % FOCUS_PHASES.length;
  const phaseStartMs = timeMs - (focusTimeMs % durationMs);
  return {
    phase: FOCUS_PHASES[phaseIndex] as FocusPhase,
    startMs: Math.max(phaseStartMs, stationEndMs),
    endMs: Math.min(phaseStartMs + durationMs, getNextInterruptionMs(plan, timeMs)),
  };
}

export function getCurrentPhase(walk: Walk): Phase {
  return getPhaseInterval(walk, walk.phaseClockMs).phase;
}
