import { encodeAac, type Audio } from '../audio/ffmpeg';
import { AAC_FRAME_SAMPLE_COUNT, LOOP_BIT_RATE, LOOP_SAMPLE_COUNT } from './loopFormat';

const REPEAT_FILTER = `aloop=loop=2:size=${LOOP_SAMPLE_COUNT},asetpts=N-${LOOP_SAMPLE_COUNT}`;
const DROP_FILTER = `noise=amount=0:drop='not(between(pts,${-AAC_FRAME_SAMPLE_COUNT},${LOOP_SAMPLE_COUNT - 1}))'`;
/** With substitution the decoder invents the noise, and the two sides of the seam do not match. */
const NO_NOISE_SUBSTITUTION = ['-aac_pns', '0'];

/**
 * The encoder treats the edges of its input as transients, and its rate control takes seconds to
 * settle. So this encodes three repeats and keeps the packets of the middle one, with the one
 * priming frame before it that a decoder needs and the edit list trims.
 */
export function encodeLoop(loop: Audio, outputPath: string): void {
  const loopArguments = ['-af', REPEAT_FILTER, ...NO_NOISE_SUBSTITUTION, '-bsf:a', DROP_FILTER];
  encodeAac(loop, LOOP_BIT_RATE, outputPath, loopArguments);
}
