import type { Audio, Loudness } from '../audio/ffmpeg';
import { LOOP_SAMPLE_COUNT, TARGET_LOUDNESS_LUFS } from './loopFormat';

const LOUDNESS_TOLERANCE_LU = 1;
const TRUE_PEAK_LIMIT_DB = -6;
/** In Gaussian noise, one step in 16,000 is over 4 times the RMS. */
const SEAM_STEP_RATIO_LIMIT = 4;
const SEAM_LEVEL_LIMIT_DB = 4;
/** Shorter than an AAC frame, so that an untrimmed priming frame fills it. */
const SEAM_WINDOW_SECONDS = 0.025;
const REFERENCE_WINDOW_SECONDS = 0.25;

export interface SeamMeasurements {
  /** The step from the last sample to the first, over the RMS of the steps nearby. Finds a click. */
  seamStepRatio: number;
  /** How far the level on either side differs from the level nearby. Finds a gap or a jump. */
  seamLevelDb: number;
}

export interface LoopMeasurements extends SeamMeasurements, Loudness {
  /** Per channel. */
  sampleCount: number;
}

function computeRms(values: Float32Array): number {
  return Math.sqrt(values.reduce((sum, value) => sum + value ** 2, 0) / values.length);
}

export function measureSeam({ samples, sampleRate, channelCount }: Audio): SeamMeasurements {
  const getLength = (seconds: number) => Math.round(seconds * sampleRate) * channelCount;
  const seamIndex = getLength(REFERENCE_WINDOW_SECONDS);
  const joined = Float32Array.from([
    ...samples.subarray(-seamIndex),
    ...samples.subarray(0, seamIndex),
  ]);

  const steps = joined.map((sample, index) => sample - (joined[index - channelCount] ?? sample));
  const seamSteps = steps.subarray(seamIndex, seamIndex + channelCount).map(Math.abs);

  const windowLength = getLength(SEAM_WINDOW_SECONDS);
  const levelDifferencesDb = [seamIndex - windowLength, seamIndex].map((startIndex) => {
    const windowRms = computeRms(joined.subarray(startIndex, startIndex + windowLength));
    return Math.abs(20 * Math.log10(windowRms / computeRms(joined)));
  });

  return {
    seamStepRatio: Math.max(...seamSteps) / computeRms(steps),
    seamLevelDb: Math.max(...levelDifferencesDb),
  };
}

/** Returns one message for each measurement that is out of range. */
export function findLoopErrors(loop: LoopMeasurements): string[] {
  const checks: [field: keyof LoopMeasurements, isValid: boolean, expected: string][] = [
    ['sampleCount', loop.sampleCount === LOOP_SAMPLE_COUNT, `${LOOP_SAMPLE_COUNT}`],
    ['seamStepRatio', loop.seamStepRatio < SEAM_STEP_RATIO_LIMIT, `under ${SEAM_STEP_RATIO_LIMIT}`],
    ['seamLevelDb', loop.seamLevelDb < SEAM_LEVEL_LIMIT_DB, `under ${SEAM_LEVEL_LIMIT_DB}`],
    ['truePeakDb', loop.truePeakDb < TRUE_PEAK_LIMIT_DB, `under ${TRUE_PEAK_LIMIT_DB}`],
    [
      'loudnessLufs',
      Math.abs(loop.loudnessLufs - TARGET_LOUDNESS_LUFS) <= LOUDNESS_TOLERANCE_LU,
      `${TARGET_LOUDNESS_LUFS} ± ${LOUDNESS_TOLERANCE_LU}`,
    ],
  ];
  return checks
    .filter(([, isValid]) => !isValid)
    .map(([field, , expected]) => `${field} is ${loop[field]}, expected ${expected}`);
}
