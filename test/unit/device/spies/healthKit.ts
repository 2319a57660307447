export const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
const ROUTE_TYPE = 'HKWorkoutRouteTypeIdentifier';
export const MINDFUL_TYPE = 'HKCategoryTypeIdentifierMindfulSession';

const AuthorizationStatus = { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 };

/** Follows the library's Swift modules, and HealthKit's rule for sync identifiers. */
export function createHealthKitSpy() {
  const state = {
    isAvailable: true,
    statuses: new Map(),
    /** What the user turns on in the next permission sheet. */
    acceptedTypes: [WORKOUT_TYPE, ROUTE_TYPE, MINDFUL_TYPE],
    routeError: null,
    samples: [],
  };

  function requireAuthorization(type) {
    if (state.statuses.get(type) !== AuthorizationStatus.sharingAuthorized) {
      throw new Error(`Not authorized to share ${type}`);
    }
  }

  function saveSample(sample, metadata) {
    requireAuthorization(sample.type);
    const identifier = metadata.HKMetadataKeySyncIdentifier ?? Symbol('unsynchronized');
    const version = metadata.HKMetadataKeySyncVersion;
    const stored = state.samples.find((other) => other.identifier === identifier);
    if (stored && stored.version >= version) return;
    state.samples = state.samples.filter((other) => other !== stored);
    state.samples.push(Object.assign(sample, { identifier, version }));
  }

  const healthKit = {
    AuthorizationStatus,
    WorkoutActivityType: { walking: 52 },
    CategoryValueNotApplicable: { notApplicable: 0 },
    isHealthDataAvailable: () => state.isAvailable,
    authorizationStatusFor: (type) => state.statuses.get(type) ?? AuthorizationStatus.notDetermined,
    async requestAuthorization({ toShare }) {
      for (const type of toShare) {
        const status = state.acceptedTypes.includes(type) ? 'sharingAuthorized' : 'sharingDenied';
        state.statuses.set(type, AuthorizationStatus[status]);
      }
      return true;
    },
    async saveWorkoutSample(activityType, _quantities, start, end, totals, metadata) {
      const workout = { type: WORKOUT_TYPE, activityType, start, end, totals, route: null };
      saveSample(workout, metadata);
      return {
        async saveWorkoutRoute(locations) {
          requireAuthorization(ROUTE_TYPE);
          if (state.routeError) throw state.routeError;
          if (!state.samples.includes(workout)) throw new Error('The workout is not saved');
          workout.route = locations;
          return true;
        },
      };
    },
    async saveCategorySample(type, value, start, end, metadata) {
      const sample = { type, value, start, end };
      saveSample(sample, metadata);
      return sample;
    },
  };
  return { healthKit, state };
}
