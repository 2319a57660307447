import {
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

const AIR: NoiseBand = {
  getFrequencyHz: (gust) => 170 + 330 * gust,
  qFactor: 1.1,
  getGain: (gust) => 0.5 + 0.7 * gust,
};
const RESONANCE: NoiseBand = {
  getFrequencyHz: (gust) => 380 + 520 * gust,
  qFactor: 5,
  getGain: (gust) => 0.1 + 0.6 * gust ** 2,
};
const LEAVES: NoiseBand = {
  getFrequencyHz: () => 3200,
  qFactor: 1,
  getGain: (rustle) => 0.005 + 0.14 * rustle,
};
/** A gust reaches the right ear later, so it seems to pass by. */
const GUST_DELAY_SECONDS = 0.5;

function renderChannel(random: Random, gusts: Signal): Signal {
  const flutter = createEnvelope(random, 0.09);
  const rustle = createSignal(
    (index) => getSample(gusts, index) ** 3 * (0.6 + 0.4 * getSample(flutter, index)),
  );
  return mixSignals([
    createNoiseBand(random, gusts, AIR),
    createNoiseBand(random, gusts, RESONANCE),
    createNoiseBand(random, rustle, LEAVES),
  ]);
}

export function renderWind(random: Random): StereoSignal {
  const slowGusts = createEnvelope(random, 6);
  const fastGusts = createEnvelope(random, 1.7);
  const gusts = createSignal(
    (index) => 0.75 * getSample(slowGusts, index) + 0.25 * getSample(fastGusts, index),
  );
  return [
    renderChannel(random, gusts),
    renderChannel(random, delaySignal(gusts, GUST_DELAY_SECONDS)),
  ];
}
