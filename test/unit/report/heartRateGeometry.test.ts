import * as fc from 'fast-check';

import {
  CHART_FRAME,
  createHeartRateGeometry,
} from '../../../src/screens/report/heartRateGeometry';
import { getReportFigures } from '../../../src/screens/report/reportFigures';
import { createHeartSamples } from '../../support/walkHarness';
import { createEndedRecord } from '../../support/walkRecords';

const FIVE_HOURS_MS = 5 * 3_600_000;

function createGeometry(heartSamples, durationMs = 600_000) {
  const record = createEndedRecord({ plannedMinutes: null, durationMs, heartSamples });
  return createHeartRateGeometry(record, getReportFigures(record).heartRate);
}

test.each([
  [15_000, 1],
  [15_001, 2],
])('samples %i ms apart make %i runs', (gapMs, expectedRunCount) => {
  const samples = [
    ...createHeartSamples(100, 0, 60_000),
    ...createHeartSamples(100, 60_000 + gapMs, 120_000),
  ];
  expect(createGeometry(samples).runs).toHaveLength(expectedRunCount);
});

test('a sample at the limit is drawn on the limit line', () => {
  const { runs, limitY } = createGeometry([{ tMs: 0, bpm: 120 }]);
  expect(runs[0][0].y).toBe(limitY);
});

test.each([1000, 20_000])(
  'a 5 h walk with a sample every %i ms draws at most 500 points',
  (periodMs) => {
    const samples = createHeartSamples(0, 0, FIVE_HOURS_MS, periodMs).map(({ tMs }, index) => ({
      tMs,
      bpm: 90 + ((index * 7) % 31),
    }));
    expect(createGeometry(samples, FIVE_HOURS_MS).runs.flat().length).toBeLessThanOrEqual(500);
  },
);

test('every one-second peak of a 5 h walk is drawn', () => {
  const samples = createHeartSamples(100, 0, FIVE_HOURS_MS);
  for (const [index, bpm] of [
    [1234, 150],
    [9001, 121],
    [17_999, 135],
  ])
    samples[index].bpm = bpm;
  const { runs, limitY } = createGeometry(samples, FIVE_HOURS_MS);
  expect(runs.flat().filter(({ y }) => y < limitY)).toHaveLength(3);
});

test('the line and the limit stay inside the frame', () => {
  const ratesArbitrary = fc.array(fc.integer({ min: 25, max: 240 }), { minLength: 1 });
  const property = fc.property(ratesArbitrary, (rates) => {
    const samples = rates.map((bpm, index) => ({ tMs: index * 1000, bpm }));
    const { runs, limitY } = createGeometry(samples, samples.at(-1).tMs);
    return [...runs.flat(), { x: 0, y: limitY }].every(
      ({ x, y }) => x >= 0 && x <= CHART_FRAME.width && y >= 0 && y <= CHART_FRAME.height,
    );
  });
  fc.assert(property, { seed: 1 });
});
