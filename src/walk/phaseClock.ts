import type { Phase, WalkRecord } from '../model/walk';
import { getPhaseInterval, getPlanEndMs } from './phasePlan';

function appendSpan({ phaseSpans }: WalkRecord, phase: Phase, startMs: number, endMs: number) {
  const lastSpan = phaseSpans.at(-1);
  if (lastSpan?.phase === phase && lastSpan.endMs === startMs) {
    phaseSpans[phaseSpans.length - 1] = { ...lastSpan, endMs };
  } else {
    phaseSpans.push({ phase, startMs, endMs });
  }
}

/**
 * Runs the phase clock up to `elapsedMs`, or to the plan's end if that is earlier. It steps from
 * boundary to boundary, so the spans are exact however late the call is.
 */
export function advancePhaseClock(record: WalkRecord, elapsedMs: number): void {
  const { walk } = record;
  while (walk.elapsedMs < elapsedMs && walk.phaseClockMs < getPlanEndMs(walk)) {
    const { phase, startMs, endMs } = getPhaseInterval(walk, walk.phaseClockMs);
    if (phase === 'station' && walk.phaseClockMs === startMs) {
      record.events.push({ type: 'station', atMs: walk.elapsedMs, value: null });
    }
    const stepMs = Math.min(elapsedMs - walk.elapsedMs, endMs - walk.phaseClockMs);
    appendSpan(record, phase, walk.elapsedMs, walk.elapsedMs + stepMs);
    walk.elapsedMs += stepMs;
    walk.phaseClockMs += stepMs;
  }
}
