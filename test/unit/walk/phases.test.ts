import { FOCUS_PHASES } from '../../../src/model/walk';
import {
  getEventTimes,
  MINUTE,
  SECOND,
  selectSpans,
  simulateWalk,
  sumSpanDurations,
} from '../../support/walkHarness';

const endAt = (atMs) => ({ atMs, type: 'end' });

test.each([
  [15, 465],
  [20, 615],
  [30, 915],
])('the station of a %i min walk starts at %i s', async (plannedMinutes, startSecond) => {
  const output = await simulateWalk({ plannedMinutes });

  expect(getEventTimes(output, 'station')).toEqual([startSecond * SECOND]);
});

test('the station interrupts soundSight, which continues afterwards', async () => {
  const { phaseSpans } = await simulateWalk({ plannedMinutes: 20 });

  expect(phaseSpans.slice(4, 7).map(({ phase }) => phase)).toEqual([
    'soundSight',
    'station',
    'soundSight',
  ]);
});

test('all six focus phases have the same total around a station', async () => {
  const { phaseSpans } = await simulateWalk({ plannedMinutes: 20 });

  const totals = FOCUS_PHASES.map((phase) =>
    sumSpanDurations(phaseSpans.filter((span) => span.phase === phase)),
  );
  expect(totals).toEqual(Array(6).fill(165 * SECOND));
});

describe('an open walk', () => {
  const scenario = { plannedMinutes: null, actions: [endAt(46.5 * MINUTE)] };

  test('repeats each focus phase for 2 min, with the cycle suspended by stations', async () => {
    const spans = selectSpans(await simulateWalk(scenario), 'feet');

    expect(spans.map((span) => span.map((timeMs) => timeMs / MINUTE))).toEqual([
      [1, 3],
      [13, 15],
      [26, 28],
      [39, 41],
    ]);
  });

  test('has a station every 15 min', async () => {
    const output = await simulateWalk(scenario);

    expect(getEventTimes(output, 'station')).toEqual([15 * MINUTE, 30 * MINUTE, 45 * MINUTE]);
  });
});

describe('a pause', () => {
  const pauseAt = (atMs, durationMs) => [
    { atMs, type: 'pause' },
    { atMs: atMs + durationMs, type: 'resume' },
  ];

  test('splits the current span in two', async () => {
    const output = await simulateWalk({ plannedMinutes: 10, actions: pauseAt(20_500, 10_000) });

    expect(selectSpans(output, 'settling')).toEqual([
      [0, 20_500],
      [30_500, 70_000],
    ]);
  });

  test('counts toward endedAt but not toward the total time', async () => {
    const { walk } = await simulateWalk({ plannedMinutes: 10, actions: pauseAt(MINUTE, MINUTE) });

    expect(walk.phaseClockMs).toBe(10 * MINUTE);
    expect(Date.parse(walk.endedAt) - Date.parse(walk.startedAt)).toBe(11 * MINUTE);
  });

  test.each([465 * SECOND, 480 * SECOND])(
    'at %i ms does not repeat the station event',
    async (atMs) => {
      const output = await simulateWalk({ plannedMinutes: 15, actions: pauseAt(atMs, 5000) });

      expect(getEventTimes(output, 'station')).toHaveLength(1);
    },
  );
});

describe('End', () => {
  const simulateEnds = (...times) =>
    simulateWalk({ plannedMinutes: 20, actions: times.map(endAt) });

  test('just below 2:00 finishes at once', async () => {
    const { walk } = await simulateEnds(2 * MINUTE - 1);

    expect(walk).toMatchObject({ status: 'finished', phaseClockMs: 2 * MINUTE - 1 });
  });

  test('at 2:00 runs the 90 s closing', async () => {
    expect(selectSpans(await simulateEnds(2 * MINUTE), 'closing')).toEqual([[120_000, 210_000]]);
  });

  test('during the closing finishes at once', async () => {
    const output = await simulateEnds(3 * MINUTE, 3 * MINUTE + 2001);

    expect(selectSpans(output, 'closing')).toEqual([[180_000, 182_001]]);
  });

  test('repeated within 2 s leaves the closing running', async () => {
    const output = await simulateEnds(3 * MINUTE, 3 * MINUTE + 2000);

    expect(selectSpans(output, 'closing')).toEqual([[180_000, 270_000]]);
  });

  test('during a station cuts the station short', async () => {
    expect(selectSpans(await simulateEnds(630_000), 'station')).toEqual([[615_000, 630_000]]);
  });

  test('during a rest ends the rest and runs the closing', async () => {
    const actions = [
      { atMs: 180_000, type: 'pause' },
      { atMs: 190_000, type: 'rest', minutes: 3 },
      endAt(200_000),
    ];
    const output = await simulateWalk({ plannedMinutes: 20, actions });

    expect(getEventTimes(output, 'restEnd')).toEqual([200_000]);
    expect(selectSpans(output, 'closing')).toEqual([[200_000, 290_000]]);
  });
});

describe('a walk left on Pause', () => {
  const pause = { atMs: 4 * MINUTE, type: 'pause' };
  const resumeAt = (atMs) => ({ atMs, type: 'resume' });

  test('for 30 min finishes as of the start of the pause, without a closing', async () => {
    const output = await simulateWalk({
      plannedMinutes: 10,
      actions: [pause, resumeAt(34 * MINUTE)],
    });

    expect(output.walk).toMatchObject({ status: 'finished', elapsedMs: 4 * MINUTE });
    expect(selectSpans(output, 'closing')).toEqual([]);
  });

  test('finishes as of the last pause, even when no time was walked before it', async () => {
    const actions = [pause, resumeAt(5 * MINUTE), { atMs: 5 * MINUTE, type: 'pause' }];

    expect((await simulateWalk({ plannedMinutes: 10, actions })).walk.elapsedMs).toBe(5 * MINUTE);
  });

  test('for just under 30 min can be resumed', async () => {
    const actions = [pause, resumeAt(34 * MINUTE - 1)];

    expect((await simulateWalk({ plannedMinutes: 10, actions })).walk.phaseClockMs).toBe(
      10 * MINUTE,
    );
  });

  test('counts the 30 min from the end of the last rest', async () => {
    const actions = [pause, { atMs: 20 * MINUTE, type: 'rest', minutes: 1 }, resumeAt(50 * MINUTE)];

    expect((await simulateWalk({ plannedMinutes: 10, actions })).walk.phaseClockMs).toBe(
      10 * MINUTE,
    );
  });

  test('keeps no heart sample from after its end', async () => {
    const heartSamples = [MINUTE, 10 * MINUTE].map((tMs) => ({ tMs, bpm: 80 }));
    const output = await simulateWalk({ plannedMinutes: 10, actions: [pause], heartSamples });

    expect(output.heartSamples).toMatchObject([{ tMs: MINUTE }]);
  });

  test('does not set hadWatch for samples that it does not keep', async () => {
    const heartSamples = [{ tMs: 10 * MINUTE, bpm: 80 }];
    const output = await simulateWalk({ plannedMinutes: 10, actions: [pause], heartSamples });

    expect(output.walk.hadWatch).toBe(false);
  });
});
