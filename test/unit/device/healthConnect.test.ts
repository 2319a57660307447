import {
  createHealthConnectPermission,
  createHealthConnectStore,
  openHealthConnectSettings,
} from '../../../src/device/android/healthConnect';
import { createHealthConnectSpy } from './spies/healthConnect';
import { createPoint, END, ROUTE, START, WALK } from './spies/healthData';

const ALL_TYPES = ['ExerciseSession', 'ExerciseRoute', 'MindfulnessSession'];

function createFixture(initialState) {
  const { healthConnect, state } = createHealthConnectSpy();
  Object.assign(state, initialState);
  const store = createHealthConnectStore(healthConnect);
  return { healthConnect, state, store, permission: createHealthConnectPermission(healthConnect) };
}

describe('workout', () => {
  it('is a walking session with its route', async () => {
    const { store, state } = createFixture({ grantedTypes: ALL_TYPES });
    await store.writeWorkout(ROUTE, START, END, WALK);
    expect(state.records).toMatchObject([
      {
        recordType: 'ExerciseSession',
        exerciseType: 79,
        startTime: '2027-01-10T08:00:00.000Z',
        endTime: '2027-01-10T08:10:00.000Z',
        exerciseRoute: {
          route: [
            { time: '2027-01-10T08:00:01.000Z', latitude: 37.5, longitude: 127 },
            { time: '2027-01-10T08:00:06.000Z', altitude: { value: 41, unit: 'meters' } },
          ],
        },
      },
    ]);
  });

  it('keeps a point without an altitude', async () => {
    const { store, state } = createFixture({ grantedTypes: ALL_TYPES });
    const point = createPoint(0, { altitudeM: null, altitudeAccuracyM: null });
    await store.writeWorkout([point, ...ROUTE], START, END, WALK);
    expect(state.records[0].exerciseRoute.route).toHaveLength(3);
  });

  it('is accepted when the last point lies at its end', async () => {
    const { store, state } = createFixture({ grantedTypes: ALL_TYPES });
    await store.writeWorkout([...ROUTE, createPoint(600_000)], START, END, WALK);
    expect(state.records[0].exerciseRoute.route).toHaveLength(2);
  });

  it('is saved without a route when the route permission is refused', async () => {
    const { store, state } = createFixture({ grantedTypes: ['ExerciseSession'] });
    await store.writeWorkout(ROUTE, START, END, WALK);
    expect(state.records[0]).not.toHaveProperty('exerciseRoute');
  });

  it('rejects when its permission is refused', async () => {
    const { store } = createFixture({ grantedTypes: [] });
    await expect(store.writeWorkout(ROUTE, START, END, WALK)).rejects.toThrow('not granted');
  });

  it('rejects without Health Connect', async () => {
    const { store } = createFixture({ sdkStatus: 1 });
    await expect(store.writeWorkout(ROUTE, START, END, WALK)).rejects.toThrow('not available');
  });
});

describe('mindful minutes', () => {
  it('run from the start of the walk', async () => {
    const { store, state } = createFixture({ grantedTypes: ALL_TYPES });
    await store.writeMindfulMinutes(5.5, WALK);
    expect(state.records).toMatchObject([
      {
        recordType: 'MindfulnessSession',
        startTime: '2027-01-10T08:00:00.000Z',
        endTime: '2027-01-10T08:05:30.000Z',
      },
    ]);
  });

  it('are skipped on a provider that does not grant them', async () => {
    const { store, state } = createFixture({ grantedTypes: ['ExerciseSession'] });
    await store.writeMindfulMinutes(10, WALK);
    expect(state.records).toEqual([]);
  });
});

it('stores one record of each type however often a walk is written', async () => {
  const { store, state } = createFixture({ grantedTypes: ALL_TYPES });
  for (let attempt = 0; attempt < 2; attempt++) {
    await store.writeWorkout(ROUTE, START, END, WALK);
    await store.writeMindfulMinutes(10, WALK);
  }
  const recordTypes = state.records.map(({ recordType }) => recordType);
  expect(recordTypes).toEqual(['ExerciseSession', 'MindfulnessSession']);
});

describe('permission', () => {
  it.each([1, 2])('is unavailable with SDK status %d', async (sdkStatus) => {
    expect(await createFixture({ sdkStatus }).permission.getStatus()).toBe('unavailable');
  });

  it('goes from requestable to granted for all three types', async () => {
    const { permission, state } = createFixture({});
    expect(await permission.getStatus()).toBe('requestable');
    expect(await permission.requestPermission()).toBe('granted');
    expect(state.grantedTypes).toEqual(ALL_TYPES);
  });

  it('is blocked after a refusal, until it is granted in the settings', async () => {
    const { permission, state } = createFixture({ acceptedTypes: [], isInitialized: true });
    expect(await permission.requestPermission()).toBe('blocked');
    state.grantedTypes = ['ExerciseSession'];
    expect(await permission.getStatus()).toBe('granted');
  });
});

it.each([
  [3, 1],
  [1, 0],
])('with SDK status %d, opens the settings %d times', async (sdkStatus, expectedCount) => {
  const { healthConnect } = createFixture({ sdkStatus });
  await openHealthConnectSettings(healthConnect);
  expect(healthConnect.openHealthConnectSettings).toHaveBeenCalledTimes(expectedCount);
});
