import { CUE, OTHER_CUE, startWalkAudio } from './audioFixture';
import {
  ASSETS,
  createDeviceServices,
  SETTLE_MS,
  startCue,
  startDeviceWalk,
} from './deviceOutputFixture';

describe.each(['ios', 'android'])('the expo-audio output on %s', (platform) => {
  test('plays a clip at voiceVol over ducked music', async () => {
    const walk = await startDeviceWalk(platform);
    expect(await startCue(walk)).toMatchObject({ playing: true, volume: 0.8, loop: false });
    expect(walk.spy.isMusicDucked).toBe(true);
  });

  test('deactivates the session before each mode change', async () => {
    const walk = await startDeviceWalk(platform);
    (await startCue(walk)).finish();
    await walk.clock.advanceBy(SETTLE_MS);
    expect(walk.spy.calls.join(' ')).toBe(
      'deactivate duckOthers activate deactivate mixWithOthers activate',
    );
  });

  test('passes every field of the audio mode', async () => {
    const walk = await startDeviceWalk(platform);
    await startCue(walk);
    expect(walk.spy.modes.at(-1)).toEqual({
      interruptionMode: 'duckOthers',
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      allowsRecording: false,
      allowsBackgroundRecording: false,
      shouldRouteThroughEarpiece: false,
    });
  });

  test('starts no player before the first mode is set', async () => {
    const walk = startWalkAudio({ backgroundSound: 'rain' }, createDeviceServices(platform));
    await startCue(walk);
    expect(walk.spy.getPlayingAssets()).toEqual(expect.arrayContaining([ASSETS.rain, ASSETS.clip]));
    expect(walk.spy.wasMusicStopped).toBe(false);
  });

  test('starts no player while the first mode keeps failing', async () => {
    const services = createDeviceServices(platform);
    services.spy.rejections = Array(10).fill('mixWithOthers');
    await startCue(startWalkAudio({ duckVol: 1 }, services));
    expect(services.spy.wasMusicStopped).toBe(false);
  });

  test.each([
    ['completes', (clip) => clip.finish()],
    ['fails', (clip) => clip.fail()],
    ['loses its completion event', () => {}],
  ])('restores music and releases the player when a clip %s', async (_, endClip) => {
    const walk = await startDeviceWalk(platform);
    const clip = await startCue(walk);
    endClip(clip);
    await walk.clock.advanceBy(7000);
    expect(walk.spy.isMusicDucked).toBe(false);
    expect(clip.isReleased).toBe(true);
  });

  test('plays the next clip after a failed one', async () => {
    const walk = await startDeviceWalk(platform);
    (await startCue(walk)).fail();
    await walk.clock.advanceBy(1000);
    expect((await startCue(walk)).playing).toBe(true);
  });

  test('reports a cue without an asset as a failed clip', async () => {
    const { audio, clock } = await startDeviceWalk(platform);
    const onFailure = jest.fn();
    audio.playCue(OTHER_CUE, onFailure);
    await clock.advanceBy(1000);
    expect(onFailure).toHaveBeenCalledWith('clipFailed');
  });

  test("ducks music for the phone's voice until 500 ms after it", async () => {
    const { audio, clock, spy } = await startDeviceWalk(platform, { voice: 'phoneKorean' });
    audio.playCue(CUE);
    await clock.advanceBy(4000);
    expect(spy.isMusicDucked).toBe(true);
    await clock.advanceBy(SETTLE_MS);
    expect(spy.isMusicDucked).toBe(false);
  });

  describe.each([
    ['a pause', (audio) => audio.setPaused(true)],
    ['the end', (audio) => audio.close()],
    ['closeImmediately', (audio) => audio.closeImmediately()],
  ])('restores music after %s', (_, interrupt) => {
    test.each([5, 15, 25])('%d ms into the change to duckOthers', async (delayMs) => {
      const { audio, clock, spy } = await startDeviceWalk(platform);
      audio.playCue(CUE);
      await clock.advanceBy(delayMs);
      interrupt(audio);
      await clock.advanceBy(1000);
      expect(spy.isMusicDucked).toBe(false);
      expect(spy.getPlayers(ASSETS.clip)).toEqual([]);
    });
  });

  test('restores music when one deactivation is rejected at the end', async () => {
    const walk = await startDeviceWalk(platform);
    await startCue(walk);
    walk.spy.rejections = ['deactivate'];
    walk.audio.closeImmediately();
    await walk.clock.advanceBy(SETTLE_MS);
    expect(walk.spy.isMusicDucked).toBe(false);
  });

  test.each(['deactivate', 'mixWithOthers', 'activate'])(
    'completes the change on the next tick when %s is rejected twice',
    async (call) => {
      const walk = await startDeviceWalk(platform);
      const clip = await startCue(walk);
      walk.spy.rejections = [call, call];
      clip.fail();
      await walk.clock.advanceBy(1000);
      walk.audio.handleTick();
      await walk.clock.advanceBy(SETTLE_MS);
      expect(walk.spy).toMatchObject({ isMusicDucked: false, isActive: true, rejections: [] });
    },
  );

  test('plays the clip through a tick when duckOthers is rejected', async () => {
    const walk = await startDeviceWalk(platform);
    walk.spy.rejections = ['duckOthers', 'duckOthers'];
    const clip = await startCue(walk);
    walk.audio.handleTick();
    await walk.clock.advanceBy(SETTLE_MS);
    expect(clip.playing).toBe(true);
  });

  test('leaves the session alone for a cue over the background sound', async () => {
    const walk = await startDeviceWalk(platform, { backgroundSound: 'rain' });
    (await startCue(walk)).finish();
    await walk.clock.advanceBy(3000);
    expect(walk.spy.calls).toEqual([]);
    expect(walk.spy.getPlayers(ASSETS.rain)).toMatchObject([
      { playing: true, loop: true, volume: 1 },
    ]);
  });

  test('restarts a background sound that the system paused', async () => {
    const { audio, spy } = await startDeviceWalk(platform, { backgroundSound: 'rain' });
    spy.pauseAllPlayers();
    audio.handleTick();
    expect(spy.getPlayingAssets()).toContain(ASSETS.rain);
  });

  test("does not cut a walk's sound when an earlier session closes", async () => {
    const services = createDeviceServices(platform);
    const sampleSession = services.audioOutput.openSession();
    const clip = await startCue(startWalkAudio({}, services));
    sampleSession.close();
    await services.clock.advanceBy(SETTLE_MS);
    expect(clip.playing).toBe(true);
  });
});

describe('the expo-audio output on android', () => {
  test('holds no player between cues', async () => {
    const walk = await startDeviceWalk('android');
    (await startCue(walk)).finish();
    await walk.clock.advanceBy(SETTLE_MS);
    walk.audio.handleTick();
    expect(walk.spy.getOpenPlayerCount()).toBe(0);
  });
});
