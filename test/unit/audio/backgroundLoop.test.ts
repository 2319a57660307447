import { openWalkAudio } from '../../../src/audio/walkAudio';
import { DEFAULT_SETTINGS } from '../../../src/settings/settingsSchema';
import { createAudioServices, CUE, startWalkAudio, trackResolution } from './audioFixture';

const getVolumes = ({ audioOutput }) => audioOutput.getPlayingLoops().map(({ volume }) => volume);

async function startFadedInWalk(settingsOverride = {}) {
  const walk = startWalkAudio({ backgroundSound: 'rain', ...settingsOverride });
  await walk.clock.advanceBy(2000);
  return walk;
}

describe('the background sound', () => {
  test('is off by default', () => {
    expect(startWalkAudio().audioOutput.getPlayingLoops()).toEqual([]);
  });

  test('is silent in a walk that opens on Pause', () => {
    const services = createAudioServices();
    openWalkAudio(services, () => ({ ...DEFAULT_SETTINGS, backgroundSound: 'rain' })).handleTick();
    expect(getVolumes(services)).toEqual([]);
  });

  test('fades in over 2 s', async () => {
    const walk = startWalkAudio({ backgroundSound: 'rain' });
    expect(walk.audioOutput.getPlayingLoops()).toEqual([{ sound: 'rain', volume: 0 }]);
    await walk.clock.advanceBy(1000);
    expect(getVolumes(walk)).toEqual([0.5]);
    await walk.clock.advanceBy(1000);
    expect(getVolumes(walk)).toEqual([1]);
  });

  test('runs no timer at a steady volume', async () => {
    const { audio, clock } = await startFadedInWalk();
    audio.handleTick();
    expect(clock.getTimerCount()).toBe(0);
  });

  test.each([0, 0.3, 0.85, 1])('is exactly at duckVol %d under the voice', async (duckVol) => {
    const walk = await startFadedInWalk({ duckVol });
    walk.audio.playCue(CUE);
    await walk.clock.advanceBy(500);
    expect(getVolumes(walk)).toEqual([duckVol]);
    await walk.clock.advanceBy(3500);
    expect(getVolumes(walk)).toEqual([duckVol]);
  });

  test('stays at duckVol for 500 ms after speech', async () => {
    const walk = await startFadedInWalk({ voice: 'phoneKorean' });
    walk.audio.playCue(CUE);
    await walk.clock.advanceBy(500 + 3000 + 500);
    expect(getVolumes(walk)).toEqual([0.3]);
  });

  test.each(['complete', 'fail', 'neverComplete'])(
    'returns to full volume after a clip with the behavior %s',
    async (behavior) => {
      const walk = await startFadedInWalk();
      walk.audioOutput.setClipBehavior(behavior);
      walk.audio.playCue(CUE);
      await walk.clock.advanceBy(7000);
      expect(getVolumes(walk)).toEqual([1]);
    },
  );

  test('keeps the session mixed during a cue', async () => {
    const { audio, audioOutput, clock } = await startFadedInWalk();
    audio.playCue(CUE);
    await clock.advanceBy(1000);
    expect(audioOutput.isMusicDucked()).toBe(false);
  });

  test('is released 200 ms into a pause', async () => {
    const walk = await startFadedInWalk();
    walk.audio.setPaused(true);
    await walk.clock.advanceBy(200);
    walk.audio.handleTick();
    expect(getVolumes(walk)).toEqual([]);
  });

  test.each([100, 5000])('returns to full volume after a pause of %d ms', async (pauseMs) => {
    const walk = await startFadedInWalk();
    walk.audio.playCue(CUE);
    await walk.clock.advanceBy(1000);
    walk.audio.setPaused(true);
    await walk.clock.advanceBy(pauseMs);
    walk.audio.setPaused(false);
    await walk.clock.advanceBy(2000);
    expect(getVolumes(walk)).toEqual([1]);
  });

  test('stops at once for a call', async () => {
    const walk = await startFadedInWalk();
    walk.audioInterruptions.setCallActive(true);
    walk.audio.handleTick();
    expect(getVolumes(walk)).toEqual([]);
  });

  test('fades in after a call', async () => {
    const walk = await startFadedInWalk();
    walk.audioInterruptions.setCallActive(true);
    walk.audioInterruptions.setCallActive(false);
    await walk.clock.advanceBy(1000);
    expect(getVolumes(walk)).toEqual([0.5]);
  });

  test('stays silent when a call ends in a pause', async () => {
    const walk = await startFadedInWalk();
    walk.audioInterruptions.setCallActive(true);
    walk.audio.setPaused(true);
    walk.audioInterruptions.setCallActive(false);
    expect(getVolumes(walk)).toEqual([]);
  });

  test('fades out over 1.5 s at the end', async () => {
    const walk = await startFadedInWalk();
    const closing = trackResolution(walk.clock, walk.audio.close());
    await walk.clock.advanceBy(750);
    expect(getVolumes(walk)).toEqual([0.5]);
    await walk.clock.advanceBy(750);
    expect(getVolumes(walk)).toEqual([]);
    expect(closing.resolvedAtMs).toBe(2000 + 1500);
  });

  test('reaches its target after the fade steps were missed', async () => {
    const walk = startWalkAudio({ backgroundSound: 'rain' });
    walk.clock.suspendTicks(60_000);
    await walk.clock.advanceBy(60_000);
    expect(getVolumes(walk)).toEqual([1]);
  });

  test('follows a changed setting on the next tick', async () => {
    const { audio, audioOutput, settings } = await startFadedInWalk();
    settings.backgroundSound = 'waves';
    audio.handleTick();
    expect(audioOutput.getPlayingLoops()).toEqual([{ sound: 'waves', volume: 0 }]);
  });

  test('does not stop the cues when its player cannot be created', async () => {
    const services = createAudioServices();
    const session = services.audioOutput.openSession();
    jest.spyOn(services.audioOutput, 'openSession').mockReturnValue(session);
    jest.spyOn(session, 'playLoop').mockImplementation(() => {
      throw new Error('No player could be created');
    });
    startWalkAudio({ backgroundSound: 'rain' }, services).audio.playCue(CUE);
    await services.clock.advanceBy(5000);
    expect(services.audioOutput.playedClips).toHaveLength(1);
  });
});
