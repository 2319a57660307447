import {
  countRoutePoints,
  createRouteGeometry,
  ROUTE_FRAME,
} from '../../../src/screens/report/routeGeometry';
import { projectRoute } from '../../../src/walk/routeProjection';
import { createFix, createStraightRoute } from '../../support/routes';
import { createEndedRecord } from '../../support/walkRecords';

const STATION_START_S = 615;

const createGeometry = (routePoints) => createRouteGeometry(createEndedRecord({ routePoints }));

/** A loop of 3 km radius with a bend every few minutes, and one fix every 4 s. */
function createOpenWalk(hours) {
  const routePoints = Array.from({ length: hours * 900 }, (_, index) => {
    const angle = (2 * Math.PI * index) / (hours * 900);
    const radiusM = 3000 + 80 * Math.sin(index / 9) + 20 * Math.sin(index / 2);
    return createFix(index * 4, radiusM * Math.sin(angle), radiusM * Math.cos(angle));
  });
  return createEndedRecord({ plannedMinutes: null, durationMs: hours * 3_600_000, routePoints });
}

function getDistanceToEdge(point, from, to) {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const projection = ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy);
  const ratio = Math.min(Math.max(projection, 0), 1);
  return Math.hypot(point.x - from.x - ratio * dx, point.y - from.y - ratio * dy);
}

test('one point is not a route', () => {
  expect(createGeometry([createFix(0, 0)])).toBeNull();
});

test('the parts follow the phases of the walk', () => {
  const record = createEndedRecord({ routePoints: createStraightRoute(0, 1200) });
  const phases = createRouteGeometry(record).parts.map(({ phase }) => phase);
  expect(phases).toEqual(record.phaseSpans.map(({ phase }) => phase));
});

test('a change of phase leaves no gap in the line', () => {
  const [settling, feet] = createGeometry(createStraightRoute(0, 100)).parts;
  expect(feet.points[0]).toBe(settling.points.at(-1));
});

test('no line crosses a pause', () => {
  const secondSegment = createStraightRoute(30, 40).map((fix) => ({ ...fix, segmentIndex: 1 }));
  const { parts } = createGeometry([...createStraightRoute(0, 10), ...secondSegment]);
  expect(parts.map(({ points }) => points.map(({ tMs }) => tMs))).toEqual([
    [0, 10_000],
    [30_000, 40_000],
  ]);
});

test('a square on the ground is a square on the map', () => {
  const { start, end } = createGeometry([
    createFix(0, 0, 0),
    createFix(70, 100, 0),
    createFix(140, 100, 100),
  ]);
  expect(end.x - start.x).toBeCloseTo(start.y - end.y, 1);
});

test('the station is marked where the walker stopped', () => {
  const routePoints = [
    ...createStraightRoute(0, STATION_START_S + 5),
    ...createStraightRoute(680, 1200),
  ];
  const { stations } = createGeometry(routePoints);
  expect(stations.map(({ tMs }) => tMs / 1000)).toEqual([STATION_START_S + 5]);
});

test.each([
  ['ends before', 0, 300],
  ['starts after', 900, 1200],
])('a route that %s the station has no station mark', (_, fromSecond, toSecond) => {
  expect(createGeometry(createStraightRoute(fromSecond, toSecond)).stations).toEqual([]);
});

test('a 5 h walk draws at most 500 points', () => {
  expect(countRoutePoints(createRouteGeometry(createOpenWalk(5)).parts)).toBeLessThanOrEqual(500);
});

test('every fix of a 5 h walk is under the 3 unit wide line', () => {
  const record = createOpenWalk(5);
  const drawnPoints = [
    ...new Set(createRouteGeometry(record).parts.flatMap(({ points }) => points)),
  ];
  const distances = projectRoute(record.routePoints, ROUTE_FRAME).map((point) => {
    const toIndex = Math.max(
      drawnPoints.findIndex(({ tMs }) => tMs >= point.tMs),
      1,
    );
    return getDistanceToEdge(point, drawnPoints[toIndex - 1], drawnPoints[toIndex]);
  });
  expect(Math.max(...distances)).toBeLessThanOrEqual(1.5);
});

test('a walk with over 500 phase changes keeps only the ends of each part', () => {
  const { parts } = createRouteGeometry(createOpenWalk(20));
  expect(countRoutePoints(parts)).toBe(parts.length + 1);
});
