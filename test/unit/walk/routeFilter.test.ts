import * as fc from 'fast-check';

import { RouteFilter } from '../../../src/walk/routeFilter';
import { createFix, createStraightRoute, WALKING_SPEED_M_PER_S } from '../../support/routes';

function filterFixes(fixes) {
  const record = { walk: { distanceM: 0 }, routePoints: [] };
  const filter = new RouteFilter(record);
  for (const fix of fixes) filter.addFix(fix);
  return { distanceM: record.walk.distanceM, points: record.routePoints };
}

const isOnStraightRoute = ({ lon }) => lon === createFix(0, 0).lon;

test('a straight route measures its length', () => {
  expect(filterFixes(createStraightRoute(0, 100)).distanceM).toBeCloseTo(140, 1);
});

test.each([
  ['less accurate than 30 m', { accuracyM: 31 }],
  ['with a negative accuracy', { accuracyM: -1 }],
  ['with a latitude of 91', { lat: 91 }],
  ['with a longitude of -181', { lon: -181 }],
  ['with a latitude that is not a number', { lat: NaN }],
])('a fix %s is rejected', (_, fields) => {
  expect(filterFixes([{ ...createFix(0, 0), ...fields }]).points).toEqual([]);
});

test('a fix with an accuracy of 30 m is accepted', () => {
  expect(filterFixes([createFix(0, 0, 0, 30)]).points).toHaveLength(1);
});

test('a fix that is out of order is rejected', () => {
  expect(filterFixes([createFix(0, 0), createFix(20, 1), createFix(10, 10)]).points).toHaveLength(
    1,
  );
});

test.each([
  [4.9, 3, 1],
  [5.1, 3, 2],
  [11.9, 12, 1],
  [12.1, 12, 2],
])('a step of %d m at an accuracy of %d m leaves %i points', (stepM, accuracyM, pointCount) => {
  const fixes = [createFix(0, 0), createFix(10, stepM, 0, accuracyM)];

  expect(filterFixes(fixes).points).toHaveLength(pointCount);
});

test.each([
  [59, 2],
  [61, 1],
])('a step of %d m in 10 s leaves %i points', (stepM, pointCount) => {
  expect(filterFixes([createFix(0, 0), createFix(10, stepM)]).points).toHaveLength(pointCount);
});

test('standing still, with fixes scattered within 3 m at 8 m accuracy, adds under 10 m', () => {
  const offset = fc.record({ radiusCm: fc.nat(300), degrees: fc.nat(359) });
  const property = fc.property(fc.array(offset, { minLength: 300, maxLength: 300 }), (offsets) => {
    const fixes = offsets.map(({ radiusCm, degrees }, seconds) => {
      const [radiusM, radians] = [radiusCm / 100, (degrees * Math.PI) / 180];
      return createFix(seconds, radiusM * Math.cos(radians), radiusM * Math.sin(radians), 8);
    });
    expect(filterFixes(fixes).distanceM).toBeLessThan(10);
  });

  fc.assert(property, { seed: 1, numRuns: 30 });
});

describe.each([10, 15, 25, 50, 500, 5000])('one outlier %i m to the side', (eastM) => {
  test.each([0, 1, 2, 4, 49, 50, 51, 52])('at second %i adds nothing', (outlierSecond) => {
    const fixes = createStraightRoute(0, 100);
    fixes[outlierSecond] = createFix(outlierSecond, outlierSecond * WALKING_SPEED_M_PER_S, eastM);

    const { distanceM, points } = filterFixes(fixes);
    expect(points.every(isOnStraightRoute)).toBe(true);
    expect(distanceM).toBeLessThan(140.1);
    expect(distanceM).toBeGreaterThan(120);
  });
});

test('an outlier after a long stop is removed by the next fix', () => {
  const fixes = [createFix(0, 0), createFix(60, 0, 100), createFix(61, 1)];

  expect(filterFixes(fixes)).toMatchObject({ distanceM: 0, points: [{ tMs: 0 }] });
});

test('a 90 s signal gap keeps its distance', () => {
  const fixes = [...createStraightRoute(0, 40), ...createStraightRoute(130, 170)];

  expect(filterFixes(fixes).distanceM).toBeCloseTo(170 * WALKING_SPEED_M_PER_S, 1);
});

describe('when the position jumps 1 km and stays there', () => {
  const fixes = [...createStraightRoute(0, 40), ...createStraightRoute(41, 91, 1000)];

  test('a new segment starts after 10 s', () => {
    expect(filterFixes(fixes).points.find(({ segmentIndex }) => segmentIndex === 1).tMs).toBe(
      51_000,
    );
  });

  test('the distance includes neither the jump nor the last point before it', () => {
    expect(filterFixes(fixes).distanceM).toBeCloseTo((36 + 40) * WALKING_SPEED_M_PER_S, 1);
  });
});

test('scattered unreachable fixes do not start a new segment', () => {
  const scatter = createStraightRoute(41, 60).map((_, index) =>
    createFix(41 + index, 0, 1000 + (index % 2) * 100),
  );

  const { points } = filterFixes([...createStraightRoute(0, 40), ...scatter]);
  expect(points.every(isOnStraightRoute)).toBe(true);
});
