import { projectRoute } from '../../../src/walk/routeProjection';
import { createRouteThumbnail } from '../../../src/walk/routeThumbnail';
import { createFix, createStraightRoute } from '../../support/routes';
import {
  launchPhone,
  MINUTE,
  readLastRecord,
  SECOND,
  simulateWalk,
  startWalk,
} from '../../support/walkHarness';

describe('300 m moved in a pause', () => {
  const scenario = {
    plannedMinutes: 10,
    routePoints: [
      ...createStraightRoute(0, 40),
      ...createStraightRoute(41, 140).map((_, index) => createFix(41 + index, 56, index * 3)),
      ...createStraightRoute(141, 181, 300),
    ],
    actions: [
      { atMs: 41_000, type: 'pause' },
      { atMs: 141_000, type: 'resume' },
    ],
  };

  test('adds nothing', async () => {
    expect((await simulateWalk(scenario)).walk.distanceM).toBeCloseTo(112, 1);
  });

  test('starts a new segment', async () => {
    const { routePoints } = await simulateWalk(scenario);

    expect(routePoints.find(({ segmentIndex }) => segmentIndex === 1).tMs).toBe(141_000);
  });
});

describe('a late fix', () => {
  async function readPointTimes(phone) {
    await phone.services.clock.advanceBy(5 * SECOND);
    return (await readLastRecord(phone)).routePoints.map(({ tMs }) => tMs);
  }

  test('that is older than the walk is rejected', async () => {
    const phone = await startWalk();
    phone.emitFix(createFix(0, 0), 1);

    expect(await readPointTimes(phone)).toEqual([]);
  });

  test('is dated by its age, also after a wall clock change', async () => {
    const phone = await startWalk();
    await phone.services.clock.advanceBy(MINUTE);
    phone.services.clock.shiftWallClock(-60 * MINUTE);
    phone.emitFix(createFix(0, 0), 2500.4);

    expect(await readPointTimes(phone)).toEqual([57_500]);
  });

  test('from before a pause is recorded when it arrives in the pause', async () => {
    const phone = await startWalk();
    await phone.services.clock.advanceBy(MINUTE);
    phone.application.walkController.pauseWalk();
    phone.emitFix(createFix(0, 0), SECOND);

    expect(await readPointTimes(phone)).toEqual([59_000]);
  });

  test('from a pause is rejected when it arrives after the pause', async () => {
    const phone = await startWalk();
    phone.application.walkController.pauseWalk();
    await phone.services.clock.advanceBy(MINUTE);
    phone.application.walkController.resumeWalk();
    phone.emitFix(createFix(0, 0), SECOND);

    expect(await readPointTimes(phone)).toEqual([]);
  });
});

test('an outlier that a checkpoint stored is deleted from the database', async () => {
  const routePoints = [createFix(0, 0), createFix(59, 0, 100), createFix(61, 1)];

  expect((await simulateWalk({ plannedMinutes: 10, routePoints })).routePoints).toMatchObject([
    { tMs: 0 },
  ]);
});

describe('steps', () => {
  test('taken in a pause do not count', async () => {
    const phone = await startWalk();
    const { stepCounter, clock } = phone.services;
    const { walkController } = phone.application;
    stepCounter.totalStepCount = 100;
    walkController.pauseWalk();
    await clock.advanceBy(MINUTE);
    stepCounter.totalStepCount = 400;
    walkController.resumeWalk();
    stepCounter.totalStepCount = 430;
    await clock.advanceBy(10 * MINUTE);

    expect((await readLastRecord(phone)).walk.steps).toBe(130);
  });

  test('taken after the last checkpoint count', async () => {
    const phone = await startWalk();
    await phone.services.clock.advanceBy(10 * MINUTE - 1);
    phone.services.stepCounter.totalStepCount = 7;
    await phone.services.clock.advanceBy(1);

    expect((await readLastRecord(phone)).walk.steps).toBe(7);
  });

  test('are unknown, not 0, without a pedometer', async () => {
    expect((await simulateWalk({ plannedMinutes: 10 })).walk.steps).toBeNull();
  });
});

describe('with a pedometer that never responds', () => {
  async function startWalkWithHangingPedometer() {
    const phone = await launchPhone();
    phone.services.stepCounter.startInterval = () => ({
      readStepCount: () => new Promise(() => {}),
    });
    phone.application.walkController.startWalk(10, 'normal');
    return phone;
  }

  test('the walk is still checkpointed', async () => {
    const phone = await startWalkWithHangingPedometer();
    await phone.services.clock.advanceBy(60_000);

    expect((await readLastRecord(phone)).walk.elapsedMs).toBeGreaterThanOrEqual(55_000);
  });

  test('the walk still finishes', async () => {
    const phone = await startWalkWithHangingPedometer();
    await phone.services.clock.advanceBy(11 * MINUTE);

    expect((await readLastRecord(phone)).walk.status).toBe('finished');
  });
});

describe('the projection', () => {
  const frame = { width: 200, height: 100, padding: 10 };
  const projectPoints = (points) =>
    projectRoute(points, frame).map(({ x, y }) => [Math.round(x), Math.round(y)]);

  test('keeps a square route square, with north up', () => {
    expect(projectPoints([createFix(0, 0, 0), createFix(1, 100, 100)])).toEqual([
      [60, 90],
      [140, 10],
    ]);
  });

  test('keeps a route across the antimeridian in one piece', () => {
    const points = [179.999, -180, -179.999].map((lon) => ({ lat: 0, lon }));

    expect(projectPoints(points).map(([x]) => x)).toEqual([10, 100, 190]);
  });

  test('centres a route that has no extent', () => {
    expect(projectPoints([createFix(0, 0), createFix(1, 0)])).toEqual([
      [100, 50],
      [100, 50],
    ]);
  });
});

describe('the thumbnail', () => {
  const assignSegment = (fixes, segmentIndex) => fixes.map((fix) => ({ ...fix, segmentIndex }));

  test('is absent with one point', () => {
    expect(createRouteThumbnail(assignSegment([createFix(0, 0)], 0))).toBeNull();
  });

  test('is broken between segments', () => {
    const points = [
      ...assignSegment(createStraightRoute(0, 1), 0),
      ...assignSegment(createStraightRoute(3, 4), 1),
    ];

    expect(createRouteThumbnail(points)).toBe('M50 100L50 75M50 25L50 0');
  });

  test('of a 5 h route stays under 400 characters', () => {
    expect(
      createRouteThumbnail(assignSegment(createStraightRoute(0, 18_000), 0)).length,
    ).toBeLessThan(400);
  });
});
