import simplify from 'simplify-js';

import { hasRoute, type Phase, type PhaseSpan, type WalkRecord } from '../../model/walk';
import { STATION_MS } from '../../walk/phasePlan';
import { projectRoute, type ProjectedPoint } from '../../walk/routeProjection';
import type { Point } from './polyline';

export const ROUTE_FRAME = { width: 342, height: 220, padding: 26 };
const MAX_ROUTE_POINT_COUNT = 500;
/** In frame units. It is doubled until the route fits `MAX_ROUTE_POINT_COUNT`. */
const INITIAL_TOLERANCE = 0.25;

/** A part of the route in one phase. It starts at the previous part's end, except after a pause. */
export interface RoutePart {
  phase: Phase;
  points: Point[];
}

/** Coordinates are in `ROUTE_FRAME`. */
export interface RouteGeometry {
  parts: RoutePart[];
  start: Point;
  end: Point;
  stations: Point[];
}

/** A point that two parts share counts once. */
export function countRoutePoints(parts: readonly RoutePart[]): number {
  return new Set(parts.flatMap(({ points }) => points)).size;
}

function splitByPhase(points: readonly ProjectedPoint[], spans: readonly PhaseSpan[]): RoutePart[] {
  const parts: RoutePart[] = [];
  let spanIndex = 0;
  for (const [index, point] of points.entries()) {
    while ((spans[spanIndex + 1]?.startMs ?? Infinity) <= point.tMs) spanIndex += 1;
    const phase = spans[spanIndex]?.phase ?? 'settling';
    const previousPoint = points[index - 1];
    const currentPart = parts.at(-1);
    if (previousPoint?.segmentIndex !== point.segmentIndex) parts.push({ phase, points: [point] });
    else if (currentPart?.phase === phase) currentPart.points.push(point);
    else parts.push({ phase, points: [previousPoint, point] });
  }
  return parts;
}

/** Each part keeps its two ends, so the limit yields to a walk with over 500 phase changes. */
function simplifyParts(parts: readonly RoutePart[], tolerance: number): RoutePart[] {
  const simplifiedParts = parts.map(({ phase, points }) => ({
    phase,
    points: simplify(points, tolerance),
  }));
  const isWithinLimit = countRoutePoints(simplifiedParts) <= MAX_ROUTE_POINT_COUNT;
  return isWithinLimit || tolerance > ROUTE_FRAME.width
    ? simplifiedParts
    : simplifyParts(parts, tolerance * 2);
}

/** Returns `null` when the walk has no route. */
export function createRouteGeometry(record: WalkRecord): RouteGeometry | null {
  const points = projectRoute(record.routePoints, ROUTE_FRAME);
  const start = points[0];
  const end = points.at(-1);
  if (!hasRoute(points) || !start || !end) return null;

  // A station before the first fix or well after the last one has no known position.
  const stations = record.events
    .filter(({ type, atMs }) => type === 'station' && atMs <= end.tMs + STATION_MS)
    .flatMap(({ atMs }) => points.findLast(({ tMs }) => tMs <= atMs + STATION_MS / 2) ?? []);
  const parts = simplifyParts(splitByPhase(points, record.phaseSpans), INITIAL_TOLERANCE);
  return { parts, start, end, stations };
}
