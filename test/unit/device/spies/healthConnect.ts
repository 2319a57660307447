// The library's own values. It cannot be imported in Node, because it imports React Native.
const constants = {
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  ExerciseType: { WALKING: 79 },
  MindfulnessSessionType: { MOVEMENT: 4 },
  DeviceType: { TYPE_PHONE: 2 },
  RecordingMethod: { RECORDING_METHOD_ACTIVELY_RECORDED: 1 },
};

function validateRoute({ startTime, endTime, exerciseRoute }) {
  const times = exerciseRoute.route.map(({ time }) => time);
  if (new Set(times).size < times.length) throw new Error('route times must be unique');
  if (times.some((time) => time < startTime || time >= endTime)) {
    throw new Error('route can not be out of parent time range');
  }
  for (const { altitude, horizontalAccuracy, verticalAccuracy } of exerciseRoute.route) {
    const lengths = [altitude, horizontalAccuracy, verticalAccuracy];
    if (lengths.some((length) => typeof length?.value !== 'number')) {
      throw new Error('Length is not valid');
    }
  }
}

/** Follows HealthConnectManager.kt and ReactExerciseSessionRecord.kt. */
export function createHealthConnectSpy() {
  const state = {
    sdkStatus: constants.SdkAvailabilityStatus.SDK_AVAILABLE,
    isInitialized: false,
    grantedTypes: [],
    /** What the user turns on in the next permission dialog. */
    acceptedTypes: ['ExerciseSession', 'ExerciseRoute', 'MindfulnessSession'],
    records: [],
  };

  function requireClient() {
    if (!state.isInitialized) throw new Error('Health Connect client is not initialized');
  }

  function requirePermission(recordType) {
    if (!state.grantedTypes.includes(recordType)) throw new Error(`${recordType} is not granted`);
  }

  async function getGrantedPermissions() {
    requireClient();
    return state.grantedTypes.map((recordType) => ({ accessType: 'write', recordType }));
  }

  const healthConnect = {
    ...constants,
    getGrantedPermissions,
    getSdkStatus: async () => state.sdkStatus,
    openHealthConnectSettings: jest.fn(),
    async initialize() {
      if (state.sdkStatus !== constants.SdkAvailabilityStatus.SDK_AVAILABLE) {
        throw new Error('Service not available');
      }
      state.isInitialized = true;
      return true;
    },
    async requestPermission(permissions) {
      requireClient();
      state.grantedTypes = permissions
        .map(({ recordType }) => recordType)
        .filter((recordType) => state.acceptedTypes.includes(recordType));
      return getGrantedPermissions();
    },
    async insertRecords(records) {
      requireClient();
      for (const record of records) {
        requirePermission(record.recordType);
        if (record.exerciseRoute) {
          requirePermission('ExerciseRoute');
          validateRoute(record);
        }
        const id = record.metadata.clientRecordId;
        const isStored = id && state.records.some(({ metadata }) => metadata.clientRecordId === id);
        if (!isStored) state.records.push(record);
      }
    },
  };
  return { healthConnect, state };
}
