import { HOUR_MS } from '../model/time';
import { isWalkingStatus, type Walk, type WalkRecord } from '../model/walk';
import { createRouteThumbnail } from './routeThumbnail';

const MAX_RECOVERY_AGE_MS = 2 * HOUR_MS;

function getDowntimeMs(walk: Walk, epochMs: number): number {
  return Math.max(0, epochMs - walk.checkpointedAt);
}

/** The age is elapsed time plus downtime, which a wall clock change during the walk cannot skew. */
export function isRecoverable(walk: Walk, epochMs: number): boolean {
  return walk.elapsedMs + getDowntimeMs(walk, epochMs) < MAX_RECOVERY_AGE_MS;
}

function endInterruptedRest({ walk, events }: WalkRecord): void {
  if (walk.status !== 'resting') return;
  events.push({ type: 'restEnd', atMs: walk.elapsedMs, value: null });
}

/** Counts the downtime as a pause from the last checkpoint. */
export function reopenOnPause(record: WalkRecord, epochMs: number): void {
  const { walk, events } = record;
  endInterruptedRest(record);
  if (isWalkingStatus(walk.status)) {
    events.push({ type: 'pause', atMs: walk.elapsedMs, value: null });
  }
  walk.status = 'paused';
  walk.elapsedMs += getDowntimeMs(walk, epochMs);
  walk.checkpointedAt = epochMs;
}

/** Ends the walk at its last checkpoint. */
export function abandonWalk(record: WalkRecord): void {
  const { walk, routePoints } = record;
  endInterruptedRest(record);
  walk.status = 'abandoned';
  walk.endedAt = walk.startedAt + walk.elapsedMs;
  walk.routeThumbnail = createRouteThumbnail(routePoints);
}
