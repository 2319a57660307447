import { SECOND_MS } from '../../src/model/time';
import type { Clock } from '../../src/services/clock';
import type {
  HeartSensor,
  HeartSensorPairing,
  SensorSearch,
} from '../../src/services/heartSensorPairing';

export const PAIRING_SITUATIONS = [
  'sensorsNearby',
  'connectionFails',
  'noneNearby',
  'bluetoothOff',
  'permissionRefused',
  'unavailable',
  'watchAppInstalled',
] as const;
export type PairingSituation = (typeof PAIRING_SITUATIONS)[number];

export const STAND_IN_SENSORS: readonly HeartSensor[] = [
  { id: 'stand-in-watch', name: 'Forerunner 265' },
  { id: 'stand-in-strap', name: 'Polar H10 8C4F2A1B' },
  { id: 'stand-in-unnamed', name: '' },
];

export const STAND_IN_DISCOVERY_MS = 2 * SECOND_MS;
export const STAND_IN_SEARCH_MS = 6 * SECOND_MS;
export const STAND_IN_CONNECTION_MS = 2 * SECOND_MS;

export interface StandInPairing extends HeartSensorPairing {
  /** Applies to the next search or connection. The default is `sensorsNearby`. */
  setSituation(situation: PairingSituation): void;
}

function planSearch(situation: PairingSituation): [delayMs: number, search: SensorSearch][] {
  switch (situation) {
    case 'sensorsNearby':
    case 'connectionFails':
      return [
        [STAND_IN_DISCOVERY_MS, { status: 'searching', sensors: STAND_IN_SENSORS }],
        [STAND_IN_SEARCH_MS, { status: 'finished', sensors: STAND_IN_SENSORS }],
      ];
    case 'noneNearby':
    case 'watchAppInstalled':
      return [[STAND_IN_SEARCH_MS, { status: 'finished', sensors: [] }]];
    default:
      return [[1, { status: situation, sensors: [] }]];
  }
}

export function createStandInPairing(clock: Clock): StandInPairing {
  let situation: PairingSituation = 'sensorsNearby';

  return {
    setSituation(nextSituation) {
      situation = nextSituation;
    },
    searchSensors(onChange) {
      const timers = planSearch(situation).map(([delayMs, search]) =>
        clock.startTimeout(delayMs, () => onChange(search)),
      );
      return () => timers.forEach((cancelTimer) => cancelTimer());
    },
    verifySensor: (_sensorId, onResult) =>
      clock.startTimeout(STAND_IN_CONNECTION_MS, () => onResult(situation === 'sensorsNearby')),
    isWatchAppInstalled: async () => situation === 'watchAppInstalled',
  };
}
