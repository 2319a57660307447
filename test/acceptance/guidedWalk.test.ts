import { getCue } from '../../src/content/cues';
import { FOCUS_PHASES } from '../../src/model/walk';
import {
  createHeartSamples,
  getEventTimes,
  getIntervals,
  getWalkState,
  MINUTE,
  readLastRecord,
  SECOND,
  selectEvents,
  selectSpans,
  simulateWalk,
  startWalk,
} from '../support/walkHarness';

test('Start plays and shows a settling cue at once', async () => {
  const phone = await startWalk({ plannedMinutes: 10 });

  const [clip] = phone.getPlayedClips();
  expect(clip).toMatchObject({ startMs: 0, cue: { phase: 'settling', step: 0 } });
  expect(getWalkState(phone).cue).toBe(clip.cue);
});

describe('a completed 10 min walk', () => {
  test('has 60 s of settling, six equal focus phases, no station and 90 s of closing', async () => {
    const { phaseSpans } = await simulateWalk({ plannedMinutes: 10 });

    expect(phaseSpans.map(({ phase, startMs, endMs }) => [phase, endMs - startMs])).toEqual([
      ['settling', 60 * SECOND],
      ...FOCUS_PHASES.map((phase) => [phase, 75 * SECOND]),
      ['closing', 90 * SECOND],
    ]);
  });

  test('is listed in History', async () => {
    const phone = await startWalk({ plannedMinutes: 10 });
    await phone.services.clock.advanceBy(10 * MINUTE);

    expect(await phone.application.walkArchive.listWalks(10)).toMatchObject([
      { status: 'finished', plannedMinutes: 10, phaseClockMs: 10 * MINUTE },
    ]);
  });
});

test('a 20 min walk has one 60 s station that starts at 10.25 min', async () => {
  const output = await simulateWalk({ plannedMinutes: 20 });

  expect(selectSpans(output, 'station')).toEqual([[10.25 * MINUTE, 11.25 * MINUTE]]);
});

test('an open walk logs a station event at 15 min', async () => {
  const actions = [{ atMs: 17 * MINUTE, type: 'end' }];
  const output = await simulateWalk({ plannedMinutes: null, actions });

  expect(getEventTimes(output, 'station')).toEqual([15 * MINUTE]);
});

test('sparse cues in the main walk are 96 to 144 s apart', async () => {
  const output = await simulateWalk({ plannedMinutes: 10, spacing: 'sparse' });

  const slotTimes = selectEvents(output, 'cue', 'returnCue')
    .filter(({ value }) => FOCUS_PHASES.includes(getCue(value).phase))
    .map(({ atMs }) => atMs);
  expect(slotTimes.length).toBeGreaterThanOrEqual(4);
  expect(Math.min(...getIntervals(slotTimes))).toBeGreaterThanOrEqual(96 * SECOND);
  expect(Math.max(...getIntervals(slotTimes))).toBeLessThanOrEqual(144 * SECOND);
});

test('140 bpm plays a slowDown cue after 20 s, and no second one within 3 min', async () => {
  const heartSamples = createHeartSamples(140, 0, 10 * MINUTE);
  const { playedCues } = await simulateWalk({ plannedMinutes: 10, heartSamples });

  const times = playedCues.filter(({ kind }) => kind === 'slowDown').map(({ atMs }) => atMs);
  expect(times).toHaveLength(3);
  expect(times[0]).toBe(20 * SECOND);
  expect(Math.min(...getIntervals(times))).toBeGreaterThanOrEqual(3 * MINUTE);
});

describe('a 1 min rest', () => {
  async function completeRest() {
    const phone = await startWalk();
    phone.application.walkController.pauseWalk();
    phone.application.walkController.startRest(1);
    await phone.services.clock.advanceBy(MINUTE);
    return phone;
  }

  test('has 6 breath cycles of 4 s in and 6 s out', async () => {
    const phone = await completeRest();

    const getTurnSeconds = (direction) =>
      phone.services.haptics.played
        .filter(({ kind }) => kind === direction)
        .map(({ monotonicMs }) => monotonicMs / SECOND);
    expect(getTurnSeconds('inhale')).toEqual([0, 10, 20, 30, 40, 50]);
    expect(getTurnSeconds('exhale')).toEqual([4, 14, 24, 34, 44, 54]);
  });

  test('returns to Pause', async () => {
    expect(getWalkState(await completeRest()).status).toBe('paused');
  });

  test('is stored as one rest', async () => {
    const record = await readLastRecord(await completeRest());

    expect(selectEvents(record, 'restStart', 'restEnd')).toEqual([
      { type: 'restStart', atMs: 0, value: '1' },
      { type: 'restEnd', atMs: MINUTE, value: null },
    ]);
  });
});
