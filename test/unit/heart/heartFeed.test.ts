import { MAX_MESSAGE_AGE_MS } from '../../../src/device/heart/appleWatch';
import { RECONNECT_PERIOD_MS } from '../../../src/device/heart/sensorConnection';
import { createVirtualClock } from '../../fakes/virtualClock';
import { createHeartFixture } from './heartFixture';
import { createWatchSpy } from './watchSpy';

const WATCH_ONLY = { useAppleWatch: true, sensorId: null };

async function subscribeToBothSources() {
  const fixture = createHeartFixture();
  const feed = fixture.subscribeToFeed({ useAppleWatch: true });
  await fixture.clock.advanceBy(RECONNECT_PERIOD_MS);
  return { ...fixture, feed };
}

test('makes no Bluetooth call at launch or in a walk without a paired sensor', async () => {
  const { bluetooth, clock, subscribeToFeed } = createHeartFixture();
  const feed = subscribeToFeed(WATCH_ONLY);
  await clock.advanceBy(60_000);
  feed.unsubscribe();
  expect(bluetooth.getCallCount()).toBe(0);
});

test('dates a watch sample by its measurement, not its arrival', async () => {
  const { watch, clock, subscribeToFeed } = createHeartFixture();
  const feed = subscribeToFeed(WATCH_ONLY);
  await clock.advanceBy(60_000);
  watch.sendHeartRate(101, 4000);
  expect(feed.samples).toEqual([{ tMs: 56_000, bpm: 101 }]);
});

test('ignores the watch when useAppleWatch is off', () => {
  const { watch, subscribeToFeed } = createHeartFixture();
  const feed = subscribeToFeed({ useAppleWatch: false, sensorId: null });
  watch.sendHeartRate(101);
  expect(feed.samples).toEqual([]);
});

test('ignores the watch after unsubscribe', () => {
  const { watch, subscribeToFeed } = createHeartFixture();
  const feed = subscribeToFeed(WATCH_ONLY);
  feed.unsubscribe();
  watch.sendHeartRate(101);
  expect(feed.samples).toEqual([]);
});

test('drops the stale samples that the library replays to its first listener', async () => {
  const clock = createVirtualClock();
  const watch = createWatchSpy(clock);
  watch.sendHeartRate(150);
  await clock.advanceBy(MAX_MESSAGE_AGE_MS);
  watch.sendHeartRate(90, MAX_MESSAGE_AGE_MS - 1);
  await clock.advanceBy(1);
  const feed = createHeartFixture({ clock, watch }).subscribeToFeed(WATCH_ONLY);
  await clock.advanceBy(0);
  expect(feed.getRates()).toEqual([90]);
});

test('keeps to the sensor when it delivers first, even after it drops out', async () => {
  const { bluetooth, watch, clock, feed } = await subscribeToBothSources();
  bluetooth.sendPacket([0x00, 80]);
  watch.sendHeartRate(140);
  bluetooth.setInRange(false);
  await clock.advanceBy(120_000);
  watch.sendHeartRate(141);
  expect(feed.getRates()).toEqual([80]);
});

test('keeps to the watch when it delivers first, and disconnects the sensor', async () => {
  const { bluetooth, watch, feed } = await subscribeToBothSources();
  watch.sendHeartRate(140);
  bluetooth.sendPacket([0x00, 80]);
  watch.sendHeartRate(141);
  expect(feed.getRates()).toEqual([140, 141]);
  expect(bluetooth.getConnection()).toBe('disconnected');
});

test('does not select the watch for a stale sample', async () => {
  const { bluetooth, watch, feed } = await subscribeToBothSources();
  watch.sendHeartRate(140, MAX_MESSAGE_AGE_MS + 1);
  bluetooth.sendPacket([0x00, 80]);
  expect(feed.getRates()).toEqual([80]);
});

test('does not select a sensor without skin contact', async () => {
  const { bluetooth, watch, feed } = await subscribeToBothSources();
  bluetooth.sendPacket([0x04, 80]);
  watch.sendHeartRate(140);
  expect(feed.getRates()).toEqual([140]);
});

test('selects the source anew for each walk', async () => {
  const { bluetooth, watch, feed, subscribeToFeed } = await subscribeToBothSources();
  bluetooth.sendPacket([0x00, 80]);
  feed.unsubscribe();
  const nextFeed = subscribeToFeed({ useAppleWatch: true });
  watch.sendHeartRate(140);
  expect(nextFeed.getRates()).toEqual([140]);
});
