// Every signal here has the period LOOP_SAMPLE_COUNT, so a mix of them loops without a crossfade.
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { LOOP_SAMPLE_COUNT, LOOP_SECONDS, SAMPLE_RATE } from './loopFormat';

export type Signal = Float32Array;
export type StereoSignal = [left: Signal, right: Signal];
/** Returns a uniformly distributed number from `minimum` to `maximum`. */
export type Random = (minimum: number, maximum: number) => number;

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  return (minimum, maximum) => minimum + (maximum - minimum) * uniformFloat64(generator);
}

export function createSignal(getSample: (index: number) => number): Signal {
  return new Float32Array(LOOP_SAMPLE_COUNT).map((_, index) => getSample(index));
}

function wrapIndex(index: number, length: number): number {
  return ((index % length) + length) % length;
}

/** Reads at any integer index; the signal repeats in both directions. */
export function getSample(signal: Signal, index: number): number {
  return signal[wrapIndex(index, signal.length)] ?? 0;
}

/** Adds an event in place. One that runs past the end continues at the start. */
export function addEvent(
  signal: Signal,
  startSeconds: number,
  durationSeconds: number,
  getValue: (seconds: number) => number,
): void {
  const startIndex = Math.round(startSeconds * SAMPLE_RATE);
  for (let offset = 0; offset < durationSeconds * SAMPLE_RATE; offset++) {
    const index = wrapIndex(startIndex + offset, signal.length);
    signal[index] = getSample(signal, index) + getValue(offset / SAMPLE_RATE);
  }
}

export function mixSignals(signals: Signal[]): Signal {
  return createSignal((index) =>
    signals.reduce((sum, signal) => sum + getSample(signal, index), 0),
  );
}

export function delaySignal(signal: Signal, seconds: number): Signal {
  const offset = Math.round(seconds * SAMPLE_RATE);
  return createSignal((index) => getSample(signal, index - offset));
}

/** Eases from 0 to 1 as `progress` does, with no slope at either end. */
export function computeSmoothstep(progress: number): number {
  const clamped = Math.min(Math.max(progress, 0), 1);
  return clamped * clamped * (3 - 2 * clamped);
}

/** Value noise from 0 to 1, with a new random value about every `intervalSeconds`. */
export function createEnvelope(random: Random, intervalSeconds: number): Signal {
  const values = new Float32Array(Math.round(LOOP_SECONDS / intervalSeconds)).map(() =>
    random(0, 1),
  );
  return createSignal((index) => {
    const position = (index / LOOP_SAMPLE_COUNT) * values.length;
    const valueIndex = Math.floor(position);
    const weight = computeSmoothstep(position - valueIndex);
    return (
      getSample(values, valueIndex) * (1 - weight) + getSample(values, valueIndex + 1) * weight
    );
  });
}

export interface NoiseBand {
  /** The centre frequency, the Q factor and the gain at a control value. */
  getFrequencyHz(control: number): number;
  qFactor: number;
  getGain(control: number): number;
}

/** White noise through a state-variable band-pass filter that follows `controlSignal`. */
export function createNoiseBand(random: Random, controlSignal: Signal, band: NoiseBand): Signal {
  const noise = createSignal(() => random(-1, 1));
  let bandState = 0;
  let lowState = 0;

  function filterSample(index: number): number {
    const control = getSample(controlSignal, index);
    const coefficient = Math.tan((Math.PI * band.getFrequencyHz(control)) / SAMPLE_RATE);
    const bandPass =
      (bandState + coefficient * (getSample(noise, index) - lowState)) /
      (1 + coefficient * (coefficient + 1 / band.qFactor));
    bandState = 2 * bandPass - bandState;
    lowState += 2 * coefficient * bandPass;
    return (bandPass / band.qFactor) * band.getGain(control);
  }

  // Filtering the last second first makes the state at the start equal to the state at the end.
  for (let index = -SAMPLE_RATE; index < 0; index++) filterSample(index);
  return createSignal(filterSample);
}
