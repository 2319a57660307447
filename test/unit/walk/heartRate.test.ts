import {
  createHeartSamples,
  getEventTimes,
  MINUTE,
  readLastRecord,
  SECOND,
  simulateWalk,
  startWalk,
} from '../../support/walkHarness';

// With sparse spacing, no clip plays from 70 s to 150 s, so a warning there is not delayed.
const simulateSamples = (heartSamples, scenario = {}) =>
  simulateWalk({
    plannedMinutes: 20,
    spacing: 'sparse',
    heartSamples: [{ tMs: 0, bpm: 70 }, ...heartSamples],
    ...scenario,
  });

async function getWarningSeconds(heartSamples, scenario = {}) {
  const output = await simulateSamples(heartSamples, scenario);
  return getEventTimes(output, 'hrWarning').map((atMs) => atMs / SECOND);
}

const createRun = (fromSecond, toSecond, bpm = 140, periodSeconds = 1) =>
  createHeartSamples(bpm, fromSecond * SECOND, toSecond * SECOND, periodSeconds * SECOND);

describe('a warning', () => {
  test('follows 20 s at one beat above the limit', async () => {
    expect(await getWarningSeconds(createRun(70, 90, 121))).toEqual([90]);
  });

  test('does not follow 19 s above the limit', async () => {
    expect(await getWarningSeconds(createRun(70, 89))).toEqual([]);
  });

  test('does not follow a rate at the limit', async () => {
    expect(await getWarningSeconds(createRun(70, 140, 120))).toEqual([]);
  });

  test('does not follow a low rate', async () => {
    expect(await getWarningSeconds(createRun(70, 140, 35))).toEqual([]);
  });

  test('uses the limit from the settings', async () => {
    expect(await getWarningSeconds(createRun(70, 90, 95), { settings: { hrUpper: 90 } })).toEqual([
      90,
    ]);
  });

  test('works with a sample every 5 s', async () => {
    expect(await getWarningSeconds(createRun(70, 140, 140, 5))).toEqual([90]);
  });

  test('waits for the end of a station', async () => {
    expect(await getWarningSeconds(createRun(620, 700))).toEqual([675]);
  });

  test('does not play in the closing', async () => {
    expect(await getWarningSeconds(createRun(1100, 1200))).toEqual([]);
  });

  test('repeats after 3 min without a new run', async () => {
    const actions = [{ atMs: 280_000, type: 'end' }];
    const [first, second] = await getWarningSeconds(createRun(70, 280), { actions });

    expect(second - first).toBeGreaterThanOrEqual(180);
    expect(second - first).toBeLessThan(190);
  });

  test('does not repeat once the samples have stopped', async () => {
    expect(await getWarningSeconds(createRun(70, 200))).toEqual([90]);
  });
});

describe('the run above the limit', () => {
  test('restarts after a sample at the limit', async () => {
    const samples = [...createRun(70, 84), ...createRun(85, 85, 120), ...createRun(86, 140)];

    expect(await getWarningSeconds(samples)).toEqual([106]);
  });

  test('continues through a dropout of 15 s', async () => {
    expect(await getWarningSeconds([...createRun(70, 80), ...createRun(95, 140)])).toEqual([95]);
  });

  test('restarts after a dropout of 16 s', async () => {
    expect(await getWarningSeconds([...createRun(70, 80), ...createRun(96, 140)])).toEqual([116]);
  });

  test('restarts after a pause', async () => {
    const actions = [
      { atMs: 80_000, type: 'pause' },
      { atMs: 110_000, type: 'resume' },
    ];

    expect(await getWarningSeconds(createRun(70, 140), { actions })).toEqual([130]);
  });
});

describe('samples', () => {
  test('outside 25 to 240 bpm are dropped', async () => {
    const samples = [0, 24, 25, 240, 241].map((bpm, index) => ({ tMs: (index + 1) * SECOND, bpm }));

    expect((await simulateSamples(samples)).heartSamples.map(({ bpm }) => bpm)).toEqual([
      70, 25, 240,
    ]);
  });

  test('are stored during a pause', async () => {
    const actions = [
      { atMs: 10_000, type: 'pause' },
      { atMs: 30_000, type: 'resume' },
    ];

    expect((await simulateSamples(createRun(11, 20), { actions })).heartSamples).toHaveLength(11);
  });

  async function storeSamplesArrivingAtOneMinute(times) {
    const phone = await startWalk();
    await phone.services.clock.advanceBy(MINUTE);
    for (const tMs of times) phone.emitHeartSample({ tMs, bpm: 90 });
    await phone.services.clock.advanceBy(5 * SECOND);
    return (await readLastRecord(phone)).heartSamples.map(({ tMs }) => tMs);
  }

  test('that arrive more than 15 s late are dropped', async () => {
    expect(await storeSamplesArrivingAtOneMinute([44_999, 45_000])).toEqual([45_000]);
  });

  test('that are replayed are stored once', async () => {
    expect(await storeSamplesArrivingAtOneMinute([58_000, 59_000, 58_000, 59_000])).toEqual([
      58_000, 59_000,
    ]);
  });

  test('from a watch whose clock is ahead are dated at their arrival', async () => {
    expect(await storeSamplesArrivingAtOneMinute([62_000])).toEqual([60_000]);
  });
});

describe('a watch that connects at minute 3', () => {
  const scenario = { plannedMinutes: 10, heartSamples: createRun(180, 240) };

  test('sets hadWatch', async () => {
    expect((await simulateWalk(scenario)).walk.hadWatch).toBe(true);
  });

  test('starts the checks', async () => {
    expect(getEventTimes(await simulateWalk(scenario), 'hrWarning')).toHaveLength(1);
  });
});

test('a walk without samples does not set hadWatch', async () => {
  expect((await simulateWalk({ plannedMinutes: 10 })).walk.hadWatch).toBe(false);
});
