import type * as HealthConnect from 'react-native-health-connect';

import type { HealthStore } from '../../services/healthStore';
import {
  type DatedRoutePoint,
  getMindfulRange,
  selectRoutePoints,
  validateRange,
} from '../healthRecords';
import type { PermissionProvider } from '../permissions';

const RECORD_TYPES = ['ExerciseSession', 'ExerciseRoute', 'MindfulnessSession'] as const;
type RecordType = (typeof RECORD_TYPES)[number];

/** The library requires an altitude, so an unknown one is 0 with an accuracy that voids it. */
const UNKNOWN_ALTITUDE_ACCURACY_M = 10_000;

type Library = typeof HealthConnect;

async function isAvailable(healthConnect: Library): Promise<boolean> {
  return (await healthConnect.getSdkStatus()) === healthConnect.SdkAvailabilityStatus.SDK_AVAILABLE;
}

/** Every other call rejects until `initialize` has resolved. */
async function initializeAndCheckAccess(
  healthConnect: Library,
  recordType: RecordType,
): Promise<boolean> {
  await healthConnect.initialize();
  return (await healthConnect.getGrantedPermissions()).some(
    (permission) => permission.accessType === 'write' && permission.recordType === recordType,
  );
}

function convertToLocation(point: DatedRoutePoint) {
  const createLength = (value: number) => ({ value, unit: 'meters' as const });
  return {
    time: point.date.toISOString(),
    latitude: point.lat,
    longitude: point.lon,
    horizontalAccuracy: createLength(point.accuracyM),
    altitude: createLength(point.altitudeM ?? 0),
    verticalAccuracy: createLength(point.altitudeAccuracyM ?? UNKNOWN_ALTITUDE_ACCURACY_M),
  };
}

export function createHealthConnectStore(healthConnect: Library): HealthStore {
  /** Health Connect keeps one record per `clientRecordId`, which makes a write idempotent. */
  function createRecordBase(clientRecordId: string, start: Date, end: Date) {
    return {
      startTime: start.toISOString(),
      endTime: end.toISOString(),
      metadata: {
        clientRecordId,
        clientRecordVersion: 1,
        recordingMethod: healthConnect.RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
        device: { type: healthConnect.DeviceType.TYPE_PHONE },
      },
    };
  }

  return {
    async writeWorkout(route, start, end, walk) {
      validateRange(start, end);
      // A route without its permission fails the whole record.
      const isRouteGranted = await initializeAndCheckAccess(healthConnect, 'ExerciseRoute');
      const points = isRouteGranted ? selectRoutePoints(route, start, end) : [];
      await healthConnect.insertRecords([
        {
          ...createRecordBase(`${walk.id}:workout`, start, end),
          recordType: 'ExerciseSession',
          exerciseType: healthConnect.ExerciseType.WALKING,
          ...(points.length > 0 && { exerciseRoute: { route: points.map(convertToLocation) } }),
        },
      ]);
    },

    async writeMindfulMinutes(minutes, walk) {
      // A provider that predates mindfulness records never grants this permission.
      if (!(await initializeAndCheckAccess(healthConnect, 'MindfulnessSession'))) return;
      const { start, end } = getMindfulRange(minutes, walk);
      await healthConnect.insertRecords([
        {
          ...createRecordBase(`${walk.id}:mindful`, start, end),
          recordType: 'MindfulnessSession',
          mindfulnessSessionType: healthConnect.MindfulnessSessionType.MOVEMENT,
        },
      ]);
    },
  };
}

/** The status is that of the exercise session. The route and mindfulness are optional. */
export function createHealthConnectPermission(healthConnect: Library): PermissionProvider {
  // Health Connect stops showing its dialog after two refusals and does not report it. A refusal
  // therefore counts as blocked until the next launch, which leads the user to its settings.
  let refusedStatus: 'requestable' | 'blocked' = 'requestable';

  async function getStatus() {
    if (!(await isAvailable(healthConnect))) return 'unavailable';
    const isGranted = await initializeAndCheckAccess(healthConnect, 'ExerciseSession');
    return isGranted ? 'granted' : refusedStatus;
  }

  return {
    getStatus,
    async requestPermission() {
      await healthConnect.requestPermission(
        RECORD_TYPES.map((recordType) => ({ accessType: 'write', recordType })),
      );
      refusedStatus = 'blocked';
      return getStatus();
    },
  };
}

export async function openHealthConnectSettings(healthConnect: Library): Promise<void> {
  // Without Health Connect, the library's call throws on a native thread and crashes the app.
  if (await isAvailable(healthConnect)) healthConnect.openHealthConnectSettings();
}
