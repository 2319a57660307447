import { createSamplePlayer } from '../../../src/audio/samplePlayer';
import { DEFAULT_SETTINGS } from '../../../src/settings/settingsSchema';
import { createAudioServices } from './audioFixture';

function createPlayer(settingsOverride = {}) {
  const services = createAudioServices();
  const player = createSamplePlayer(services, () => ({ ...DEFAULT_SETTINGS, ...settingsOverride }));
  return { ...services, ...player };
}

describe('a sample', () => {
  test('uses the requested voice, without the chosen voice or background sound', async () => {
    const player = createPlayer({ voice: 'phoneKorean', backgroundSound: 'rain' });
    player.playSample('builtIn');
    await player.clock.advanceBy(100);
    expect(player.audioOutput.playedClips).toHaveLength(1);
    expect(player.audioOutput.getPlayingLoops()).toEqual([]);
  });

  test('of a background sound plays the loop without a cue', async () => {
    const { playSample, audioOutput, clock } = createPlayer();
    playSample('waves');
    await clock.advanceBy(5000);
    expect(audioOutput.getPlayingLoops()).toEqual([{ sound: 'waves', volume: 1 }]);
    expect(audioOutput.playedClips).toEqual([]);
  });

  test('of the current mix plays a cue over the ducked background sound', async () => {
    const player = createPlayer({ backgroundSound: 'rain', duckVol: 0.4, voiceVol: 0.7 });
    player.playSample('currentMix');
    await player.clock.advanceBy(3000);
    expect(player.audioOutput.playedClips).toMatchObject([{ volume: 0.7 }]);
    expect(player.audioOutput.getPlayingLoops()).toEqual([{ sound: 'rain', volume: 0.4 }]);
  });

  test.each(['builtIn', 'phoneEnglish', 'wind'])('%s ends by itself', async (id) => {
    const { playSample, store, audioOutput, clock } = createPlayer();
    playSample(id);
    expect(store.getState().playingId).toBe(id);
    await clock.advanceBy(10_000);
    expect(store.getState()).toEqual({ playingId: null, failure: null });
    expect(audioOutput.getOpenSessionCount()).toBe(0);
  });

  test.each(['builtIn', 'wind'])('%s stops without waiting for a timer', async (id) => {
    const { playSample, stopSample, audioOutput, clock } = createPlayer();
    playSample(id);
    await clock.advanceBy(1000);
    stopSample();
    expect(audioOutput.getOpenPlayerCount()).toBe(0);
    expect(audioOutput.getOpenSessionCount()).toBe(0);
  });

  test('is not ended by the sample that it replaced', async () => {
    const { playSample, store, audioOutput, clock } = createPlayer();
    playSample('builtIn');
    await clock.advanceBy(1000);
    playSample('rain');
    await clock.advanceBy(5000);
    expect(store.getState().playingId).toBe('rain');
    expect(audioOutput.getOpenPlayerCount()).toBe(1);
  });

  test("reports that the phone's voice fell back to the clip", async () => {
    const { playSample, store, speechSynthesizer, clock } = createPlayer();
    speechSynthesizer.setSpeechBehavior('neverStart');
    playSample('phoneKorean');
    await clock.advanceBy(20_000);
    expect(store.getState().failure).toEqual({ id: 'phoneKorean', reason: 'speechFailed' });
  });

  test('reports a failed clip', async () => {
    const { playSample, store, audioOutput, clock } = createPlayer();
    audioOutput.setClipBehavior('fail');
    playSample('builtIn');
    await clock.advanceBy(1000);
    expect(store.getState()).toEqual({
      playingId: null,
      failure: { id: 'builtIn', reason: 'clipFailed' },
    });
  });

  test('is refused during a call', () => {
    const { playSample, store, audioInterruptions } = createPlayer();
    audioInterruptions.setCallActive(true);
    playSample('rain');
    expect(store.getState()).toEqual({
      playingId: null,
      failure: { id: 'rain', reason: 'callActive' },
    });
  });
});
