import { createNotificationPermission } from '../../../src/device/android/notificationPermission';
import {
  createLocationPermission,
  createMotionPermission,
  createPermissions,
} from '../../../src/device/permissions';

describe('createPermissions', () => {
  function createFixture(status) {
    const provider = {
      getStatus: jest.fn().mockResolvedValue(status),
      requestPermission: jest.fn().mockResolvedValue('granted'),
    };
    const dependencies = {
      providers: { health: provider },
      openAppSettings: jest.fn().mockResolvedValue(undefined),
      openHealthSettings: jest.fn().mockResolvedValue(undefined),
    };
    return { ...dependencies, provider, permissions: createPermissions(dependencies) };
  }

  it('returns the result of the prompt', async () => {
    const { permissions } = createFixture('requestable');
    expect(await permissions.requestPermission('health')).toBe('granted');
  });

  it.each(['granted', 'blocked', 'unavailable'])('does not prompt when %s', async (status) => {
    const { permissions, provider } = createFixture(status);
    expect(await permissions.requestPermission('health')).toBe(status);
    expect(provider.requestPermission).not.toHaveBeenCalled();
  });

  it.each(['getStatus', 'requestPermission'])('is unavailable when %s rejects', async (method) => {
    const { permissions, provider } = createFixture('requestable');
    provider[method].mockRejectedValue(new Error('native failure'));
    expect(await permissions[method]('health')).toBe('unavailable');
  });

  it.each([
    ['health', 'openHealthSettings'],
    ['location', 'openAppSettings'],
    ['bluetooth', 'openAppSettings'],
  ])('opens the settings for %s with %s', async (kind, expectedFunction) => {
    const fixture = createFixture('blocked');
    await fixture.permissions.openSystemSettings(kind);
    expect(fixture[expectedFunction]).toHaveBeenCalledTimes(1);
  });

  it('resolves when the settings cannot be opened', async () => {
    const { permissions, openAppSettings } = createFixture('blocked');
    openAppSettings.mockRejectedValue(new Error('no activity'));
    await expect(permissions.openSystemSettings('motion')).resolves.toBeUndefined();
  });
});

describe('Expo permissions', () => {
  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'requestable'],
    [{ granted: false, canAskAgain: false }, 'blocked'],
  ])('maps %j to %s', async (response, expectedStatus) => {
    const provider = createLocationPermission({
      getForegroundPermissionsAsync: async () => response,
      requestForegroundPermissionsAsync: async () => response,
    });
    expect(await provider.getStatus()).toBe(expectedStatus);
    expect(await provider.requestPermission()).toBe(expectedStatus);
  });

  it.each([
    [true, 'granted'],
    [false, 'unavailable'],
  ])('with pedometer availability %s, motion is %s', async (isAvailable, expectedStatus) => {
    const provider = createMotionPermission({
      isAvailableAsync: async () => isAvailable,
      getPermissionsAsync: async () => ({ granted: true, canAskAgain: true }),
    });
    expect(await provider.getStatus()).toBe(expectedStatus);
  });
});

describe('Android notifications', () => {
  function createProvider(apiLevel, result) {
    let isGranted = false;
    const permissionsAndroid = {
      check: async () => isGranted,
      async request() {
        isGranted = result === 'granted';
        return result;
      },
    };
    return createNotificationPermission({ permissionsAndroid, apiLevel });
  }

  it.each([
    [32, 'unavailable'],
    [33, 'requestable'],
  ])('at API level %d start as %s', async (apiLevel, expectedStatus) => {
    expect(await createProvider(apiLevel).getStatus()).toBe(expectedStatus);
  });

  it.each([
    ['granted', 'granted'],
    ['denied', 'requestable'],
    ['never_ask_again', 'blocked'],
  ])('after the result %s stay %s', async (result, expectedStatus) => {
    const provider = createProvider(33, result);
    expect(await provider.requestPermission()).toBe(expectedStatus);
    expect(await provider.getStatus()).toBe(expectedStatus);
  });
});
