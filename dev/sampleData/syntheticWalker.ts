import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

import type { Position } from '../../src/model/walk';

export const STEPS_PER_SECOND = 1.55;

const SPEED_M_PER_S = 1.05;
const METERS_PER_DEGREE = 111_320;
/** Seoul Forest. */
const CENTER = { lat: 37.5444, lon: 127.0374 };
/** Bends per loop, and their depth as a fraction of the radius. */
const BENDS = [
  { count: 2, depth: 0.2 },
  { count: 3, depth: 0.15 },
  { count: 5, depth: 0.07 },
  { count: 8, depth: 0.03 },
  { count: 13, depth: 0.014 },
  { count: 29, depth: 0.004 },
];
/** The bends make the loop about this much longer than a circle. */
const LENGTH_FACTOR = 1.25;

/** An irregular loop, like a path around a park, walked once in `loopDurationS`. */
export function createSyntheticRoute(
  seed: number,
  loopDurationS: number,
): (walkedSeconds: number) => Position {
  const random = mersenne(seed);
  const drawAngle = () => (uniformInt(random, 0, 359) * Math.PI) / 180;
  const bends = BENDS.map((bend) => ({ ...bend, offset: drawAngle() }));
  const startAngle = drawAngle();
  const meanRadiusM = (SPEED_M_PER_S * loopDurationS) / (2 * Math.PI * LENGTH_FACTOR);
  const metersPerLongitude = METERS_PER_DEGREE * Math.cos((CENTER.lat * Math.PI) / 180);

  return (walkedSeconds) => {
    const angle = startAngle + (2 * Math.PI * walkedSeconds) / loopDurationS;
    const radiusM = bends.reduce(
      (sum, { count, depth, offset }) =>
        sum + meanRadiusM * depth * Math.sin(count * angle + offset),
      meanRadiusM,
    );
    return {
      lat: CENTER.lat + (0.8 * radiusM * Math.sin(angle)) / METERS_PER_DEGREE,
      lon: CENTER.lon + (1.2 * radiusM * Math.cos(angle)) / metersPerLongitude,
      accuracyM: 5,
      altitudeM: null,
      altitudeAccuracyM: null,
    };
  };
}

/** Drifts within 10 bpm of `meanBpm`. */
export function getSyntheticBpm(meanBpm: number, seconds: number): number {
  const drift = 5 * Math.sin(seconds / 97) + 3 * Math.sin(seconds / 29) + Math.sin(seconds / 7);
  return Math.round(meanBpm + drift);
}
