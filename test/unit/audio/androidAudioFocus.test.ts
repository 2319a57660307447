import { SETTLE_MS, startCue, startDeviceWalk } from './deviceOutputFixture';

async function runTicks({ audio, clock }, tickCount) {
  for (let index = 0; index < tickCount; index += 1) {
    audio.handleTick();
    await clock.advanceBy(1000);
  }
}

/** Another app takes transient audio focus during a cue, and still holds it after that cue. */
async function loseFocusDuringCue({ isCall, voice = 'builtIn' }) {
  const walk = await startDeviceWalk('android', { voice });
  await startCue(walk);
  walk.spy.isFocusLost = true;
  walk.spy.pauseAllPlayers();
  walk.audioInterruptions.setCallActive(isCall);
  await runTicks(walk, 10);
  return walk;
}

test('a call that interrupts a cue is not routed to the speaker', async () => {
  const { spy } = await loseFocusDuringCue({ isCall: true });
  expect(spy.wasCallRoutedToSpeaker).toBe(false);
});

test('a call is not routed to the speaker when the walk ends during it', async () => {
  const { audio, clock, spy } = await loseFocusDuringCue({ isCall: true });
  audio.closeImmediately();
  await clock.advanceBy(SETTLE_MS);
  expect(spy.wasCallRoutedToSpeaker).toBe(false);
});

test('the first cue after a call plays', async () => {
  const walk = await loseFocusDuringCue({ isCall: true });
  walk.audioInterruptions.setCallActive(false);
  expect((await startCue(walk)).playing).toBe(true);
});

test.each([
  ['a call during a clip', { isCall: true }],
  ['a call during speech', { isCall: true, voice: 'phoneKorean' }],
  ['an alarm during a clip', { isCall: false }],
])('music is restored on the tick after focus returns from %s', async (_, interruption) => {
  const walk = await loseFocusDuringCue(interruption);
  walk.audioInterruptions.setCallActive(false);
  await runTicks(walk, 2);
  walk.spy.isFocusLost = false;
  await runTicks(walk, 1);
  expect(walk.spy.isMusicDucked).toBe(false);
});

test('ticks make no session call once a later cue has completed', async () => {
  const walk = await loseFocusDuringCue({ isCall: false });
  walk.spy.isFocusLost = false;
  (await startCue(walk)).finish();
  await walk.clock.advanceBy(SETTLE_MS);
  walk.spy.calls.length = 0;
  await runTicks(walk, 3);
  expect(walk.spy.calls).toEqual([]);
});
