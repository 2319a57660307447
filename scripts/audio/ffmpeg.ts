import { spawnSync } from 'node:child_process';

export interface AudioFormat {
  sampleRate: number;
  channelCount: number;
}

/** Interleaved samples in the range -1 to 1. */
export interface Audio extends AudioFormat {
  samples: Float32Array;
}

export interface Loudness {
  loudnessLufs: number;
  truePeakDb: number;
}

export function runProgram(program: string, args: string[], input?: Uint8Array) {
  const result = spawnSync(program, args, { input, maxBuffer: Infinity });
  if (result.status !== 0) {
    throw new Error(`${program} failed: ${result.error?.message ?? result.stderr}`);
  }
  return result;
}

function getPcmArguments({ sampleRate, channelCount }: AudioFormat): string[] {
  return ['-f', 'f32le', '-ar', String(sampleRate), '-ac', String(channelCount)];
}

function runFfmpegOnAudio(audio: Audio, args: string[]) {
  const { buffer, byteOffset, byteLength } = audio.samples;
  const input = new Uint8Array(buffer, byteOffset, byteLength);
  const inputArguments = [...getPcmArguments(audio), '-i', '-'];
  return runProgram('ffmpeg', ['-hide_banner', '-nostats', ...inputArguments, ...args], input);
}

function parsePcm(bytes: Uint8Array, { sampleRate, channelCount }: AudioFormat): Audio {
  // The copy aligns the data to four bytes, which a pooled Buffer does not guarantee.
  return { sampleRate, channelCount, samples: new Float32Array(new Uint8Array(bytes).buffer) };
}

export function decodeAudio(path: string, format: AudioFormat): Audio {
  const args = ['-v', 'error', '-i', path, ...getPcmArguments(format), '-'];
  return parsePcm(runProgram('ffmpeg', args).stdout, format);
}

export function filterAudio(audio: Audio, filterGraph: string): Audio {
  const { stdout } = runFfmpegOnAudio(audio, ['-af', filterGraph, ...getPcmArguments(audio), '-']);
  return parsePcm(stdout, audio);
}

/** Writes AAC-LC without a version tag or timestamp, so equal input gives an equal file. */
export function encodeAac(
  audio: Audio,
  bitRate: number,
  path: string,
  extraArguments: string[] = [],
): void {
  const codecArguments = ['-c:a', 'aac', '-b:a', String(bitRate), '-flags:a', '+bitexact'];
  const containerArguments = ['-fflags', '+bitexact', '-movflags', '+faststart'];
  runFfmpegOnAudio(audio, [
    ...codecArguments,
    ...containerArguments,
    ...extraArguments,
    '-y',
    path,
  ]);
}

/** Measures integrated loudness and true peak by EBU R 128. */
export function measureLoudness(audio: Audio): Loudness {
  const { stderr } = runFfmpegOnAudio(audio, ['-af', 'ebur128=peak=true', '-f', 'null', '-']);
  const summary = stderr.toString().split('Summary:').at(-1) ?? '';
  return {
    loudnessLufs: Number(/I:\s+(\S+)/.exec(summary)?.[1]),
    truePeakDb: Number(/Peak:\s+(\S+)/.exec(summary)?.[1]),
  };
}

export function normalizeLoudness(audio: Audio, targetLufs: number): Audio {
  const gain = 10 ** ((targetLufs - measureLoudness(audio).loudnessLufs) / 20);
  return { ...audio, samples: audio.samples.map((sample) => sample * gain) };
}
