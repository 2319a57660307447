import { selectPhoneVoice } from '../../../src/audio/phoneVoices';
import { ENGLISH_VOICE, KOREAN_VOICE } from '../../fakes/fakeSpeechSynthesizer';
import { CUE, startWalkAudio, trackResolution } from './audioFixture';

const NETWORK_VOICE = { ...KOREAN_VOICE, id: 'ko-kr-x-ism-network', isOnDevice: false };

describe("a cue in the phone's voice", () => {
  test.each([
    ['phoneKorean', { text: CUE.textKo, language: 'ko', voiceId: KOREAN_VOICE.id }],
    ['phoneEnglish', { text: CUE.textEn, language: 'en', voiceId: ENGLISH_VOICE.id }],
  ])('%s speaks its language at voiceVol, instead of the clip', async (voice, expected) => {
    const walk = startWalkAudio({ voice, voiceVol: 0.6 });
    walk.audio.playCue(CUE);
    await walk.clock.advanceBy(10_000);
    expect(walk.speechSynthesizer.spokenUtterances).toMatchObject([{ ...expected, volume: 0.6 }]);
    expect(walk.audioOutput.playedClips).toEqual([]);
  });

  test('ducks music from 500 ms before the speech to 500 ms after it', async () => {
    const walk = startWalkAudio({ voice: 'phoneKorean' });
    const cue = trackResolution(walk.clock, walk.audio.playCue(CUE));
    await walk.clock.advanceBy(0);
    expect(walk.audioOutput.isMusicDucked()).toBe(true);
    await walk.clock.advanceBy(10_000);
    expect(walk.speechSynthesizer.spokenUtterances).toMatchObject([{ startMs: 500, endMs: 3500 }]);
    expect(cue.resolvedAtMs).toBe(4000);
    expect(walk.audioOutput.isMusicDucked()).toBe(false);
  });

  test('holds a silent player until the release delay ends', async () => {
    const { audio, audioOutput, clock } = startWalkAudio({ voice: 'phoneKorean' });
    audio.playCue(CUE);
    await clock.advanceBy(3999);
    expect(audioOutput.getPlayingLoops()).toMatchObject([{ sound: 'silence' }]);
    await clock.advanceBy(1);
    expect(audioOutput.getPlayingLoops()).toEqual([]);
  });

  test('that never ends is stopped by its timeout, without the clip', async () => {
    const walk = startWalkAudio({ voice: 'phoneKorean' });
    walk.speechSynthesizer.setSpeechBehavior('neverEnd');
    walk.audio.playCue(CUE);
    await walk.clock.advanceBy(20_000);
    expect(walk.speechSynthesizer.spokenUtterances[0].endMs).toBe(500 + 2 * 4000 + 2000);
    expect(walk.audioOutput.playedClips).toEqual([]);
    expect(walk.audioOutput.isMusicDucked()).toBe(false);
  });

  test.each([
    ['a pause', ({ audio }) => audio.setPaused(true)],
    ['a call', ({ audioInterruptions }) => audioInterruptions.setCallActive(true)],
  ])('is stopped by %s, without the clip', async (_, interrupt) => {
    const walk = startWalkAudio({ voice: 'phoneKorean' });
    walk.audio.playCue(CUE);
    await walk.clock.advanceBy(1000);
    interrupt(walk);
    await walk.clock.advanceBy(10_000);
    expect(walk.speechSynthesizer.spokenUtterances[0].endMs).toBe(1000);
    expect(walk.audioOutput.playedClips).toEqual([]);
  });

  test('is not spoken after a pause during the lead-in', async () => {
    const { audio, clock, speechSynthesizer } = startWalkAudio({ voice: 'phoneKorean' });
    audio.playCue(CUE);
    await clock.advanceBy(499);
    audio.setPaused(true);
    await clock.advanceBy(10_000);
    expect(speechSynthesizer.spokenUtterances).toEqual([]);
  });
});

describe('the clip plays instead', () => {
  test('when speech has not started after 2 s, and the speech is stopped first', async () => {
    const walk = startWalkAudio({ voice: 'phoneKorean' });
    walk.speechSynthesizer.setSpeechBehavior('neverStart');
    walk.audio.playCue(CUE);
    await walk.clock.advanceBy(10_000);
    expect(walk.speechSynthesizer.spokenUtterances).toMatchObject([{ startMs: 500, endMs: 2500 }]);
    expect(walk.audioOutput.playedClips).toMatchObject([{ startMs: 2500, endMs: 6500 }]);
  });

  test.each(['fail', 'throwOnSpeak'])('for speech with the behavior %s', async (behavior) => {
    const walk = startWalkAudio({ voice: 'phoneKorean' });
    walk.speechSynthesizer.setSpeechBehavior(behavior);
    walk.audio.playCue(CUE);
    await walk.clock.advanceBy(10_000);
    expect(walk.audioOutput.playedClips).toMatchObject([{ cue: CUE, startMs: 500 }]);
  });

  test('when the voice is uninstalled between two cues', async () => {
    const walk = startWalkAudio({ voice: 'phoneKorean' });
    walk.audio.playCue(CUE);
    await walk.clock.advanceBy(10_000);
    walk.speechSynthesizer.setVoices([ENGLISH_VOICE]);
    walk.audio.playCue(CUE);
    await walk.clock.advanceBy(10_000);
    expect(walk.speechSynthesizer.spokenUtterances).toHaveLength(1);
    expect(walk.audioOutput.playedClips).toMatchObject([{ startMs: 10_000 }]);
  });

  test.each([
    ['has only a network voice', [NETWORK_VOICE], 0],
    ['rejects', 'reject', 0],
    ['never resolves', 'neverResolve', 2000],
  ])('when the voice list %s', async (_, voices, startMs) => {
    const walk = startWalkAudio({ voice: 'phoneKorean' });
    walk.speechSynthesizer.setVoices(voices);
    walk.audio.playCue(CUE);
    await walk.clock.advanceBy(10_000);
    expect(walk.speechSynthesizer.spokenUtterances).toEqual([]);
    expect(walk.audioOutput.playedClips).toMatchObject([{ startMs }]);
  });
});

describe('selectPhoneVoice', () => {
  const britishVoice = { ...ENGLISH_VOICE, id: 'en-gb-local', languageTag: 'en-GB' };

  test('prefers quality to region', () => {
    const enhancedVoice = { ...britishVoice, quality: 2 };
    expect(selectPhoneVoice([ENGLISH_VOICE, enhancedVoice], 'phoneEnglish')).toBe(enhancedVoice);
  });

  test('prefers en-US at equal quality', () => {
    expect(selectPhoneVoice([britishVoice, ENGLISH_VOICE], 'phoneEnglish')).toBe(ENGLISH_VOICE);
  });

  test('selects the same voice in any list order', () => {
    const otherVoice = { ...KOREAN_VOICE, id: 'ko-kr-x-kob-local' };
    expect(selectPhoneVoice([otherVoice, KOREAN_VOICE], 'phoneKorean')).toBe(KOREAN_VOICE);
    expect(selectPhoneVoice([KOREAN_VOICE, otherVoice], 'phoneKorean')).toBe(KOREAN_VOICE);
  });

  test('does not take Konkani (kok) for Korean (ko)', () => {
    const konkaniVoice = { ...KOREAN_VOICE, languageTag: 'kok-IN' };
    expect(selectPhoneVoice([konkaniVoice], 'phoneKorean')).toBeUndefined();
  });
});
