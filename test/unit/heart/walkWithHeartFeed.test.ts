import { createLauncher } from '../../../src/application/launcher';
import { getReportFigures } from '../../../src/screens/report/reportFigures';
import { createFakeServices } from '../../fakes/fakeServices';
import { SENSOR_ID } from './bluetoothSpy';
import { createHeartFixture } from './heartFixture';

const HIGH_BPM = 140;

/** A 10 min walk of the real controller on the real heart services. */
async function startWalk(settings = {}) {
  const fakeServices = createFakeServices();
  const fixture = createHeartFixture({ clock: fakeServices.clock });
  const launcher = createLauncher({ ...fakeServices, ...fixture.services });
  await launcher.launch();
  const { application } = launcher.store.getState();
  const { walkController, walkArchive } = application;
  application.settings.updateSettings(settings);
  walkController.startWalk(10, 'normal');
  await fixture.clock.advanceBy(0);

  async function sendPeriodically(sendSample, periodSeconds, durationSeconds) {
    for (let second = 0; second < durationSeconds; second += periodSeconds) {
      sendSample();
      await fixture.clock.advanceBy(periodSeconds * 1000);
    }
  }

  async function completeWalk() {
    const { walkId } = walkController.store.getState();
    await fixture.clock.advanceBy(601_000);
    const record = await walkArchive.loadRecord(walkId);
    const warnings = record.events.filter(({ type }) => type === 'hrWarning');
    return { ...record, warningSeconds: warnings.map(({ atMs }) => atMs / 1000) };
  }

  return { ...fixture, walkController, sendPeriodically, completeWalk };
}

test('warns 20 s into a high run that the watch samples every 5 s', async () => {
  const { clock, watch, sendPeriodically, completeWalk } = await startWalk();
  await clock.advanceBy(70_000);
  await sendPeriodically(() => watch.sendHeartRate(HIGH_BPM), 5, 60);
  const { warningSeconds } = await completeWalk();
  expect(warningSeconds).toHaveLength(1);
  expect(warningSeconds[0]).toBeGreaterThanOrEqual(90);
  expect(warningSeconds[0]).toBeLessThan(100);
  expect(watch.deliveredMessages).toContainEqual({ type: 'haptic', kind: 'slowDown' });
});

test('restarts the high run after the sensor drops out in the middle of it', async () => {
  const { clock, bluetooth, sendPeriodically, completeWalk } = await startWalk({
    heartSensor: { id: SENSOR_ID, name: 'Strap' },
  });
  const sendHighRate = () => bluetooth.sendPacket([0x06, HIGH_BPM]);
  await sendPeriodically(() => bluetooth.sendPacket([0x06, 90]), 1, 70);
  await sendPeriodically(sendHighRate, 1, 15);
  bluetooth.setInRange(false);
  await clock.advanceBy(20_000);
  bluetooth.setInRange(true);
  await sendPeriodically(sendHighRate, 1, 40);

  const { warningSeconds, heartSamples } = await completeWalk();
  expect(heartSamples).toContainEqual({ tMs: 70_000, bpm: HIGH_BPM });
  expect(warningSeconds).toHaveLength(1);
  expect(warningSeconds[0]).toBeGreaterThanOrEqual(125);
});

test('starts the checks for a watch that connects at minute 3', async () => {
  const { clock, watch, sendPeriodically, completeWalk } = await startWalk();
  watch.isReachable = false;
  await clock.advanceBy(180_000);
  watch.isReachable = true;
  await sendPeriodically(() => watch.sendHeartRate(HIGH_BPM), 5, 40);
  const { walk, heartSamples, warningSeconds } = await completeWalk();
  expect(walk.hadWatch).toBe(true);
  expect(heartSamples[0]).toEqual({ tMs: 180_000, bpm: HIGH_BPM });
  expect(warningSeconds).toHaveLength(1);
});

test('stores nothing from a burst of stale samples', async () => {
  const { clock, watch, completeWalk } = await startWalk();
  await clock.advanceBy(90_000);
  for (const ageMs of [60_000, 50_000, 40_000, 30_000]) watch.sendHeartRate(HIGH_BPM, ageMs);
  const { heartSamples, warningSeconds } = await completeWalk();
  expect(heartSamples).toEqual([]);
  expect(warningSeconds).toEqual([]);
});

test('reports the minimum, average and maximum of the stored samples', async () => {
  const { clock, watch, completeWalk } = await startWalk();
  for (const bpm of [88, 250, 72, 131, 20, 100]) {
    await clock.advanceBy(5000);
    watch.sendHeartRate(bpm);
  }
  const record = await completeWalk();
  expect(record.heartSamples.map(({ bpm }) => bpm)).toEqual([88, 72, 131, 100]);
  expect(getReportFigures(record).heartRate).toEqual({ minBpm: 72, averageBpm: 98, maxBpm: 131 });
});

test('completes on time while the watch and the sensor never answer', async () => {
  const { watch, bluetooth, completeWalk } = await startWalk({
    heartSensor: { id: SENSOR_ID, name: 'Strap' },
  });
  watch.isReachable = false;
  bluetooth.setInRange(false);
  const { walk } = await completeWalk();
  expect(walk).toMatchObject({ status: 'finished', elapsedMs: 600_000, hadWatch: false });
  expect(bluetooth.getConnection()).toBe('disconnected');
});

test('pauses from the wrist and shows the pause there', async () => {
  const { watch, walkController } = await startWalk();
  watch.sendToPhone({ type: 'command', command: 'pause' });
  expect(walkController.store.getState().status).toBe('paused');
  expect(watch.deliveredMessages).toContainEqual(
    expect.objectContaining({ type: 'display', status: 'paused' }),
  );
});

test('ends the watch workout with the walk', async () => {
  const { watch, completeWalk } = await startWalk();
  await completeWalk();
  expect(watch.deliveredMessages.at(-1)).toEqual({ type: 'end' });
});
