import { copyFileSync, cpSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { filterAudio, runProgram, type Audio } from '../audio/ffmpeg';
import {
  CLIP_BIT_RATE,
  CLIP_FORMAT,
  concatenateSamples,
  createSilence,
  PADDING_SECONDS,
  TARGET_LOUDNESS_LUFS,
} from './clipFormat';
import { computeHash } from './manifest';
import { VARIANT_PATH } from './paths';
import { convertToPhonemes } from './phonemes';
import { convertToPronunciation } from './pronunciation';

/** 125 words a minute, amplitude 70 of 200, and no pause after the clause. */
const ESPEAK_OPTIONS = ['-v', 'ko+calm', '-s', '125', '-a', '70', '-z', '--stdout'];
const CLAUSE_PAUSE_SECONDS = 0.45;
const WAV_HEADER_BYTE_COUNT = 44;
const INT16_FULL_SCALE = 2 ** 15;

/** Softens the formant synthesizer: warmer lows, less presence and sibilance, and a small room. */
const FILTER_GRAPH = [
  'highpass=f=80',
  'equalizer=f=250:t=q:w=1:g=1.5',
  'equalizer=f=3200:t=q:w=1.2:g=-3',
  'deesser=i=0.3',
  'lowpass=f=7500',
  'aecho=0.9:0.9:23|41|67:0.10|0.06|0.03',
].join(',');

function convertToClauses(text: string): string[] {
  return text.split(/(?<=,) /).map((clause) => convertToPhonemes(convertToPronunciation(clause)));
}

/** Changes with the pronunciation of `text` and with the voice settings. */
export function computeSynthesisHash(text: string): string {
  const voiceSettings = [
    readFileSync(VARIANT_PATH, 'utf8').split(/\r?\n/),
    ESPEAK_OPTIONS,
    CLAUSE_PAUSE_SECONDS,
    FILTER_GRAPH,
  ];
  const clipSettings = [CLIP_FORMAT, CLIP_BIT_RATE, TARGET_LOUDNESS_LUFS, PADDING_SECONDS];
  return computeHash(JSON.stringify([convertToClauses(text), voiceSettings, clipSettings]));
}

/** espeak-ng reads a variant only from its data directory, so this adds ours to a copy of it. */
function installVariant(workDirectory: string): void {
  const version = runProgram('espeak-ng', ['--version']).stdout.toString();
  const systemDataDirectory = /Data at: (.+)/.exec(version)?.[1];
  if (!systemDataDirectory) throw new Error(`espeak-ng names no data directory in "${version}"`);
  const dataDirectory = path.join(workDirectory, 'espeak-ng-data');
  cpSync(systemDataDirectory, dataDirectory, { recursive: true, dereference: true });
  copyFileSync(VARIANT_PATH, path.join(dataDirectory, 'voices/!v/calm'));
}

export function createSynthesizer(workDirectory: string) {
  installVariant(workDirectory);

  function synthesizeClause(phonemes: string): Float32Array {
    const args = ['--path', workDirectory, ...ESPEAK_OPTIONS, phonemes];
    const pcmBytes = runProgram('espeak-ng', args).stdout.subarray(WAV_HEADER_BYTE_COUNT);
    const pcmSamples = new Int16Array(new Uint8Array(pcmBytes).buffer);
    return Float32Array.from(pcmSamples, (sample) => sample / INT16_FULL_SCALE);
  }

  function synthesizeSpeech(text: string): Audio {
    const pause = createSilence(CLAUSE_PAUSE_SECONDS);
    const parts = convertToClauses(text).flatMap((clause) => [synthesizeClause(clause), pause]);
    return filterAudio({ ...CLIP_FORMAT, samples: concatenateSamples(parts) }, FILTER_GRAPH);
  }

  return { synthesizeSpeech };
}
