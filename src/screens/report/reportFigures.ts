import { MINUTE_MS } from '../../model/time';
import {
  countEvents,
  hasRoute,
  type HeartSample,
  type Phase,
  type PhaseSpan,
  type WalkRecord,
} from '../../model/walk';

const VERY_SHORT_WALK_MS = 2 * MINUTE_MS;

export interface PhaseTime {
  phase: Phase;
  durationMs: number;
}

export interface HeartRateFigures {
  minBpm: number;
  averageBpm: number;
  maxBpm: number;
}

export interface ReportFigures {
  totalMs: number;
  /** `null` when the pedometer was unavailable. */
  steps: number | null;
  /** `null` without a route. */
  distanceM: number | null;
  /** One total for each phase that the walk reached, in order of first appearance. */
  phaseTimes: PhaseTime[];
  counts: { stations: number; pauses: number; rests: number };
  heartRate: HeartRateFigures | null;
  remark: 'interrupted' | 'veryShort' | null;
}

function sumPhaseTimes(spans: readonly PhaseSpan[]): PhaseTime[] {
  const totals = new Map<Phase, number>();
  for (const { phase, startMs, endMs } of spans) {
    totals.set(phase, (totals.get(phase) ?? 0) + endMs - startMs);
  }
  return [...totals].map(([phase, durationMs]) => ({ phase, durationMs }));
}

function getHeartRateFigures(samples: readonly HeartSample[]): HeartRateFigures | null {
  if (samples.length === 0) return null;
  const rates = samples.map(({ bpm }) => bpm);
  return {
    minBpm: rates.reduce((a, b) => Math.min(a, b)),
    averageBpm: Math.round(rates.reduce((a, b) => a + b) / rates.length),
    maxBpm: rates.reduce((a, b) => Math.max(a, b)),
  };
}

function getRemark({ walk }: WalkRecord): ReportFigures['remark'] {
  if (walk.status === 'abandoned') return 'interrupted';
  return walk.phaseClockMs < VERY_SHORT_WALK_MS ? 'veryShort' : null;
}

export function getReportFigures(record: WalkRecord): ReportFigures {
  const { walk, phaseSpans, events, routePoints, heartSamples } = record;
  return {
    totalMs: walk.phaseClockMs,
    steps: walk.steps,
    distanceM: hasRoute(routePoints) ? walk.distanceM : null,
    phaseTimes: sumPhaseTimes(phaseSpans),
    counts: {
      stations: countEvents(events, 'station'),
      pauses: countEvents(events, 'pause'),
      rests: countEvents(events, 'restStart'),
    },
    heartRate: getHeartRateFigures(heartSamples),
    remark: getRemark(record),
  };
}
