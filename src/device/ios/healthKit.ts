import type * as HealthKit from '@kingstinct/react-native-healthkit';

import type { Clock } from '../../services/clock';
import type { HealthStore } from '../../services/healthStore';
import type { PermissionStatus } from '../../services/permissions';
import {
  type DatedRoutePoint,
  getMindfulRange,
  selectRoutePoints,
  validateRange,
} from '../healthRecords';
import type { PermissionProvider } from '../permissions';

const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
const ROUTE_TYPE = 'HKWorkoutRouteTypeIdentifier';
const MINDFUL_TYPE = 'HKCategoryTypeIdentifierMindfulSession';

/** Core Location marks an unknown course, speed or accuracy with a negative value. */
const UNKNOWN_VALUE = -1;

interface HealthKitDependencies {
  healthKit: typeof HealthKit;
  clock: Pick<Clock, 'getEpochMs'>;
}

function convertToLocation(point: DatedRoutePoint): HealthKit.LocationForSaving {
  return {
    date: point.date,
    latitude: point.lat,
    longitude: point.lon,
    horizontalAccuracy: point.accuracyM,
    altitude: point.altitudeM ?? 0,
    verticalAccuracy: point.altitudeAccuracyM ?? UNKNOWN_VALUE,
    course: UNKNOWN_VALUE,
    speed: UNKNOWN_VALUE,
  };
}

export function createHealthKitStore({ healthKit, clock }: HealthKitDependencies): HealthStore {
  function isGranted(type: HealthKit.ObjectTypeIdentifier): boolean {
    const status = healthKit.authorizationStatusFor(type);
    return status === healthKit.AuthorizationStatus.sharingAuthorized;
  }

  /**
   * A higher version replaces the stored sample, so a retry has a saved workout to attach its route
   * to. The library's types suggest `HKSyncIdentifier`, but these are the keys that HealthKit uses.
   */
  function createSyncMetadata(identifier: string) {
    return {
      HKMetadataKeySyncIdentifier: identifier,
      HKMetadataKeySyncVersion: clock.getEpochMs(),
    };
  }

  return {
    async writeWorkout(route, start, end, walk) {
      validateRange(start, end);
      const workout = await healthKit.saveWorkoutSample(
        healthKit.WorkoutActivityType.walking,
        [],
        start,
        end,
        { distance: walk.distanceM },
        createSyncMetadata(`${walk.id}:workout`),
      );
      const points = isGranted(ROUTE_TYPE) ? selectRoutePoints(route, start, end) : [];
      if (points.length > 0) await workout.saveWorkoutRoute(points.map(convertToLocation));
    },

    async writeMindfulMinutes(minutes, walk) {
      if (!isGranted(MINDFUL_TYPE)) return;
      const { start, end } = getMindfulRange(minutes, walk);
      const sample = await healthKit.saveCategorySample(
        MINDFUL_TYPE,
        healthKit.CategoryValueNotApplicable.notApplicable,
        start,
        end,
        createSyncMetadata(`${walk.id}:mindful`),
      );
      if (!sample) throw new Error(`saveCategorySample returned no sample for walk ${walk.id}`);
    },
  };
}

/** The status is that of the workout type. The route and mindful types are optional. */
export function createHealthKitPermission(healthKit: typeof HealthKit): PermissionProvider {
  async function getStatus(): Promise<PermissionStatus> {
    if (!healthKit.isHealthDataAvailable()) return 'unavailable';
    const status = healthKit.authorizationStatusFor(WORKOUT_TYPE);
    if (status === healthKit.AuthorizationStatus.notDetermined) return 'requestable';
    return status === healthKit.AuthorizationStatus.sharingAuthorized ? 'granted' : 'blocked';
  }

  return {
    getStatus,
    async requestPermission() {
      // This resolves to true whatever the user chose.
      await healthKit.requestAuthorization({ toShare: [WORKOUT_TYPE, ROUTE_TYPE, MINDFUL_TYPE] });
      return getStatus();
    },
  };
}
