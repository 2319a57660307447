import type { AudioFormat, Loudness } from '../audio/ffmpeg';

export const CLIP_FORMAT: AudioFormat = { sampleRate: 22_050, channelCount: 1 };
export const CLIP_BIT_RATE = 48_000;
export const TARGET_LOUDNESS_LUFS = -18;
/** At each end: Bluetooth drops the first syllable, and the tail is the release of the ducking. */
export const PADDING_SECONDS = 0.5;

const LOUDNESS_TOLERANCE_LU = 1;
const TRUE_PEAK_LIMIT_DB = -1.5;
const DURATION_LIMIT_MS = 8500;
/** -54 dBFS. */
const SILENCE_THRESHOLD = 0.002;

export interface ClipMeasurements extends Loudness {
  durationMs: number;
}

export function createSilence(seconds: number): Float32Array {
  return new Float32Array(Math.round(seconds * CLIP_FORMAT.sampleRate));
}

export function concatenateSamples(parts: Float32Array[]): Float32Array {
  return Float32Array.from(parts.flatMap((part) => [...part]));
}

/** Replaces the silence at each end with `PADDING_SECONDS` of it, so a second call changes nothing. */
export function padSpeech(samples: Float32Array): Float32Array {
  const isAudible = (sample: number) => Math.abs(sample) > SILENCE_THRESHOLD;
  const startIndex = samples.findIndex(isAudible);
  if (startIndex === -1) throw new Error('the clip is silent');
  const speech = samples.subarray(startIndex, samples.findLastIndex(isAudible) + 1);
  const padding = createSilence(PADDING_SECONDS);
  return concatenateSamples([padding, speech, padding]);
}

export function validateClip({ durationMs, loudnessLufs, truePeakDb }: ClipMeasurements): void {
  if (durationMs >= DURATION_LIMIT_MS) {
    throw new Error(`durationMs is ${durationMs}, expected under ${DURATION_LIMIT_MS}`);
  }
  if (!(Math.abs(loudnessLufs - TARGET_LOUDNESS_LUFS) <= LOUDNESS_TOLERANCE_LU)) {
    throw new Error(
      `loudnessLufs is ${loudnessLufs}, expected ${TARGET_LOUDNESS_LUFS} ± ${LOUDNESS_TOLERANCE_LU}`,
    );
  }
  if (!(truePeakDb < TRUE_PEAK_LIMIT_DB)) {
    throw new Error(`truePeakDb is ${truePeakDb}, expected under ${TRUE_PEAK_LIMIT_DB}`);
  }
}
