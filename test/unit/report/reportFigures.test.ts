import * as fc from 'fast-check';

import { getReportFigures } from '../../../src/screens/report/reportFigures';
import { createStraightRoute } from '../../support/routes';
import { createEndedRecord } from '../../support/walkRecords';

test('a phase that the station interrupts has one total, in order of first appearance', () => {
  const { phaseTimes } = getReportFigures(createEndedRecord({ plannedMinutes: 20 }));
  expect(phaseTimes.map(({ phase, durationMs }) => [phase, durationMs / 1000])).toEqual([
    ['settling', 60],
    ['feet', 165],
    ['breathSteps', 165],
    ['body', 165],
    ['soundSight', 165],
    ['station', 60],
    ['lookAround', 165],
    ['hereNow', 165],
    ['closing', 90],
  ]);
});

test('total time excludes pauses', () => {
  const record = createEndedRecord({ plannedMinutes: 10, elapsedMs: 900_000 });
  expect(getReportFigures(record).totalMs).toBe(600_000);
});

test('stations, pauses and rests are counted from their events', () => {
  const record = createEndedRecord({ plannedMinutes: 20 });
  const types = [
    'pause',
    'restStart',
    'restEnd',
    'restStart',
    'restEnd',
    'restStart',
    'resume',
    'pause',
  ];
  record.events.push(...types.map((type) => ({ type, atMs: 700_000, value: null })));
  expect(getReportFigures(record).counts).toEqual({ stations: 1, pauses: 2, rests: 3 });
});

test('the heart-rate figures match the samples', () => {
  const ratesArbitrary = fc.array(fc.integer({ min: 25, max: 240 }), { minLength: 1 });
  const property = fc.property(ratesArbitrary, (rates) => {
    const heartSamples = rates.map((bpm, index) => ({ tMs: index * 1000, bpm }));
    expect(getReportFigures(createEndedRecord({ heartSamples })).heartRate).toEqual({
      minBpm: Math.min(...rates),
      averageBpm: Math.round(rates.reduce((sum, bpm) => sum + bpm, 0) / rates.length),
      maxBpm: Math.max(...rates),
    });
  });
  fc.assert(property, { seed: 1 });
});

test('a walk without samples has no heart-rate figures', () => {
  expect(getReportFigures(createEndedRecord()).heartRate).toBeNull();
});

test.each([
  [1, null],
  [2, 12],
])('with %i route points the distance is %s', (pointCount, expected) => {
  const routePoints = createStraightRoute(1, pointCount);
  expect(getReportFigures(createEndedRecord({ routePoints, distanceM: 12 })).distanceM).toBe(
    expected,
  );
});

test.each([
  [119_999, 'finished', 'veryShort'],
  [120_000, 'finished', null],
  [30_000, 'abandoned', 'interrupted'],
])('a walk of %i ms that is %s has the remark %s', (durationMs, status, expected) => {
  expect(getReportFigures(createEndedRecord({ durationMs, status })).remark).toBe(expected);
});
