import { CLIP_BEHAVIORS } from '../../fakes/fakeAudioOutput';
import { CUE, OTHER_CUE, startWalkAudio, trackResolution } from './audioFixture';

async function expectMusicRestoredAt({ clock, audioOutput }, expectedMs) {
  await clock.advanceUntil(expectedMs);
  expect(audioOutput.isMusicDucked()).toBe(true);
  await clock.advanceBy(0);
  expect(audioOutput.isMusicDucked()).toBe(false);
}

describe('a cue in the built-in voice', () => {
  test('plays its clip at voiceVol', async () => {
    const { audio, audioOutput, clock } = startWalkAudio({ voiceVol: 0.6 });
    audio.playCue(CUE);
    await clock.advanceBy(5000);
    expect(audioOutput.playedClips).toEqual([{ cue: CUE, volume: 0.6, startMs: 0, endMs: 4000 }]);
  });

  test('starts only after music is ducked', async () => {
    const { audio, audioOutput, clock } = startWalkAudio();
    audioOutput.setSessionChangeDelay(300);
    audio.playCue(CUE);
    await clock.advanceBy(1000);
    expect(audioOutput.playedClips[0].startMs).toBe(300);
  });

  test('resolves only after music is restored', async () => {
    const { audio, audioOutput, clock } = startWalkAudio();
    audioOutput.setSessionChangeDelay(300);
    const cue = trackResolution(clock, audio.playCue(CUE));
    await clock.advanceBy(10_000);
    expect(cue.resolvedAtMs).toBe(300 + 4000 + 300);
  });

  test('resolves when the session never answers', async () => {
    const { audio, audioOutput, clock } = startWalkAudio();
    audioOutput.setSessionChangeDelay(3_600_000);
    const cue = trackResolution(clock, audio.playCue(CUE));
    await clock.advanceBy(10_000);
    expect(cue.resolvedAtMs).toBe(2000 + 4000 + 2000);
  });

  test.each([
    [0, true],
    [0.99, true],
    [1, false],
  ])('with duckVol %d, ducks music: %s', async (duckVol, expected) => {
    const { audio, audioOutput, clock } = startWalkAudio({ duckVol });
    audio.playCue(CUE);
    await clock.advanceBy(1000);
    expect(audioOutput.isMusicDucked()).toBe(expected);
  });

  test('stops the previous cue and does not overlap it', async () => {
    const { audio, audioOutput, clock } = startWalkAudio();
    audio.playCue(CUE);
    await clock.advanceBy(1000);
    audio.playCue(OTHER_CUE);
    await clock.advanceBy(10_000);
    expect(audioOutput.playedClips).toMatchObject([
      { cue: CUE, endMs: 1000 },
      { cue: OTHER_CUE, startMs: 1500, endMs: 5500 },
    ]);
  });

  test('does not play while paused', async () => {
    const { audio, audioOutput } = startWalkAudio();
    audio.setPaused(true);
    await audio.playCue(CUE);
    expect(audioOutput.playedClips).toEqual([]);
  });

  test.each(CLIP_BEHAVIORS)('plays after a clip with the behavior %s', async (behavior) => {
    const { audio, audioOutput, clock } = startWalkAudio();
    audioOutput.setClipBehavior(behavior);
    audio.playCue(CUE);
    await clock.advanceBy(10_000);
    audioOutput.setClipBehavior('complete');
    audio.playCue(OTHER_CUE);
    await clock.advanceBy(10_000);
    expect(audioOutput.playedClips[1]).toMatchObject({ startMs: 10_000, endMs: 14_000 });
  });
});

describe('music returns', () => {
  test('at the end of a completed clip, whose last 500 ms are silent', async () => {
    const walk = startWalkAudio();
    walk.audio.playCue(CUE);
    await expectMusicRestoredAt(walk, 4000);
  });

  test.each([
    ['fail', 500],
    ['throwOnPlay', 500],
    ['neverComplete', 4000 + 2000 + 500],
  ])('500 ms after a clip with the behavior %s', async (behavior, expectedMs) => {
    const walk = startWalkAudio();
    walk.audioOutput.setClipBehavior(behavior);
    walk.audio.playCue(CUE);
    await expectMusicRestoredAt(walk, expectedMs);
  });

  test.each([
    ['stopCue', ({ audio }) => audio.stopCue()],
    ['a pause', ({ audio }) => audio.setPaused(true)],
    ['the end', ({ audio }) => audio.close()],
    ['a call', ({ audioInterruptions }) => audioInterruptions.setCallActive(true)],
  ])('500 ms after %s cuts the clip', async (_, interrupt) => {
    const walk = startWalkAudio();
    walk.audio.playCue(CUE);
    await walk.clock.advanceBy(1000);
    interrupt(walk);
    expect(walk.audioOutput.getOpenPlayerCount()).toBe(0);
    await expectMusicRestoredAt(walk, 1500);
  });

  test('without a timer on closeImmediately', async () => {
    const { audio, audioOutput, clock } = startWalkAudio();
    audio.playCue(CUE);
    await clock.advanceBy(1000);
    audio.closeImmediately();
    expect(audioOutput.isMusicDucked()).toBe(false);
  });

  test('and no clip plays, after a pause in the middle of the session change', async () => {
    const { audio, audioOutput, clock } = startWalkAudio();
    audioOutput.setSessionChangeDelay(900);
    audio.playCue(CUE);
    await clock.advanceBy(100);
    audio.setPaused(true);
    await clock.advanceBy(5000);
    expect(audioOutput.isMusicDucked()).toBe(false);
    expect(audioOutput.playedClips).toEqual([]);
  });
});

describe('calls', () => {
  test('a cue during a call resolves at once and is not queued', async () => {
    const { audio, audioInterruptions, audioOutput, clock } = startWalkAudio();
    audioInterruptions.setCallActive(true);
    await audio.playCue(CUE);
    audioInterruptions.setCallActive(false);
    await clock.advanceBy(10_000);
    expect(audioOutput.playedClips).toEqual([]);
  });

  test('are not watched between cues', async () => {
    const { audio, audioInterruptions, clock } = startWalkAudio();
    audio.playCue(CUE);
    await clock.advanceBy(5000);
    audio.handleTick();
    expect(audioInterruptions.getSubscriberCount()).toBe(0);
  });
});
