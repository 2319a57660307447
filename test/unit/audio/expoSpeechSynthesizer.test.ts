import { createExpoSpeechSynthesizer } from '../../../src/device/audio/expoSpeechSynthesizer';
import { createAudioServices, CUE, startWalkAudio } from './audioFixture';

const createVoice = (identifier, quality = 'Default') => ({
  identifier,
  name: identifier,
  language: 'ko-KR',
  quality,
});

/** As in expo-speech 57, `speak` returns nothing and `stop` ends with `onStopped`. */
function createSpeechSpy(voices) {
  const library = {
    getAvailableVoicesAsync: jest.fn(async () => voices),
    speak: jest.fn(),
    stop: jest.fn(async () => getOptions()?.onStopped()),
  };
  const getOptions = () => library.speak.mock.lastCall?.[1];
  return { library, getOptions };
}

/** Returns once the speech, if any, has been requested. */
async function startAndroidCue(voices = [createVoice('ko-kr-x-ism-local')]) {
  const spy = createSpeechSpy(voices);
  const speechSynthesizer = createExpoSpeechSynthesizer(spy.library, 'android');
  const services = { ...createAudioServices(), speechSynthesizer };
  const walk = startWalkAudio({ voice: 'phoneKorean' }, services);
  walk.audio.playCue(CUE);
  await walk.clock.advanceBy(500);
  return { ...walk, ...spy };
}

const listVoices = (platform, voices) =>
  createExpoSpeechSynthesizer(createSpeechSpy(voices).library, platform).listVoices();

describe('listing voices', () => {
  test('on Android, only an id ending in -local is on the device', async () => {
    const ids = ['ko-kr-x-ism-local', 'ko-kr-x-ism-network', 'ko-KR-language'];
    const voices = await listVoices(
      'android',
      ids.map((id) => createVoice(id)),
    );
    expect(voices.map(({ isOnDevice }) => isOnDevice)).toEqual([true, false, false]);
  });

  test('on iOS, Eloquence and novelty voices are left out', async () => {
    const voices = await listVoices('ios', [
      createVoice('com.apple.eloquence.ko-KR.Grandma'),
      createVoice('com.apple.speech.synthesis.voice.Zarvox'),
      createVoice('com.apple.voice.compact.ko-KR.Yuna'),
    ]);
    expect(voices).toMatchObject([{ id: 'com.apple.voice.compact.ko-KR.Yuna', isOnDevice: true }]);
  });

  test('on iOS, premium ranks above enhanced, and enhanced above compact', async () => {
    const voices = await listVoices('ios', [
      createVoice('com.apple.voice.premium.ko-KR.Yuna'),
      createVoice('com.apple.voice.enhanced.ko-KR.Yuna', 'Enhanced'),
      createVoice('com.apple.voice.compact.ko-KR.Yuna'),
    ]);
    expect(voices.map(({ quality }) => quality)).toEqual([2, 1, 0]);
  });
});

describe('speaking', () => {
  test("passes the voice, a bare language code, the volume and the app's session", async () => {
    const { library } = await startAndroidCue();
    expect(library.speak).toHaveBeenCalledWith(
      CUE.textKo,
      expect.objectContaining({
        voice: 'ko-kr-x-ism-local',
        language: 'ko',
        volume: 0.8,
        useApplicationAudioSession: true,
      }),
    );
  });

  test.each([
    ['a network-only voice', [createVoice('ko-kr-x-ism-network')]],
    ['an uninstalled voice', []],
  ])('sends no text to the engine for %s', async (_, voices) => {
    const { library, audioOutput } = await startAndroidCue(voices);
    expect(library.speak).not.toHaveBeenCalled();
    expect(audioOutput.playedClips).toHaveLength(1);
  });

  test('does not call stop after the speech is done', async () => {
    const { library, getOptions, audioOutput, clock } = await startAndroidCue();
    getOptions().onStart();
    getOptions().onDone();
    await clock.advanceBy(500);
    expect(audioOutput.isMusicDucked()).toBe(false);
    expect(library.stop).not.toHaveBeenCalled();
  });

  test('plays the clip after onError', async () => {
    const { getOptions, audioOutput, clock } = await startAndroidCue();
    getOptions().onError(new Error());
    await clock.advanceBy(0);
    expect(audioOutput.playedClips).toHaveLength(1);
  });

  test('stops speech that never starts, and plays the clip', async () => {
    const { library, audioOutput, clock } = await startAndroidCue();
    await clock.advanceBy(2000);
    expect(library.stop).toHaveBeenCalledTimes(1);
    expect(audioOutput.playedClips).toHaveLength(1);
  });

  test('restores music after speech that never ends, even when stop rejects', async () => {
    const { library, getOptions, audioOutput, clock } = await startAndroidCue();
    library.stop.mockRejectedValue(new Error('The speech engine is not bound'));
    getOptions().onStart();
    await clock.advanceBy(10_500);
    expect(library.stop).toHaveBeenCalledTimes(1);
    expect(audioOutput.isMusicDucked()).toBe(false);
  });
});
