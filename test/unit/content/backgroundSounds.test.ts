import { statSync } from 'node:fs';
import path from 'node:path';
import { LOOP_SAMPLE_COUNT } from '../../../scripts/backgroundSound/loopFormat';
import { findLoopErrors, measureSeam } from '../../../scripts/backgroundSound/loopValidation';
import { BACKGROUND_SOUNDS } from '../../../src/model/sound';

const getByteCount = (name) =>
  statSync(path.join(__dirname, `../../../assets/sounds/${name}.m4a`)).size;

test('the loops take at most 2.5 MB together, silence included', () => {
  const byteCounts = [...BACKGROUND_SOUNDS, 'silence'].map(getByteCount);
  expect(byteCounts.reduce((sum, byteCount) => sum + byteCount)).toBeLessThanOrEqual(2_500_000);
});

describe('loop validation', () => {
  const sampleRate = 32_000;
  const validMeasurements = {
    sampleCount: LOOP_SAMPLE_COUNT,
    loudnessLufs: -28,
    truePeakDb: -12,
    seamStepRatio: 1,
    seamLevelDb: 1,
  };

  /** One second of a sine wave, which is seamless when `frequencyHz` is an integer. */
  const createTone = (frequencyHz) =>
    new Float32Array(sampleRate).map((_, index) =>
      Math.sin((2 * Math.PI * frequencyHz * index) / sampleRate),
    );
  const findSeamErrors = (samples) =>
    findLoopErrors({
      ...validMeasurements,
      ...measureSeam({ samples, sampleRate, channelCount: 1 }),
    });

  test('accepts a seamless loop', () => {
    expect(findSeamErrors(createTone(200))).toEqual([]);
  });

  test('reports a click at the seam', () => {
    expect(findSeamErrors(createTone(200.25))).toEqual([expect.stringContaining('seamStepRatio')]);
  });

  test('reports an untrimmed priming frame', () => {
    expect(findSeamErrors(createTone(200).fill(0, 0, 1024))).toEqual([
      expect.stringContaining('seamLevelDb'),
    ]);
  });

  test.each([
    ['sampleCount', LOOP_SAMPLE_COUNT + 1024],
    ['loudnessLufs', -26.9],
    ['loudnessLufs', -29.1],
    ['truePeakDb', -6],
  ])('reports %s of %d', (field, value) => {
    expect(findLoopErrors({ ...validMeasurements, [field]: value })).toEqual([
      expect.stringContaining(field),
    ]);
  });
});
