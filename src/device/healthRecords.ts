import { MINUTE_MS } from '../model/time';
import { hasRoute, type RoutePoint, type Walk } from '../model/walk';

export interface DatedRoutePoint extends RoutePoint {
  date: Date;
}

/** HealthKit raises a native exception on an inverted range, and Health Connect refuses an empty one. */
export function validateRange(start: Date, end: Date): void {
  if (start < end) return;
  throw new RangeError(`start (${start.getTime()}) must be before end (${end.getTime()})`);
}

export function getMindfulRange(minutes: number, walk: Walk): { start: Date; end: Date } {
  const start = new Date(walk.startedAt);
  const end = new Date(walk.startedAt + Math.round(minutes * MINUTE_MS));
  validateRange(start, end);
  return { start, end };
}

/**
 * The points that a health store accepts: strictly increasing times with `start <= date < end`.
 * Empty when they are too few to form a line.
 */
export function selectRoutePoints(
  route: readonly RoutePoint[],
  start: Date,
  end: Date,
): DatedRoutePoint[] {
  const points: DatedRoutePoint[] = [];
  for (const point of route) {
    const date = new Date(start.getTime() + point.tMs);
    const previous = points.at(-1);
    const isInOrder = previous ? date > previous.date : date >= start;
    if (isInOrder && date < end) points.push({ ...point, date });
  }
  return hasRoute(points) ? points : [];
}
