import { MINUTE_MS } from '../model/time';
import { countEvents, type WalkRecord } from '../model/walk';
import type { WalkStatistics } from '../services/statistics';

function getDurationBucket(totalMs: number): WalkStatistics['bucket'] {
  if (totalMs < 5 * MINUTE_MS) return '<5';
  if (totalMs < 15 * MINUTE_MS) return '5-15';
  return totalMs <= 30 * MINUTE_MS ? '15-30' : '>30';
}

export function getWalkStatistics({ walk, events }: WalkRecord): WalkStatistics {
  return {
    length: walk.plannedMinutes,
    bucket: getDurationBucket(walk.phaseClockMs),
    restCount: countEvents(events, 'restStart'),
  };
}
