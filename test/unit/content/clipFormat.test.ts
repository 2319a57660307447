import {
  concatenateSamples,
  createSilence,
  padSpeech,
  validateClip,
} from '../../../scripts/voice/clipFormat';

describe('padSpeech', () => {
  const speech = Float32Array.of(0.5, 0, -0.5);
  const expected = concatenateSamples([createSilence(0.5), speech, createSilence(0.5)]);

  test('adds half a second of silence at each end', () => {
    expect(padSpeech(speech)).toEqual(expected);
  });

  test('shortens longer silence to half a second', () => {
    expect(padSpeech(concatenateSamples([createSilence(2), speech, createSilence(1)]))).toEqual(
      expected,
    );
  });

  test('leaves padded speech unchanged', () => {
    expect(padSpeech(expected)).toEqual(expected);
  });

  test('rejects a silent clip', () => {
    expect(() => padSpeech(createSilence(1))).toThrow('silent');
  });
});

describe('validateClip', () => {
  const measurements = { durationMs: 8499, loudnessLufs: -19, truePeakDb: -1.6 };

  test('accepts a clip just inside every limit', () => {
    expect(() => validateClip(measurements)).not.toThrow();
  });

  test.each([
    ['durationMs', 8500],
    ['loudnessLufs', -19.1],
    ['loudnessLufs', -16.9],
    ['loudnessLufs', NaN],
    ['truePeakDb', -1.5],
  ])('rejects %s of %d', (field, value) => {
    expect(() => validateClip({ ...measurements, [field]: value })).toThrow(field);
  });
});
