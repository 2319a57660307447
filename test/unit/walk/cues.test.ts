import { getCue } from '../../../src/content/cues';
import { FOCUS_PHASES } from '../../../src/model/walk';
import {
  createHeartSamples,
  getEventTimes,
  MINUTE,
  SECOND,
  selectEvents,
  simulateWalk,
} from '../../support/walkHarness';

const selectSteps = ({ playedCues }, phase) =>
  playedCues
    .filter((cue) => cue.phase === phase)
    .map(({ id, atMs }) => [getCue(id).step, atMs / SECOND]);

const selectSlots = ({ playedCues }) =>
  playedCues.filter(({ phase }) => FOCUS_PHASES.includes(phase));

test.each([
  ['settling', [0, 28, 45]],
  ['station', [615, 675]],
  ['closing', [1110, 1145, 1180]],
])('the steps of %s play in order at %j s', async (phase, seconds) => {
  const output = await simulateWalk({ plannedMinutes: 20 });

  expect(selectSteps(output, phase)).toEqual(seconds.map((second, step) => [step, second]));
});

test('End starts the closing steps at once', async () => {
  const output = await simulateWalk({
    plannedMinutes: 20,
    actions: [{ atMs: 200_000, type: 'end' }],
  });

  expect(selectSteps(output, 'closing')).toEqual([
    [0, 200],
    [1, 235],
    [2, 270],
  ]);
});

test('the first slot is at the start of the main walk', async () => {
  const [firstSlot] = selectSlots(await simulateWalk({ plannedMinutes: 10 }));

  expect(firstSlot).toMatchObject({ atMs: MINUTE, phase: 'feet', kind: 'guide' });
});

test('every third played slot is a return cue, across the station', async () => {
  const slots = selectSlots(await simulateWalk({ plannedMinutes: 30, spacing: 'frequent' }));

  expect(slots.length).toBeGreaterThan(45);
  expect(slots.map(({ kind }) => kind)).toEqual(
    slots.map((_, index) => (index % 3 === 2 ? 'return' : 'guide')),
  );
});

test('the first slot after a station is one interval after the walk-on cue', async () => {
  const slots = selectSlots(await simulateWalk({ plannedMinutes: 20 }));

  const delayMs = slots.find(({ atMs }) => atMs > 615 * SECOND).atMs - 675 * SECOND;
  expect(delayMs).toBeGreaterThanOrEqual(48 * SECOND);
  expect(delayMs).toBeLessThanOrEqual(72 * SECOND);
});

test('station cues are logged apart from the slots', async () => {
  const output = await simulateWalk({ plannedMinutes: 20 });

  expect(getEventTimes(output, 'stationCue')).toEqual([615 * SECOND, 675 * SECOND]);
});

test('one seed gives the same cues again', async () => {
  const first = await simulateWalk({ plannedMinutes: 10, seed: 7 });
  const second = await simulateWalk({ plannedMinutes: 10, seed: 7 });

  expect(second.playedCues).toEqual(first.playedCues);
});

test('another seed gives other cues', async () => {
  const first = await simulateWalk({ plannedMinutes: 10, seed: 7 });
  const second = await simulateWalk({ plannedMinutes: 10, seed: 8 });

  expect(second.playedCues.map(({ id }) => id)).not.toEqual(first.playedCues.map(({ id }) => id));
});

describe('after a gap in ticks', () => {
  const simulateGapUntil = (endMs) =>
    simulateWalk({
      plannedMinutes: 10,
      actions: [{ atMs: 20_000, type: 'suspend', durationMs: endMs - 20_000 }],
    });

  test('a cue that is 10 s late still plays', async () => {
    expect(selectSteps(await simulateGapUntil(38_000), 'settling')).toContainEqual([1, 38]);
  });

  test('a cue that is 11 s late is dropped', async () => {
    expect(selectSteps(await simulateGapUntil(39_000), 'settling')).toEqual([
      [0, 0],
      [2, 45],
    ]);
  });
});

describe('the feel cue', () => {
  test('plays once at 2:00 when no slot is near', async () => {
    const output = await simulateWalk({ plannedMinutes: 30, spacing: 'sparse' });

    expect(getEventTimes(output, 'feelCue')).toEqual([2 * MINUTE]);
  });

  test('does not play when a sample arrived by 2:00', async () => {
    const heartSamples = [{ tMs: 2 * MINUTE, bpm: 80 }];

    expect(
      selectEvents(await simulateWalk({ plannedMinutes: 10, heartSamples }), 'feelCue'),
    ).toEqual([]);
  });

  test('waits for the main walk when 2:00 passes in a pause during settling', async () => {
    const actions = [
      { atMs: 10_000, type: 'pause' },
      { atMs: 210_000, type: 'resume' },
    ];
    const output = await simulateWalk({ plannedMinutes: 10, actions });

    expect(getEventTimes(output, 'feelCue')).toEqual([270_000]);
  });
});

describe('a slowDown cue', () => {
  const simulateHighRateFrom = (fromMs) =>
    simulateWalk({ plannedMinutes: 10, heartSamples: createHeartSamples(140, fromMs, MINUTE) });

  test('waits only for the clip that is playing', async () => {
    const [, playingCue, warning] = (await simulateHighRateFrom(9000)).playedCues;

    expect(playingCue.atMs).toBe(28_000);
    expect(warning).toMatchObject({
      kind: 'slowDown',
      atMs: 28_000 + getCue(playingCue.id).durationMs,
    });
  });

  test('goes before a cue that is due at the same time, which waits for it', async () => {
    const [, warning, dueCue] = (await simulateHighRateFrom(8000)).playedCues;

    expect(warning).toMatchObject({ kind: 'slowDown', atMs: 28_000 });
    expect(dueCue).toMatchObject({
      phase: 'settling',
      atMs: 28_000 + getCue(warning.id).durationMs,
    });
  });
});
