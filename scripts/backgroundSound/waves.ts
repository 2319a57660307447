import { LOOP_SECONDS } from './loopFormat';
import {
  addEvent,
  computeSmoothstep,
  createEnvelope,
  createNoiseBand,
  createSignal,
  delaySignal,
  getSample,
  mixSignals,
  type NoiseBand,
  type Random,
  type Signal,
  type StereoSignal,
} from './signal';

const SWELL: NoiseBand = {
  getFrequencyHz: (height) => 140 + 260 * height,
  qFactor: 0.7,
  getGain: (height) => 0.4 + 0.7 * height,
};
const BREAKER: NoiseBand = {
  getFrequencyHz: (height) => 500 + 700 * height,
  qFactor: 0.7,
  getGain: (height) => 0.03 + 0.45 * height ** 2,
};
const FOAM: NoiseBand = {
  getFrequencyHz: (amount) => 4200 - 1600 * amount,
  qFactor: 0.8,
  getGain: (amount) => 0.008 + 0.15 * amount,
};

/** About one wave for each slow breath. */
const WAVE_COUNT = 10;
const FOAM_DELAY_SECONDS = 1.3;
/** A wave runs along the shore, so it reaches the right ear later. */
const WAVE_DELAY_SECONDS = 0.3;

function createWaveHeights(random: Random): Signal {
  const heights = createSignal(() => 0);
  for (let waveIndex = 0; waveIndex < WAVE_COUNT; waveIndex++) {
    // No wave starts before 0 s, so the seam is in a trough, where a player's gap is least audible.
    const startSeconds = ((waveIndex + random(0, 0.3)) * LOOP_SECONDS) / WAVE_COUNT;
    const riseSeconds = random(2.2, 3.6);
    const fallSeconds = random(5, 7.5);
    const peakHeight = random(0.55, 1);
    addEvent(heights, startSeconds, riseSeconds + fallSeconds, (seconds) => {
      const rise = computeSmoothstep(seconds / riseSeconds);
      const fall = 1 - computeSmoothstep((seconds - riseSeconds) / fallSeconds);
      return peakHeight * rise * fall ** 2;
    });
  }
  return heights;
}

function renderChannel(random: Random, heights: Signal): Signal {
  const wash = delaySignal(heights, FOAM_DELAY_SECONDS);
  const bubbles = createEnvelope(random, 0.05);
  const foam = createSignal(
    (index) => getSample(wash, index) * (0.8 + 0.2 * getSample(bubbles, index)),
  );
  return mixSignals([
    createNoiseBand(random, heights, SWELL),
    createNoiseBand(random, heights, BREAKER),
    createNoiseBand(random, foam, FOAM),
  ]);
}

export function renderWaves(random: Random): StereoSignal {
  const heights = createWaveHeights(random);
  return [
    renderChannel(random, heights),
    renderChannel(random, delaySignal(heights, WAVE_DELAY_SECONDS)),
  ];
}
