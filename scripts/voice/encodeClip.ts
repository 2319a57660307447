import { SECOND_MS } from '../../src/model/time';
import {
  decodeAudio,
  encodeAac,
  filterAudio,
  measureLoudness,
  normalizeLoudness,
  type Audio,
} from '../audio/ffmpeg';
import {
  CLIP_BIT_RATE,
  CLIP_FORMAT,
  padSpeech,
  TARGET_LOUDNESS_LUFS,
  validateClip,
  type ClipMeasurements,
} from './clipFormat';

/** -3.7 dBFS, which leaves room for the overshoot of AAC. */
const LIMITER_FILTER = 'alimiter=limit=0.65:level=false';

/** Normalizes, pads and encodes synthesized or recorded speech, then measures the encoded file. */
export function encodeClip(speech: Audio, outputPath: string): ClipMeasurements {
  const limited = filterAudio(normalizeLoudness(speech, TARGET_LOUDNESS_LUFS), LIMITER_FILTER);
  const samples = padSpeech(limited.samples);
  encodeAac({ ...CLIP_FORMAT, samples }, CLIP_BIT_RATE, outputPath);

  const measurements = {
    durationMs: Math.round((samples.length / CLIP_FORMAT.sampleRate) * SECOND_MS),
    ...measureLoudness(decodeAudio(outputPath, CLIP_FORMAT)),
  };
  validateClip(measurements);
  return measurements;
}
