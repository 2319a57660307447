import { createHealthKitPermission, createHealthKitStore } from '../../../src/device/ios/healthKit';
import { createVirtualClock } from '../../fakes/virtualClock';
import { createPoint, END, ROUTE, START, WALK } from './spies/healthData';
import { createHealthKitSpy, MINDFUL_TYPE, WORKOUT_TYPE } from './spies/healthKit';

async function createFixture(initialState = {}) {
  const { healthKit, state } = createHealthKitSpy();
  Object.assign(state, initialState);
  const clock = createVirtualClock();
  const status = await createHealthKitPermission(healthKit).requestPermission();
  return { healthKit, state, clock, status, store: createHealthKitStore({ healthKit, clock }) };
}

describe('workout', () => {
  it('is a walk with its distance and route', async () => {
    const { store, state } = await createFixture();
    await store.writeWorkout(ROUTE, START, END, WALK);
    expect(state.samples).toMatchObject([
      {
        activityType: 52,
        start: START,
        end: END,
        totals: { distance: 640 },
        route: [
          { date: new Date(WALK.startedAt + 1000), latitude: 37.5, longitude: 127, altitude: 41 },
          { date: new Date(WALK.startedAt + 6000), latitude: 37.5001, horizontalAccuracy: 8 },
        ],
      },
    ]);
  });

  it('marks an unknown altitude as invalid', async () => {
    const { store, state } = await createFixture();
    const point = createPoint(0, { altitudeM: null, altitudeAccuracyM: null });
    await store.writeWorkout([point, ...ROUTE], START, END, WALK);
    expect(state.samples[0].route[0].verticalAccuracy).toBe(-1);
  });

  it('is saved without a route when the route type is refused', async () => {
    const { store, state } = await createFixture({ acceptedTypes: [WORKOUT_TYPE] });
    await store.writeWorkout(ROUTE, START, END, WALK);
    expect(state.samples).toMatchObject([{ route: null }]);
  });

  it('is saved without a route when the walk has none', async () => {
    const { store, state } = await createFixture();
    await store.writeWorkout([], START, END, WALK);
    expect(state.samples).toMatchObject([{ route: null }]);
  });

  it('is stored once, with its route, after a failed route is retried', async () => {
    const routeError = new Error('Protected health data is inaccessible');
    const { store, state, clock } = await createFixture({ routeError });
    await expect(store.writeWorkout(ROUTE, START, END, WALK)).rejects.toBe(routeError);
    state.routeError = null;
    await clock.advanceBy(1000);
    await store.writeWorkout(ROUTE, START, END, WALK);
    expect(state.samples.map(({ route }) => route.length)).toEqual([2]);
  });

  it('rejects when its type is refused', async () => {
    const { store } = await createFixture({ acceptedTypes: [] });
    await expect(store.writeWorkout(ROUTE, START, END, WALK)).rejects.toThrow('Not authorized');
  });

  it('rejects an empty time range', async () => {
    const { store } = await createFixture();
    await expect(store.writeWorkout([], START, START, WALK)).rejects.toThrow(RangeError);
  });
});

describe('mindful minutes', () => {
  it('are stored once, from the start of the walk', async () => {
    const { store, state, clock } = await createFixture();
    await store.writeMindfulMinutes(10, WALK);
    await clock.advanceBy(1000);
    await store.writeMindfulMinutes(10, WALK);
    expect(state.samples).toMatchObject([{ type: MINDFUL_TYPE, start: START, end: END }]);
  });

  it('do not replace the workout of the same walk', async () => {
    const { store, state } = await createFixture();
    await store.writeWorkout(ROUTE, START, END, WALK);
    await store.writeMindfulMinutes(10, WALK);
    expect(state.samples.map(({ type }) => type)).toEqual([WORKOUT_TYPE, MINDFUL_TYPE]);
  });

  it('are skipped when their type is refused', async () => {
    const { store, state } = await createFixture({ acceptedTypes: [WORKOUT_TYPE] });
    await store.writeMindfulMinutes(10, WALK);
    expect(state.samples).toEqual([]);
  });

  it('reject when the library resolves without a sample', async () => {
    const { store, healthKit } = await createFixture();
    healthKit.saveCategorySample = async () => undefined;
    await expect(store.writeMindfulMinutes(10, WALK)).rejects.toThrow('walk-1');
  });
});

describe('permission', () => {
  it('is requestable before the first request', async () => {
    const { healthKit } = createHealthKitSpy();
    expect(await createHealthKitPermission(healthKit).getStatus()).toBe('requestable');
  });

  it('is granted with the workout type alone', async () => {
    expect((await createFixture({ acceptedTypes: [WORKOUT_TYPE] })).status).toBe('granted');
  });

  it('is blocked after a refusal, although the request resolves to true', async () => {
    expect((await createFixture({ acceptedTypes: [] })).status).toBe('blocked');
  });

  it('is unavailable on a device without HealthKit', async () => {
    expect((await createFixture({ isAvailable: false })).status).toBe('unavailable');
  });
});
