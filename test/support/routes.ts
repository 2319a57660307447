const METERS_PER_DEGREE = 111_319.49;
const ORIGIN = { lat: 37.5, lon: 127 };
export const WALKING_SPEED_M_PER_S = 1.4;

export function createFix(seconds, northM, eastM = 0, accuracyM = 5) {
  return {
    tMs: seconds * 1000,
    lat: ORIGIN.lat + northM / METERS_PER_DEGREE,
    lon: ORIGIN.lon + eastM / METERS_PER_DEGREE / Math.cos((ORIGIN.lat * Math.PI) / 180),
    accuracyM,
    altitudeM: null,
    altitudeAccuracyM: null,
  };
}

/** One fix a second, due north at walking speed. */
export function createStraightRoute(fromSecond, toSecond, eastM = 0) {
  return Array.from({ length: toSecond - fromSecond + 1 }, (_, index) => {
    const seconds = fromSecond + index;
    return createFix(seconds, seconds * WALKING_SPEED_M_PER_S, eastM);
  });
}
