import { createStraightRoute } from '../../support/routes';
import {
  getToasts,
  launchPhone,
  MINUTE,
  readLastRecord,
  simulateWalk,
} from '../../support/walkHarness';

const endAt = (atMs) => ({ atMs, type: 'end' });
const getCalledMethods = (phone) => phone.services.healthStore.calls.map(({ method }) => method);

async function completeWalk(phone) {
  phone.application.walkController.startWalk(10, 'normal');
  await phone.services.clock.advanceBy(11 * MINUTE);
}

async function returnToForeground(phone) {
  phone.services.appLifecycle.setForeground(true);
  await phone.services.clock.advanceBy(0);
}

describe('the health store', () => {
  test('receives the workout with its route, then the planned minutes', async () => {
    const output = await simulateWalk({
      plannedMinutes: 10,
      routePoints: createStraightRoute(0, 40),
    });

    expect(output.healthCalls).toEqual([
      { method: 'writeWorkout', pointCount: 11 },
      { method: 'writeMindfulMinutes', minutes: 10 },
    ]);
    expect(output.walk.healthSaved).toBe(true);
  });

  test.each([
    [5 * MINUTE - 1, []],
    [5 * MINUTE, [5]],
    [6.5 * MINUTE, [6.5]],
  ])('after End at %i ms receives the mindful minutes %j', async (atMs, expectedMinutes) => {
    const { healthCalls } = await simulateWalk({ plannedMinutes: 20, actions: [endAt(atMs)] });

    expect(healthCalls.slice(1).map(({ minutes }) => minutes)).toEqual(expectedMinutes);
  });

  test('counts walking time to the first End when End also cuts the closing', async () => {
    const actions = [endAt(6 * MINUTE), endAt(7 * MINUTE)];

    expect((await simulateWalk({ plannedMinutes: 20, actions })).healthCalls[1].minutes).toBe(6);
  });

  test('receives nothing when healthWrite is off', async () => {
    const output = await simulateWalk({ plannedMinutes: 10, settings: { healthWrite: false } });

    expect(output).toMatchObject({ healthCalls: [], walk: { healthSaved: false } });
  });
});

describe('a walk that ends in the background', () => {
  async function completeLockedWalk() {
    const phone = await launchPhone();
    phone.services.appLifecycle.setForeground(false);
    await completeWalk(phone);
    return phone;
  }

  test('is not written yet', async () => {
    expect(getCalledMethods(await completeLockedWalk())).toEqual([]);
  });

  test('is written once, however often the app returns', async () => {
    const phone = await completeLockedWalk();
    phone.services.appLifecycle.setForeground(true);
    await returnToForeground(phone);

    expect(getCalledMethods(phone)).toEqual(['writeWorkout', 'writeMindfulMinutes']);
  });

  test('is not written when healthWrite is turned off first', async () => {
    const phone = await completeLockedWalk();
    phone.application.settings.updateSettings({ healthWrite: false });
    await returnToForeground(phone);

    expect(getCalledMethods(phone)).toEqual([]);
  });
});

describe('the mindful write, after a workout write during which', () => {
  async function completeWalkWithChange(applyChange) {
    const phone = await launchPhone();
    phone.services.healthStore.beforeWrite = async (method) => {
      if (method === 'writeWorkout') applyChange(phone);
    };
    await completeWalk(phone);
    return phone;
  }

  test('the phone was locked, waits for the foreground', async () => {
    const phone = await completeWalkWithChange(({ services }) =>
      services.appLifecycle.setForeground(false),
    );
    expect(getCalledMethods(phone)).toEqual(['writeWorkout']);

    await returnToForeground(phone);
    expect(getCalledMethods(phone)).toEqual(['writeWorkout', 'writeMindfulMinutes']);
  });

  test('healthWrite was turned off, is dropped', async () => {
    const phone = await completeWalkWithChange(({ application }) =>
      application.settings.updateSettings({ healthWrite: false }),
    );

    expect(getCalledMethods(phone)).toEqual(['writeWorkout']);
  });
});

test('a health write that never settles does not block the next walk', async () => {
  const phone = await launchPhone();
  const { healthStore } = phone.services;
  healthStore.beforeWrite = () => new Promise(() => {});
  await completeWalk(phone);
  healthStore.beforeWrite = async () => {};
  await completeWalk(phone);

  expect((await readLastRecord(phone)).walk.healthSaved).toBe(true);
});

describe('without the health permission', () => {
  async function completeWalkWithStatus(status) {
    const phone = await launchPhone();
    phone.services.permissions.statuses.health = status;
    await completeWalk(phone);
    return phone;
  }

  test('the walk is saved locally only', async () => {
    const phone = await completeWalkWithStatus('blocked');

    expect(getCalledMethods(phone)).toEqual([]);
    expect((await readLastRecord(phone)).walk).toMatchObject({
      status: 'finished',
      healthSaved: false,
    });
  });

  test('the toast shows once per install', async () => {
    const phone = await completeWalkWithStatus('blocked');
    expect(getToasts(phone)).toEqual(['healthPermissionRefused']);

    phone.kill();
    await phone.launch();
    await completeWalk(phone);
    expect(getToasts(phone)).toEqual([]);
  });

  test('a phone that has no health store shows no toast', async () => {
    expect(getToasts(await completeWalkWithStatus('unavailable'))).toEqual([]);
  });
});

describe('when the mindful write fails', () => {
  async function completeWalkWithFailure() {
    const phone = await launchPhone();
    phone.services.healthStore.beforeWrite = async (method) => {
      if (method === 'writeMindfulMinutes') throw new Error('HKErrorDatabaseInaccessible');
    };
    await completeWalk(phone);
    return phone;
  }

  test('the toast shows for the first failure only', async () => {
    const phone = await completeWalkWithFailure();
    expect(getToasts(phone)).toEqual(['healthWriteFailed']);

    phone.application.toasts.dismissToast('healthWriteFailed');
    await returnToForeground(phone);
    expect(getToasts(phone)).toEqual([]);
  });

  test('the retry does not write the workout again', async () => {
    const phone = await completeWalkWithFailure();
    phone.services.healthStore.beforeWrite = async () => {};
    await returnToForeground(phone);

    expect(getCalledMethods(phone)).toEqual(['writeWorkout', 'writeMindfulMinutes']);
  });
});

describe('statistics', () => {
  test.each([
    [5 * MINUTE - 1, '<5'],
    [5 * MINUTE, '5-15'],
    [15 * MINUTE - 1, '5-15'],
    [15 * MINUTE, '15-30'],
    [30 * MINUTE, '15-30'],
    [30 * MINUTE + 1, '>30'],
  ])('put a total time of %i ms in the bucket %s', async (totalMs, bucket) => {
    const output = await simulateWalk({ plannedMinutes: null, actions: [endAt(totalMs - 90_000)] });

    expect(output.statisticsPosts).toEqual([{ length: null, bucket, restCount: 0 }]);
  });

  test('count the rests', async () => {
    const rests = [70_000, 140_000].map((atMs) => ({ atMs, type: 'rest', minutes: 1 }));
    const actions = [{ atMs: MINUTE, type: 'pause' }, ...rests];

    expect((await simulateWalk({ plannedMinutes: 10, actions })).statisticsPosts[0].restCount).toBe(
      2,
    );
  });

  test('are not sent when the setting is off', async () => {
    const output = await simulateWalk({ plannedMinutes: 10, settings: { analytics: false } });

    expect(output.statisticsPosts).toEqual([]);
  });
});
