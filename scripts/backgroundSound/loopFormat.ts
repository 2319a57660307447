import type { AudioFormat } from '../audio/ffmpeg';

export const SAMPLE_RATE = 32_000;
export const LOOP_FORMAT: AudioFormat = { sampleRate: SAMPLE_RATE, channelCount: 2 };
export const LOOP_BIT_RATE = 64_000;
/** 10 LU under the voice clips. */
export const TARGET_LOUDNESS_LUFS = -28;

/**
 * A loop is a whole number of AAC frames, so the encoder appends no silence. At 32 kHz a frame is
 * exactly 32 ms, so the MP4 edit list, which counts milliseconds, trims the priming frame exactly.
 */
export const AAC_FRAME_SAMPLE_COUNT = 1024;
/** Per channel. */
export const LOOP_SAMPLE_COUNT = 3000 * AAC_FRAME_SAMPLE_COUNT;
export const LOOP_SECONDS = LOOP_SAMPLE_COUNT / SAMPLE_RATE;
