import type { Walk, WalkRecord } from '../model/walk';
import type { Services } from '../services';
import { SETTLING_MS } from './phasePlan';

export function createWalkRecord(
  { clock, randomSource }: Pick<Services, 'clock' | 'randomSource'>,
  choices: Pick<Walk, 'plannedMinutes' | 'spacing' | 'hrUpper'>,
): WalkRecord {
  const startedAt = clock.getEpochMs();
  const walk: Walk = {
    ...choices,
    id: randomSource.createUuid(),
    startedAt,
    endedAt: null,
    utcOffsetMinutes: clock.getUtcOffsetMinutes(),
    status: 'active',
    elapsedMs: 0,
    phaseClockMs: 0,
    endRequestMs: null,
    nextSlotMs: SETTLING_MS,
    checkpointedAt: startedAt,
    randomSeed: randomSource.createSeed(),
    steps: null,
    distanceM: 0,
    routeThumbnail: null,
    hadWatch: false,
    mood: null,
    note: '',
    healthSaved: false,
    pendingHealthWrite: null,
    healthWriteFailed: false,
  };
  return { walk, phaseSpans: [], events: [], routePoints: [], heartSamples: [] };
}
