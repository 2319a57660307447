import { statSync } from 'node:fs';
import path from 'node:path';
import { BACKGROUND_SOUNDS, type BackgroundSound } from '../../src/model/sound';
import {
  decodeAudio,
  encodeAac,
  measureLoudness,
  normalizeLoudness,
  type Audio,
} from '../audio/ffmpeg';
import { encodeLoop } from './encodeLoop';
import {
  AAC_FRAME_SAMPLE_COUNT,
  LOOP_BIT_RATE,
  LOOP_FORMAT,
  SAMPLE_RATE,
  TARGET_LOUDNESS_LUFS,
} from './loopFormat';
import { findLoopErrors, measureSeam, type LoopMeasurements } from './loopValidation';
import { renderRain } from './rain';
import { createRandom, getSample, type Random, type StereoSignal } from './signal';
import { renderWaves } from './waves';
import { renderWind } from './wind';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/sounds');
const RANDOM_SEED = 1_234_567;
/** The quantization noise of the encoder adds about this much loudness. */
const ENCODER_GAIN_LU = 0.8;
/** 10.24 s. Each repeat wakes the player, and silence costs few bytes. */
const SILENCE_SAMPLE_COUNT = 320 * AAC_FRAME_SAMPLE_COUNT;

const RENDERERS: Record<BackgroundSound, (random: Random) => StereoSignal> = {
  wind: renderWind,
  rain: renderRain,
  waves: renderWaves,
};

function interleaveChannels([left, right]: StereoSignal): Audio {
  const samples = new Float32Array(2 * left.length).map((_, index) =>
    getSample(index % 2 === 0 ? left : right, Math.floor(index / 2)),
  );
  return { ...LOOP_FORMAT, samples };
}

function measureLoop(loopPath: string): LoopMeasurements {
  const decoded = decodeAudio(loopPath, LOOP_FORMAT);
  const sampleCount = decoded.samples.length / decoded.channelCount;
  return { sampleCount, ...measureLoudness(decoded), ...measureSeam(decoded) };
}

function generateLoop(sound: BackgroundSound): void {
  const loopPath = path.join(OUTPUT_DIRECTORY, `${sound}.m4a`);
  const audio = interleaveChannels(RENDERERS[sound](createRandom(RANDOM_SEED)));
  encodeLoop(normalizeLoudness(audio, TARGET_LOUDNESS_LUFS - ENCODER_GAIN_LU), loopPath);

  const measurements = measureLoop(loopPath);
  console.log(sound, { byteCount: statSync(loopPath).size, ...measurements });
  for (const message of findLoopErrors(measurements)) {
    console.error(`${sound}: ${message}`);
    process.exitCode = 1;
  }
}

function generateSilence(): void {
  const samples = new Float32Array(SILENCE_SAMPLE_COUNT);
  const silencePath = path.join(OUTPUT_DIRECTORY, 'silence.m4a');
  encodeAac({ sampleRate: SAMPLE_RATE, channelCount: 1, samples }, LOOP_BIT_RATE, silencePath);
}

generateSilence();
BACKGROUND_SOUNDS.forEach(generateLoop);
