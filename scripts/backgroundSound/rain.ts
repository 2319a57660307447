import { LOOP_SECONDS } from './loopFormat';
import {
  addEvent,
  createEnvelope,
  createNoiseBand,
  mixSignals,
  type NoiseBand,
  type Random,
  type Signal,
  type StereoSignal,
} from './signal';

const DISTANT_RAIN: NoiseBand = {
  getFrequencyHz: () => 450,
  qFactor: 0.5,
  getGain: (intensity) => 0.16 + 0.05 * intensity,
};
const HISS: NoiseBand = {
  getFrequencyHz: (intensity) => 2000 + 700 * intensity,
  qFactor: 0.7,
  getGain: (intensity) => 0.06 + 0.04 * intensity,
};

interface DropLayer {
  dropsPerSecond: number;
  maximumAmplitude: number;
  frequencyRangeHz: [minimum: number, maximum: number];
  /** Cycles until a drop decays to 1/e. More of them sound like a pitch rather than a tap. */
  decayCycleCount: number;
}

const DROP_LAYERS: DropLayer[] = [
  {
    dropsPerSecond: 450,
    maximumAmplitude: 0.13,
    frequencyRangeHz: [1500, 6500],
    decayCycleCount: 1.5,
  },
  { dropsPerSecond: 22, maximumAmplitude: 0.24, frequencyRangeHz: [600, 2600], decayCycleCount: 2 },
  { dropsPerSecond: 2, maximumAmplitude: 0.1, frequencyRangeHz: [900, 2400], decayCycleCount: 12 },
];
/** After this many time constants a drop is 60 dB down. */
const DROP_TIME_CONSTANT_COUNT = 7;

function addDrop(random: Random, [left, right]: StereoSignal, layer: DropLayer): void {
  const startSeconds = random(0, LOOP_SECONDS);
  const frequencyHz = random(...layer.frequencyRangeHz);
  const decaySeconds = layer.decayCycleCount / frequencyHz;
  // Cubed, because most drops fall far away.
  const amplitude = layer.maximumAmplitude * random(0, 1) ** 3;
  const panAngle = random(0, Math.PI / 2);

  const getValue = (seconds: number) =>
    amplitude * Math.exp(-seconds / decaySeconds) * Math.sin(2 * Math.PI * frequencyHz * seconds);
  const durationSeconds = DROP_TIME_CONSTANT_COUNT * decaySeconds;
  addEvent(
    left,
    startSeconds,
    durationSeconds,
    (seconds) => Math.cos(panAngle) * getValue(seconds),
  );
  addEvent(
    right,
    startSeconds,
    durationSeconds,
    (seconds) => Math.sin(panAngle) * getValue(seconds),
  );
}

function renderNoise(random: Random, intensity: Signal): Signal {
  return mixSignals([DISTANT_RAIN, HISS].map((band) => createNoiseBand(random, intensity, band)));
}

export function renderRain(random: Random): StereoSignal {
  const intensity = createEnvelope(random, 8);
  const channels: StereoSignal = [renderNoise(random, intensity), renderNoise(random, intensity)];
  for (const layer of DROP_LAYERS) {
    for (let dropIndex = 0; dropIndex < layer.dropsPerSecond * LOOP_SECONDS; dropIndex++) {
      addDrop(random, channels, layer);
    }
  }
  return channels;
}
