import * as fc from 'fast-check';

import { MINUTE, SECOND, sumSpanDurations } from '../support/walkHarness';
import { faultPlanArbitrary } from './faultPlan';
import { runFaultPlan } from './faultRun';

const WALK_COUNT = Number(process.env.FAULT_WALK_COUNT ?? 40);
const plans = fc.sample(faultPlanArbitrary, { seed: 2027, numRuns: WALK_COUNT, unbiased: true });
const results = [];

beforeAll(async () => {
  for (const plan of plans) results.push(await runFaultPlan(plan));
}, 30 * MINUTE);

/** The first plan whose result violates an invariant, so that a failure prints how to repeat it. */
function findViolation(isViolated) {
  const index = results.findIndex(isViolated);
  return index === -1 ? null : JSON.stringify({ index, plan: plans[index] });
}

test('the plans kill running walks, play cues and reach the health store', () => {
  expect(results.flatMap(({ lossPerKillMs }) => lossPerKillMs).length).toBeGreaterThan(
    WALK_COUNT / 4,
  );
  expect(results.flatMap(({ voices }) => voices).length).toBeGreaterThan(WALK_COUNT * 5);
  expect(results.flatMap(({ healthMethods }) => healthMethods).length).toBeGreaterThan(
    WALK_COUNT / 2,
  );
});

test('a kill loses at most 5 s of the time in which the app could write', () => {
  expect(
    findViolation(({ lossPerKillMs }) => lossPerKillMs.some((lossMs) => lossMs > 5 * SECOND)),
  ).toBeNull();
});

test('every walk ends, with spans that add up to its total time', () => {
  const isInconsistent = ({ walk, phaseSpans }) =>
    walk.endedAt === null || sumSpanDurations(phaseSpans) !== walk.phaseClockMs;

  expect(
    findViolation(({ records }) => records.length !== 1 || records.some(isInconsistent)),
  ).toBeNull();
});

test('cues never overlap', () => {
  const hasOverlap = ({ voices }) =>
    voices.some(({ startMs }, index) => startMs < voices[index - 1]?.endMs);

  expect(findViolation(hasOverlap)).toBeNull();
});

test('music is never ducked at two probes with no voice between them', () => {
  expect(findViolation((result) => result.longestSilentDuckingProbeCount > 1)).toBeNull();
});

test('no health record is sent twice, unless a kill lost the note that it was sent', () => {
  // In that one case the store's own merging by walk id leaves one record.
  const hasRepeat = ({ healthMethods, wasKilledWhileUnwritable }) =>
    new Set(healthMethods).size < healthMethods.length && !wasKilledWhileUnwritable;

  expect(findViolation(hasRepeat)).toBeNull();
});

test('statistics are posted at most once', () => {
  expect(findViolation(({ statisticsPostCount }) => statisticsPostCount > 1)).toBeNull();
});

test('every subscription, player, timer and service is released', () => {
  const heldResources = results.flatMap((result, index) =>
    Object.entries(result.heldResources).flatMap(([name, count]) =>
      count > 0 ? [{ index, name }] : [],
    ),
  );

  expect(heldResources).toEqual([]);
});
