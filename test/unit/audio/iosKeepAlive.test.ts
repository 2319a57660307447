import { CUE } from './audioFixture';
import { ASSETS, SETTLE_MS, startCue, startDeviceWalk } from './deviceOutputFixture';

describe('the silent loop on iOS', () => {
  test('plays in a pause, without ducking music', async () => {
    const { audio, spy } = await startDeviceWalk('ios');
    audio.setPaused(true);
    audio.handleTick();
    expect(spy.getPlayers(ASSETS.silence)).toMatchObject([{ playing: true, loop: true }]);
    expect(spy.isMusicDucked).toBe(false);
  });

  test('keeps the session active from every player', async () => {
    const walk = await startDeviceWalk('ios');
    await startCue(walk);
    const flags = walk.spy.players.map(({ options }) => options.keepAudioSessionActive);
    expect(flags).toEqual([true, true]);
  });

  test('is replaced by a background task during a cue', async () => {
    const walk = await startDeviceWalk('ios');
    await startCue(walk);
    walk.audio.handleTick();
    expect(walk.spy.getPlayingAssets()).toEqual([ASSETS.clip]);
    expect(walk.spy.openTaskIds.size).toBe(1);
  });

  test('ends the background task on the tick after it has restarted', async () => {
    const walk = await startDeviceWalk('ios');
    (await startCue(walk)).finish();
    await walk.clock.advanceBy(SETTLE_MS);
    walk.audio.handleTick();
    expect(walk.spy.getPlayingAssets()).toEqual([ASSETS.silence]);
    expect(walk.spy.openTaskIds.size).toBe(0);
  });

  test('leaves no millisecond of a cue without audio or a background task', async () => {
    const { audio, clock, spy } = await startDeviceWalk('ios');
    audio.handleTick();
    audio.playCue(CUE);
    for (let elapsedMs = 0; elapsedMs < 200; elapsedMs += 1) {
      if (elapsedMs === 100) spy.getPlayers(ASSETS.clip)[0].finish();
      await clock.advanceBy(1);
      expect(spy.getPlayingAssets().length + spy.openTaskIds.size).toBeGreaterThan(0);
    }
  });

  test('restarts on the tick after a headphone disconnect', async () => {
    const { audio, spy } = await startDeviceWalk('ios');
    spy.pauseAllPlayers();
    audio.setPaused(true);
    audio.handleTick();
    expect(spy.getPlayingAssets()).toEqual([ASSETS.silence]);
  });

  test('retries under a background task until an interruption ends', async () => {
    const { audio, spy } = await startDeviceWalk('ios');
    audio.handleTick();
    spy.isInterrupted = true;
    spy.pauseAllPlayers();
    audio.handleTick();
    expect(spy.openTaskIds.size).toBe(1);
    spy.isInterrupted = false;
    audio.handleTick();
    expect(spy.getPlayingAssets()).toEqual([ASSETS.silence]);
  });

  test('returns after a call that began in a cue', async () => {
    const walk = await startDeviceWalk('ios');
    await startCue(walk);
    walk.spy.isInterrupted = true;
    walk.audioInterruptions.setCallActive(true);
    await walk.clock.advanceBy(180_000);
    walk.spy.isInterrupted = false;
    walk.audioInterruptions.setCallActive(false);
    walk.audio.handleTick();
    await walk.clock.advanceBy(SETTLE_MS);
    expect(walk.spy.getPlayingAssets()).toEqual([ASSETS.silence]);
    expect(walk.spy.isMusicDucked).toBe(false);
  });

  test('does not restart while the session is stuck in duckOthers', async () => {
    const walk = await startDeviceWalk('ios');
    const clip = await startCue(walk);
    walk.spy.rejections = ['mixWithOthers', 'mixWithOthers'];
    clip.finish();
    await walk.clock.advanceBy(SETTLE_MS);
    expect(walk.spy.getPlayingAssets()).toEqual([]);
    expect(walk.spy.isMusicDucked).toBe(false);
  });
});

test('a clip whose play() throws on iOS fails without waiting for its timeout', async () => {
  const { audio, clock, spy } = await startDeviceWalk('ios');
  const onFailure = jest.fn();
  spy.isInterrupted = true;
  audio.playCue(CUE, onFailure);
  await clock.advanceBy(SETTLE_MS);
  expect(onFailure).toHaveBeenCalledWith('clipFailed');
  expect(spy.getPlayers(ASSETS.clip)[0].isReleased).toBe(true);
});
