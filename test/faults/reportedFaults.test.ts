import { createStraightRoute } from '../support/routes';
import {
  createHeartSamples,
  getIntervals,
  getWalkState,
  MINUTE,
  readLastRecord,
  SECOND,
  simulateWalk,
  startWalk,
} from '../support/walkHarness';

const HOUR = 60 * MINUTE;
const getHealthMethods = (phone) => phone.services.healthStore.calls.map(({ method }) => method);
const removeWalkId = (rows) => rows.map((row) => ({ ...row, walkId: undefined }));

test('a walk that stays locked until its planned end is saved without an unlock', async () => {
  const phone = await startWalk();
  phone.services.appLifecycle.setForeground(false);
  await phone.services.clock.advanceBy(10 * MINUTE);

  expect((await readLastRecord(phone)).walk).toMatchObject({
    status: 'finished',
    phaseClockMs: 10 * MINUTE,
  });
});

describe('with no tick for 4 min', () => {
  const scenario = { plannedMinutes: 15, spacing: 'frequent' };
  const actions = [{ atMs: 5 * MINUTE, type: 'suspend', durationMs: 4 * MINUTE }];

  test('the planned spans are exact', async () => {
    const expected = await simulateWalk(scenario);
    const actual = await simulateWalk({ ...scenario, actions });

    expect(removeWalkId(actual.phaseSpans)).toEqual(removeWalkId(expected.phaseSpans));
  });

  test('no burst of cues follows', async () => {
    const { playedCues } = await simulateWalk({ ...scenario, actions });

    const laterTimes = playedCues.map(({ atMs }) => atMs).filter((atMs) => atMs >= 9 * MINUTE);
    expect(laterTimes.length).toBeGreaterThan(8);
    expect(Math.min(...getIntervals(laterTimes))).toBeGreaterThan(10 * SECOND);
  });

  test('a background sound that was ducked returns to full volume', async () => {
    const phone = await startWalk({ settings: { backgroundSound: 'rain' } });
    await phone.services.clock.advanceBy(3 * SECOND);
    phone.services.clock.suspendTicks(4 * MINUTE);
    await phone.services.clock.advanceBy(10 * SECOND);

    expect(phone.services.audioOutput.getPlayingLoops()).toEqual([{ sound: 'rain', volume: 1 }]);
  });

  test('a kill loses at most 5 s of the samples that still arrive', async () => {
    const kill = { atMs: 8 * MINUTE, type: 'kill', durationMs: 3 * HOUR };
    const heartSamples = createHeartSamples(90, 0, 8 * MINUTE);
    const output = await simulateWalk({ ...scenario, heartSamples, actions: [...actions, kill] });

    expect(output.heartSamples.at(-1).tMs).toBeGreaterThanOrEqual(8 * MINUTE - 5 * SECOND);
  });
});

test('a walk that is killed while paused reopens on Pause, silent', async () => {
  const phone = await startWalk({ settings: { backgroundSound: 'rain' } });
  await phone.services.clock.advanceBy(MINUTE);
  phone.application.walkController.pauseWalk();
  await phone.services.clock.advanceBy(SECOND);
  phone.kill();
  await phone.launch();
  await phone.services.clock.advanceBy(5 * MINUTE);

  expect(getWalkState(phone).status).toBe('paused');
  expect(phone.services.audioOutput.playedClips).toEqual([]);
  expect(phone.services.audioOutput.getPlayingLoops()).toEqual([]);
});

test('a kill between the workout and the mindful write leaves one of each', async () => {
  const phone = await startWalk();
  const { healthStore, clock } = phone.services;
  healthStore.beforeWrite = () => new Promise((resolve) => clock.startTimeout(SECOND, resolve));
  await clock.advanceBy(10 * MINUTE + 1.5 * SECOND);
  expect(getHealthMethods(phone)).toEqual(['writeWorkout']);

  phone.kill();
  await phone.launch();
  await clock.advanceBy(MINUTE);
  expect(getHealthMethods(phone)).toEqual(['writeWorkout', 'writeMindfulMinutes']);
});

test.each([HOUR, -HOUR])('a wall clock change of %i ms changes no duration', async (offsetMs) => {
  const actions = [{ atMs: 3 * MINUTE, type: 'shiftWallClock', offsetMs }];
  const expected = await simulateWalk({ plannedMinutes: 10 });
  const actual = await simulateWalk({ plannedMinutes: 10, actions });

  expect(removeWalkId(actual.phaseSpans)).toEqual(removeWalkId(expected.phaseSpans));
  expect(actual.walk.endedAt).toBe(expected.walk.endedAt);
});

test('Start tapped twice stores one walk', async () => {
  const phone = await startWalk();
  phone.application.walkController.startWalk(10, 'normal');
  await phone.services.clock.advanceBy(11 * MINUTE);

  expect(await phone.readStoredRecords()).toHaveLength(1);
});

test.each([MINUTE, 3 * MINUTE])('End tapped twice at %i ms writes one workout', async (atMs) => {
  const actions = [atMs, atMs + 200].map((timeMs) => ({ atMs: timeMs, type: 'end' }));

  expect((await simulateWalk({ plannedMinutes: 10, actions })).healthCalls).toHaveLength(1);
});

describe('when the completion event of a clip never arrives', () => {
  async function loseCompletionEvent() {
    const phone = await startWalk();
    phone.services.audioOutput.setClipBehavior('neverComplete');
    await phone.services.clock.advanceBy(44 * SECOND);
    return phone;
  }

  test('music returns', async () => {
    expect((await loseCompletionEvent()).services.audioOutput.isMusicDucked()).toBe(false);
  });

  test('the next cue plays', async () => {
    const phone = await loseCompletionEvent();
    await phone.services.clock.advanceBy(SECOND);

    expect(phone.getPlayedClips().map(({ startMs }) => startMs / SECOND)).toEqual([0, 28, 45]);
  });
});

test.each([
  ['from Start', 0],
  ['in the middle of the walk', 3 * MINUTE],
  ['across the end of the walk', 9 * MINUTE],
])('storage that is full for 2 min %s loses nothing', async (_, atMs) => {
  const scenario = {
    plannedMinutes: 10,
    routePoints: createStraightRoute(0, 600),
    heartSamples: createHeartSamples(130, 0, 10 * MINUTE),
  };
  const actions = [{ atMs, type: 'failWrites', durationMs: 2 * MINUTE }];
  const expected = await simulateWalk(scenario);
  const actual = await simulateWalk({ ...scenario, actions });

  expect(actual.transactionCount).toBeLessThan(expected.transactionCount);
  expect(actual.walk).toEqual({ ...expected.walk, id: actual.walk.id });
  for (const listName of ['phaseSpans', 'events', 'routePoints', 'heartSamples']) {
    expect(removeWalkId(actual[listName])).toEqual(removeWalkId(expected[listName]));
  }
});

describe('a walk that is deleted', () => {
  test('while its health write waits for the foreground is never written', async () => {
    const phone = await startWalk();
    const { walkId } = getWalkState(phone);
    phone.services.appLifecycle.setForeground(false);
    await phone.services.clock.advanceBy(10 * MINUTE);
    await phone.application.walkArchive.deleteWalk(walkId);
    phone.services.appLifecycle.setForeground(true);
    await phone.services.clock.advanceBy(MINUTE);

    expect(getHealthMethods(phone)).toEqual([]);
  });

  test('while its health write is in progress stays deleted', async () => {
    const phone = await startWalk();
    const { healthStore, clock } = phone.services;
    healthStore.beforeWrite = () => new Promise((resolve) => clock.startTimeout(SECOND, resolve));
    await clock.advanceBy(10 * MINUTE);
    await phone.application.walkArchive.deleteWalk(getWalkState(phone).walkId);
    await clock.advanceBy(MINUTE);

    expect(await phone.readStoredRecords()).toEqual([]);
  });
});
