export const START = new Date(Date.UTC(2027, 0, 10, 8, 0));
export const END = new Date(Date.UTC(2027, 0, 10, 8, 10));
export const WALK = { id: 'walk-1', startedAt: START.getTime(), distanceM: 640 };

export function createPoint(tMs, overrides = {}) {
  return {
    tMs,
    lat: 37.5,
    lon: 127,
    accuracyM: 8,
    altitudeM: 41,
    altitudeAccuracyM: 3,
    segmentIndex: 0,
    ...overrides,
  };
}

export const ROUTE = [createPoint(1000), createPoint(6000, { lat: 37.5001 })];
