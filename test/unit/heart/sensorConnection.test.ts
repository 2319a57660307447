import { PACKET_TIMEOUT_MS, RECONNECT_PERIOD_MS } from '../../../src/device/heart/sensorConnection';
import { PLATFORMS, SENSOR_ID } from './bluetoothSpy';
import { createHeartFixture } from './heartFixture';

describe.each(PLATFORMS)('a paired sensor on %s', (platform) => {
  async function connectFeed() {
    const fixture = createHeartFixture({ platform });
    const feed = fixture.subscribeToFeed();
    await fixture.clock.advanceBy(RECONNECT_PERIOD_MS);
    return { ...fixture, feed };
  }

  test('emits a rate with the elapsed time of its arrival', async () => {
    const { bluetooth, feed } = await connectFeed();
    bluetooth.sendPacket([0x06, 96]);
    expect(feed.samples).toEqual([{ tMs: RECONNECT_PERIOD_MS, bpm: 96 }]);
  });

  test('connects to the stored id without a scan or a permission request', async () => {
    const { bluetooth, requestBluetoothPermission } = await connectFeed();
    expect(bluetooth.library.connect.mock.calls).toEqual([[SENSOR_ID]]);
    expect(bluetooth.library.scan).not.toHaveBeenCalled();
    expect(requestBluetoothPermission).not.toHaveBeenCalled();
  });

  test.each([
    ['another peripheral', { peripheral: 'other-sensor' }],
    ['another characteristic', { characteristic: '2a19' }],
  ])('ignores a packet of %s', async (_name, overrides) => {
    const { bluetooth, feed } = await connectFeed();
    bluetooth.sendPacket([0x00, 96], overrides);
    expect(feed.samples).toEqual([]);
  });

  test('stays connected and emits nothing while skin contact is lost', async () => {
    const { bluetooth, clock, feed } = await connectFeed();
    for (let second = 0; second < 60; second++) {
      bluetooth.sendPacket([0x04, 0]);
      await clock.advanceBy(1000);
    }
    expect(feed.samples).toEqual([]);
    expect(bluetooth.library.disconnect).not.toHaveBeenCalled();
  });

  test.each([5_000, 29_000, 33_000, 600_000])(
    'reconnects after %d ms out of range',
    async (durationMs) => {
      const { bluetooth, clock } = await connectFeed();
      bluetooth.setInRange(false);
      await clock.advanceBy(durationMs);
      bluetooth.setInRange(true);
      await clock.advanceBy(RECONNECT_PERIOD_MS);
      expect(bluetooth.getConnection()).toBe('notifying');
    },
  );

  test('reconnects after Bluetooth is turned off and on', async () => {
    const { bluetooth, clock } = await connectFeed();
    bluetooth.setAdapterState('off');
    await clock.advanceBy(60_000);
    bluetooth.setAdapterState('on');
    await clock.advanceBy(RECONNECT_PERIOD_MS);
    expect(bluetooth.getConnection()).toBe('notifying');
    expect(bluetooth.library.connect).toHaveBeenCalledTimes(2);
  });

  test('replaces a connection that delivers no packet within the timeout', async () => {
    const { bluetooth, clock } = await connectFeed();
    await clock.advanceBy(PACKET_TIMEOUT_MS + RECONNECT_PERIOD_MS);
    expect(bluetooth.library.disconnect).toHaveBeenCalledTimes(1);
    expect(bluetooth.library.connect).toHaveBeenCalledTimes(2);
  });

  test.each(['checkState', 'connect', 'retrieveServices', 'startNotification'])(
    'retries after %s rejects',
    async (methodName) => {
      const { bluetooth, clock, subscribeToFeed } = createHeartFixture({ platform });
      bluetooth.library[methodName].mockRejectedValueOnce('Connection failed to start');
      subscribeToFeed();
      await clock.advanceBy(2 * RECONNECT_PERIOD_MS);
      expect(bluetooth.getConnection()).toBe('notifying');
    },
  );

  test('connects once a watch starts to offer the heart-rate service', async () => {
    const { bluetooth, clock, subscribeToFeed } = createHeartFixture({ platform });
    bluetooth.sensor.hasHeartRateService = false;
    subscribeToFeed();
    await clock.advanceBy(10_000);
    bluetooth.sensor.hasHeartRateService = true;
    await clock.advanceBy(PACKET_TIMEOUT_MS);
    expect(bluetooth.getConnection()).toBe('notifying');
  });

  test('never connects when the Bluetooth stack fails to start', async () => {
    const { bluetooth, clock, subscribeToFeed } = createHeartFixture({ platform });
    bluetooth.library.start.mockRejectedValue('No bluetooth support');
    subscribeToFeed();
    await clock.advanceBy(60_000);
    expect(bluetooth.library.connect).not.toHaveBeenCalled();
  });

  test('releases the connection, listeners and timer on unsubscribe', async () => {
    const { bluetooth, clock, feed } = await connectFeed();
    feed.unsubscribe();
    expect(bluetooth.getConnection()).toBe('disconnected');
    expect(bluetooth.getListenerCount()).toBe(0);
    expect(clock.getTimerCount()).toBe(0);
  });

  test('cancels a pending connection on unsubscribe', async () => {
    const { bluetooth, clock, subscribeToFeed } = createHeartFixture({ platform });
    bluetooth.setInRange(false);
    const feed = subscribeToFeed();
    await clock.advanceBy(RECONNECT_PERIOD_MS);
    feed.unsubscribe();
    bluetooth.setInRange(true);
    expect(bluetooth.getConnection()).toBe('disconnected');
  });

  test('does not connect after an unsubscribe during start-up', async () => {
    const { bluetooth, clock, subscribeToFeed } = createHeartFixture({ platform });
    subscribeToFeed().unsubscribe();
    await clock.advanceBy(60_000);
    expect(bluetooth.library.connect).not.toHaveBeenCalled();
  });

  test('starts the Bluetooth stack once across walks', async () => {
    const { bluetooth, clock, feed, subscribeToFeed } = await connectFeed();
    feed.unsubscribe();
    subscribeToFeed();
    await clock.advanceBy(0);
    expect(bluetooth.getConnection()).toBe('notifying');
    expect(bluetooth.library.start).toHaveBeenCalledTimes(1);
  });
});
