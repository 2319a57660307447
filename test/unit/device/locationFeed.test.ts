import { setImmediate as waitForPendingPromises } from 'node:timers/promises';

import { createLocationFeed } from '../../../src/device/locationFeed';
import { initializeI18n } from '../../../src/i18n/i18n';
import { createFakeAppLifecycle } from '../../fakes/fakeSystem';
import { createLocationSpy } from './spies/location';

const COORDS = { latitude: 37.5, longitude: 127, accuracy: 8, altitude: 41, altitudeAccuracy: 3 };

function createFixture(initialState = {}) {
  const appLifecycle = createFakeAppLifecycle();
  const spy = createLocationSpy(appLifecycle);
  Object.assign(spy.state, initialState);
  const feed = createLocationFeed({ ...spy, appLifecycle });
  const fixes = [];
  const subscribe = () => feed.subscribe((fix) => fixes.push(fix));
  return { ...spy, appLifecycle, fixes, subscribe };
}

async function deliverLocations(locations) {
  const { subscribe, runTask, fixes } = createFixture();
  subscribe();
  await runTask({ data: { locations } });
  return fixes;
}

beforeAll(() => initializeI18n('en-US'));

describe('updates', () => {
  it('overrides the defaults that would lose fixes', async () => {
    const { subscribe, state } = createFixture();
    subscribe();
    await waitForPendingPromises();
    expect(state.options).toMatchObject({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: 'Recording your route', killServiceOnDestroy: true },
    });
  });

  it('does not start without permission', async () => {
    const { subscribe, location } = createFixture({ isGranted: false });
    jest.spyOn(location, 'startLocationUpdatesAsync');
    subscribe();
    await waitForPendingPromises();
    expect(location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  it.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12])(
    'ends stopped when the stop comes %d microtasks after the start',
    async (microtaskCount) => {
      const { subscribe, state } = createFixture();
      await waitForPendingPromises();
      const unsubscribe = subscribe();
      for (let index = 0; index < microtaskCount; index++) await Promise.resolve();
      unsubscribe();
      await waitForPendingPromises();
      expect(state.options).toBeNull();
    },
  );

  it('ends started when a new walk follows a stop at once', async () => {
    const { subscribe, state } = createFixture();
    const unsubscribe = subscribe();
    await waitForPendingPromises();
    unsubscribe();
    subscribe();
    await waitForPendingPromises();
    expect(state.options).not.toBeNull();
  });

  it('retries a refused start when the app returns to the foreground', async () => {
    const { subscribe, state, appLifecycle } = createFixture();
    appLifecycle.setForeground(false);
    subscribe();
    await waitForPendingPromises();
    expect(state.options).toBeNull();
    appLifecycle.setForeground(true);
    await waitForPendingPromises();
    expect(state.options).not.toBeNull();
  });

  it('stops the task of a killed process at launch', async () => {
    const { state } = createFixture({ options: {} });
    await waitForPendingPromises();
    expect(state.options).toBeNull();
  });

  it('stops a task that runs without a walk', async () => {
    const { state, runTask } = createFixture();
    await waitForPendingPromises();
    state.options = {};
    await runTask({ data: { locations: [] } });
    await waitForPendingPromises();
    expect(state.options).toBeNull();
  });
});

describe('fixes', () => {
  it('emits each fix of a batch with a whole timestamp', async () => {
    const fixes = await deliverLocations([
      { coords: COORDS, timestamp: 1000.4 },
      { coords: COORDS, timestamp: 2000.6 },
    ]);
    const position = { lat: 37.5, lon: 127, accuracyM: 8, altitudeM: 41, altitudeAccuracyM: 3 };
    expect(fixes).toEqual([
      { ...position, epochMs: 1000 },
      { ...position, epochMs: 2001 },
    ]);
  });

  it.each([-1, 0, null])('treats an accuracy of %p as unusable', async (accuracy) => {
    const [fix] = await deliverLocations([{ coords: { ...COORDS, accuracy }, timestamp: 0 }]);
    expect(fix.accuracyM).toBe(Infinity);
  });

  it.each([-1, 0, null])('drops an altitude whose accuracy is %p', async (altitudeAccuracy) => {
    const coords = { ...COORDS, altitudeAccuracy };
    const [fix] = await deliverLocations([{ coords, timestamp: 0 }]);
    expect(fix).toMatchObject({ altitudeM: null, altitudeAccuracyM: null });
  });

  it.each([null, {}])('emits nothing for a task error with data %p', async (data) => {
    const { subscribe, runTask, fixes } = createFixture();
    subscribe();
    await runTask({ data, error: { code: 0, message: 'kCLErrorLocationUnknown' } });
    expect(fixes).toEqual([]);
  });
});
