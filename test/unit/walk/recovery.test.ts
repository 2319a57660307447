import { createStraightRoute } from '../../support/routes';
import {
  createHeartSamples,
  getEventTimes,
  getIntervals,
  getWalkState,
  MINUTE,
  SECOND,
  selectSpans,
  simulateWalk,
  startWalk,
} from '../../support/walkHarness';

const killAt = (atMs, durationMs) => ({ atMs, type: 'kill', durationMs });
const resumeAt = (atMs) => ({ atMs, type: 'resume' });

describe('a walk that is killed at 3:03 and resumed', () => {
  const scenario = {
    plannedMinutes: 10,
    spacing: 'frequent',
    actions: [killAt(183_000, MINUTE), resumeAt(250_000)],
  };

  test('counts the downtime as a pause from the last checkpoint', async () => {
    expect(getEventTimes(await simulateWalk(scenario), 'pause', 'resume')).toEqual([
      180_000, 250_000,
    ]);
  });

  test('runs for its planned length', async () => {
    expect((await simulateWalk(scenario)).walk).toMatchObject({
      status: 'finished',
      phaseClockMs: 10 * MINUTE,
    });
  });

  test('continues the count toward return cues', async () => {
    const slots = (await simulateWalk(scenario)).events.filter(
      ({ type, atMs }) => ['cue', 'returnCue'].includes(type) && atMs >= MINUTE && atMs < 570_000,
    );

    expect(slots.map(({ type }) => type)).toEqual(
      slots.map((_, index) => (index % 3 === 2 ? 'returnCue' : 'cue')),
    );
  });

  test('does not repeat the feel cue', async () => {
    expect(getEventTimes(await simulateWalk(scenario), 'feelCue')).toHaveLength(1);
  });

  test('keeps the 3 min between warnings', async () => {
    const output = await simulateWalk({
      ...scenario,
      heartSamples: createHeartSamples(140, 150_000, 500_000),
    });

    expect(getIntervals(getEventTimes(output, 'hrWarning'))[0]).toBeGreaterThanOrEqual(3 * MINUTE);
  });

  test('continues its route in a new segment', async () => {
    const { routePoints } = await simulateWalk({
      ...scenario,
      routePoints: createStraightRoute(0, 300),
    });

    expect(routePoints.find(({ segmentIndex }) => segmentIndex === 1).tMs).toBe(250_000);
  });
});

describe('a station cue that is due but has not played when the walk is killed', () => {
  // An action runs before the tick of the same millisecond, so the pause precedes the cue.
  const simulateKillAt = (atMs) =>
    simulateWalk({
      plannedMinutes: 20,
      actions: [{ atMs, type: 'pause' }, killAt(atMs, SECOND), resumeAt(atMs + 5 * SECOND)],
    });

  test.each([
    [615_000, [620_000, 680_000]],
    [675_000, [615_000, 680_000]],
  ])('at %i ms plays on resume', async (atMs, expectedTimes) => {
    expect(getEventTimes(await simulateKillAt(atMs), 'stationCue')).toEqual(expectedTimes);
  });
});

test('a station cue that played just before a kill is not repeated', async () => {
  const actions = [killAt(616_000, SECOND), resumeAt(620_000)];

  expect(getEventTimes(await simulateWalk({ plannedMinutes: 20, actions }), 'stationCue')).toEqual([
    615_000, 680_000,
  ]);
});

test('a recovered walk shows the sentence that it had', async () => {
  const phone = await startWalk();
  await phone.services.clock.advanceBy(MINUTE);
  const { cue } = getWalkState(phone);
  phone.kill();
  await phone.launch();

  expect(getWalkState(phone)).toMatchObject({ status: 'paused', pauseReason: 'relaunch', cue });
});

test('a kill ends a running rest at the last checkpoint', async () => {
  const actions = [
    { atMs: MINUTE, type: 'pause' },
    { atMs: MINUTE, type: 'rest', minutes: 3 },
    killAt(72_000, SECOND),
  ];

  expect(getEventTimes(await simulateWalk({ plannedMinutes: 10, actions }), 'restEnd')).toEqual([
    70_000,
  ]);
});

test('a walk that is killed in the closing after End continues that closing', async () => {
  const actions = [{ atMs: 180_000, type: 'end' }, killAt(201_000, 9000), resumeAt(220_000)];

  expect(selectSpans(await simulateWalk({ plannedMinutes: null, actions }), 'closing')).toEqual([
    [180_000, 200_000],
    [220_000, 290_000],
  ]);
});

test('a wall clock that moved back during the downtime counts as no downtime', async () => {
  const actions = [
    killAt(61_000, 9000),
    { atMs: 65_000, type: 'shiftWallClock', offsetMs: -60 * MINUTE },
    resumeAt(70_000),
  ];

  expect(
    getEventTimes(await simulateWalk({ plannedMinutes: 10, actions }), 'pause', 'resume'),
  ).toEqual([MINUTE, MINUTE]);
});

test('the 30 min on Pause count from the relaunch', async () => {
  const actions = [killAt(MINUTE + 1, 60 * MINUTE), resumeAt(90 * MINUTE)];

  expect((await simulateWalk({ plannedMinutes: 10, actions })).walk.phaseClockMs).toBe(10 * MINUTE);
});

describe('a walk that is relaunched', () => {
  const relaunchAt = (atMs) =>
    simulateWalk({ plannedMinutes: 10, actions: [killAt(363_000, atMs - 363_000)] });

  test('just under 2 h after its start is recovered', async () => {
    expect((await relaunchAt(120 * MINUTE - 1)).walk.status).toBe('finished');
  });

  test('2 h after its start is abandoned at its last checkpoint', async () => {
    const { walk } = await relaunchAt(120 * MINUTE);

    expect(walk.status).toBe('abandoned');
    expect(Date.parse(walk.endedAt) - Date.parse(walk.startedAt)).toBe(6 * MINUTE);
  });

  test('2 h after its start goes neither to the health store nor to statistics', async () => {
    expect(await relaunchAt(120 * MINUTE)).toMatchObject({ healthCalls: [], statisticsPosts: [] });
  });
});

test('an abandoned walk is listed in History', async () => {
  const phone = await startWalk();
  phone.kill();
  await phone.services.clock.advanceBy(120 * MINUTE);
  await phone.launch();

  expect(await phone.application.walkArchive.listWalks(10)).toMatchObject([
    { status: 'abandoned' },
  ]);
});
