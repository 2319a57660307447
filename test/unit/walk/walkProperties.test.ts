import * as fc from 'fast-check';

import { CUES, getCue } from '../../../src/content/cues';
import { FOCUS_PHASES, SPACINGS, WALK_LENGTHS } from '../../../src/model/walk';
import {
  getEventTimes,
  MINUTE,
  SECOND,
  selectEvents,
  simulateWalk,
  sumSpanDurations,
} from '../../support/walkHarness';

const WALKS_PER_CASE = 3;
const OPEN_WALK_MS = 70 * MINUTE;
const SPACING_MS = { frequent: 30 * SECOND, normal: 60 * SECOND, sparse: 120 * SECOND };

const pausesArbitrary = fc.array(
  fc.record({
    walkedMs: fc.integer({ min: 1, max: 2 * MINUTE }),
    pausedMs: fc.integer({ min: 1, max: 2 * MINUTE }),
  }),
  { maxLength: 5 },
);

function createActions(pauses, plannedMinutes) {
  let atMs = 0;
  const actions = pauses.flatMap(({ walkedMs, pausedMs }) => [
    { atMs: (atMs += walkedMs), type: 'pause' },
    { atMs: (atMs += pausedMs), type: 'resume' },
  ]);
  return plannedMinutes === null ? [...actions, { atMs: OPEN_WALK_MS, type: 'end' }] : actions;
}

function convertToPhaseClock({ phaseSpans }, atMs) {
  const earlierSpans = phaseSpans.filter(({ startMs }) => startMs < atMs);
  return sumSpanDurations(
    earlierSpans.map((span) => ({ ...span, endMs: Math.min(span.endMs, atMs) })),
  );
}

const selectSlots = (output) =>
  selectEvents(output, 'cue', 'returnCue').filter(({ value }) =>
    FOCUS_PHASES.includes(getCue(value).phase),
  );

const getPoolKey = ({ phase, kind, step }) => `${phase}/${kind}/${step}`;

const cases = [...WALK_LENGTHS, null].flatMap((plannedMinutes, lengthIndex) =>
  SPACINGS.map((spacing, spacingIndex) => [
    plannedMinutes,
    spacing,
    lengthIndex * 3 + spacingIndex,
  ]),
);

describe.each(cases)(
  'walks of length %s, %s, with random pauses',
  (plannedMinutes, spacing, seed) => {
    const outputs = [];

    beforeAll(async () => {
      const samples = fc.sample(fc.tuple(fc.nat(), pausesArbitrary), {
        seed,
        numRuns: WALKS_PER_CASE,
      });
      for (const [walkSeed, pauses] of samples) {
        const actions = createActions(pauses, plannedMinutes);
        outputs.push(await simulateWalk({ plannedMinutes, spacing, seed: walkSeed, actions }));
      }
    });

    test('spans and pauses cover the elapsed time with no gap or overlap', () => {
      for (const output of outputs) {
        const resumeTimes = getEventTimes(output, 'resume');
        const pauses = getEventTimes(output, 'pause').map((startMs, index) => ({
          startMs,
          endMs: resumeTimes[index],
        }));
        const parts = [...output.phaseSpans, ...pauses].sort((a, b) => a.startMs - b.startMs);

        expect([...parts.map(({ startMs }) => startMs), output.walk.elapsedMs]).toEqual([
          0,
          ...parts.map(({ endMs }) => endMs),
        ]);
      }
    });

    test('no cue repeats until its pool is exhausted', () => {
      for (const { playedCues } of outputs) {
        const usedIdsByPool = new Map();
        for (const { id } of playedCues) {
          const poolKey = getPoolKey(getCue(id));
          const poolSize = CUES.filter((cue) => getPoolKey(cue) === poolKey).length;
          const usedIds = usedIdsByPool.get(poolKey) ?? [];
          expect(usedIds).not.toContain(id);
          usedIdsByPool.set(poolKey, usedIds.length + 1 === poolSize ? [] : [...usedIds, id]);
        }
      }
    });

    test('slots that no station separates are within 20% of the spacing', () => {
      for (const output of outputs) {
        const stationTimes = getEventTimes(output, 'station');
        const slots = selectSlots(output);
        expect(slots.length).toBeGreaterThanOrEqual(4);
        for (const [index, { atMs }] of slots.slice(1).entries()) {
          const previousMs = slots[index].atMs;
          if (stationTimes.some((timeMs) => previousMs < timeMs && timeMs < atMs)) continue;
          const intervalMs =
            convertToPhaseClock(output, atMs) - convertToPhaseClock(output, previousMs);
          expect(Math.abs(intervalMs - SPACING_MS[spacing])).toBeLessThanOrEqual(
            0.2 * SPACING_MS[spacing],
          );
        }
      }
    });

    test('no slot plays within 10 s before a station or the planned closing', () => {
      for (const output of outputs) {
        const closingMs = (plannedMinutes ?? Infinity) * MINUTE - 90 * SECOND;
        const stationTimes = getEventTimes(output, 'station').map((atMs) =>
          convertToPhaseClock(output, atMs),
        );
        const leadTimes = selectSlots(output).flatMap(({ atMs }) =>
          [...stationTimes, closingMs].map((timeMs) => timeMs - convertToPhaseClock(output, atMs)),
        );
        expect(leadTimes.filter((leadMs) => leadMs >= 0 && leadMs <= 10 * SECOND)).toEqual([]);
      }
    });

    test('the one feel cue is 10 s clear of every slot', () => {
      for (const output of outputs) {
        const feelTimes = getEventTimes(output, 'feelCue');
        expect(feelTimes).toHaveLength(1);
        const distances = selectSlots(output).map(({ atMs }) =>
          Math.abs(convertToPhaseClock(output, atMs) - convertToPhaseClock(output, feelTimes[0])),
        );
        expect(Math.min(...distances)).toBeGreaterThanOrEqual(10 * SECOND);
      }
    });
  },
);
