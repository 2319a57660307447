import { MINUTE_MS, SECOND_MS } from '../../src/model/time';
import type { PlannedMinutes, RestMinutes, Walk, WalkRecord } from '../../src/model/walk';
import type { Clock } from '../../src/services/clock';
import { DEFAULT_SETTINGS } from '../../src/settings/settingsSchema';
import { createWalkRecord } from '../../src/walk/newWalk';
import { getCurrentPhase } from '../../src/walk/phasePlan';
import { RouteFilter } from '../../src/walk/routeFilter';
import { createRouteThumbnail } from '../../src/walk/routeThumbnail';
import { abandonWalk } from '../../src/walk/walkRecovery';
import { WalkTimeline } from '../../src/walk/walkTimeline';
import { createSyntheticRoute, getSyntheticBpm, STEPS_PER_SECOND } from './syntheticWalker';

export interface SampleWalk extends Partial<Pick<Walk, 'mood' | 'note'>> {
  id: string;
  daysAgo: number;
  /** Local time of the start. */
  startTime: [hours: number, minutes: number];
  plannedMinutes: PlannedMinutes;
  sensors: readonly ('route' | 'steps' | 'heartRate')[];
  /** The mean heart rate while moving. */
  bpm?: number;
  /** Every time below is in seconds on the phase clock. */
  pauses?: readonly { atS: number; restMinutes?: RestMinutes }[];
  endAtS?: number;
  killedAtS?: number;
}

const SAMPLE_PERIOD_S = 5;
const PAUSE_MS = 40 * SECOND_MS;
const DEFAULT_BPM = 101;
const STANDING_BPM_DROP = 22;
/** Leaves a gap between the start and end marks. */
const LOOP_MARGIN_FACTOR = 1.04;

function createEmptyRecord(sample: SampleWalk, seed: number, clock: Clock): WalkRecord {
  const start = new Date(clock.getEpochMs());
  start.setDate(start.getDate() - sample.daysAgo);
  start.setHours(...sample.startTime, 0, 0);
  return createWalkRecord(
    {
      clock: { ...clock, getEpochMs: () => start.getTime() },
      randomSource: { createUuid: () => sample.id, createSeed: () => seed },
    },
    { plannedMinutes: sample.plannedMinutes, spacing: 'normal', hrUpper: DEFAULT_SETTINGS.hrUpper },
  );
}

/** Runs `sample` through the app's own timeline and route filter, so the record obeys its rules. */
export function createSampleRecord(sample: SampleWalk, seed: number, clock: Clock): WalkRecord {
  const { sensors, pauses = [], endAtS, killedAtS, bpm = DEFAULT_BPM } = sample;
  const record = createEmptyRecord(sample, seed, clock);
  const { walk } = record;
  const timeline = new WalkTimeline(record);
  const routeFilter = new RouteFilter(record);
  const durationS = endAtS ?? (sample.plannedMinutes ?? 0) * 60;
  const getPosition = createSyntheticRoute(seed, durationS * LOOP_MARGIN_FACTOR);
  let walkedSeconds = 0;
  let meanBpm = bpm - STANDING_BPM_DROP;

  function takePause(restMinutes?: RestMinutes): void {
    timeline.pause();
    if (restMinutes) timeline.startRest(restMinutes);
    const resumeMs = walk.elapsedMs + PAUSE_MS + (restMinutes ?? 0) * MINUTE_MS;
    while (walk.elapsedMs < resumeMs) recordNextPeriod();
    timeline.resume();
    routeFilter.startSegment();
  }

  function recordNextPeriod(): void {
    timeline.advanceTo(walk.elapsedMs + SAMPLE_PERIOD_S * SECOND_MS);
    const tMs = walk.elapsedMs;
    const isStanding =
      !timeline.isWalking() || ['settling', 'station'].includes(getCurrentPhase(walk));
    if (!isStanding) walkedSeconds += SAMPLE_PERIOD_S;
    meanBpm += ((isStanding ? bpm - STANDING_BPM_DROP : bpm) - meanBpm) / 10;
    if (sensors.includes('route')) routeFilter.addFix({ ...getPosition(walkedSeconds), tMs });
    if (sensors.includes('steps')) walk.steps = Math.round(walkedSeconds * STEPS_PER_SECOND);
    if (sensors.includes('heartRate')) {
      record.heartSamples.push({ tMs, bpm: getSyntheticBpm(meanBpm, tMs / SECOND_MS) });
    }
  }

  while (walk.endedAt === null) {
    recordNextPeriod();
    const phaseClockS = walk.phaseClockMs / SECOND_MS;
    const pause = pauses.find(({ atS }) => atS === phaseClockS);
    if (pause) takePause(pause.restMinutes);
    if (phaseClockS === endAtS) timeline.requestEnd();
    if (phaseClockS === killedAtS) abandonWalk(record);
  }

  walk.routeThumbnail = createRouteThumbnail(record.routePoints);
  walk.hadWatch = sensors.includes('heartRate');
  walk.healthSaved = walk.status === 'finished';
  walk.mood = sample.mood ?? null;
  walk.note = sample.note ?? '';
  return record;
}
