import type * as ExpoSpeech from 'expo-speech';

import type { SpeechSynthesizer, SpeechVoice } from '../../services/speechSynthesizer';

export type SpeechLibrary = Pick<typeof ExpoSpeech, 'getAvailableVoicesAsync' | 'speak' | 'stop'>;

/** Explicit, so that a fast screen-reader rate in the phone's settings does not apply to cues. */
const SPEECH_RATE = 0.9;

/** Eloquence voices and the legacy `speech.synthesis` voices (Bells, Zarvox, Fred) sound robotic. */
const EXCLUDED_IOS_ID_PREFIXES = ['com.apple.eloquence.', 'com.apple.speech.synthesis.'];

function convertIosVoices(voices: ExpoSpeech.Voice[]): SpeechVoice[] {
  return voices
    .filter(({ identifier }) => !EXCLUDED_IOS_ID_PREFIXES.some((id) => identifier.startsWith(id)))
    .map(({ identifier, language, quality }) => ({
      id: identifier,
      languageTag: language,
      isOnDevice: true,
      // expo-speech reports a premium voice as `Default`.
      quality: identifier.includes('.premium.') ? 2 : Number(quality === 'Enhanced'),
    }));
}

function convertAndroidVoices(voices: ExpoSpeech.Voice[]): SpeechVoice[] {
  return voices.map(({ identifier, language, quality }) => ({
    id: identifier,
    languageTag: language,
    // expo-speech omits `isNetworkConnectionRequired`, so only this suffix proves a local voice.
    isOnDevice: identifier.endsWith('-local'),
    quality: Number(quality === 'Enhanced'),
  }));
}

export function createExpoSpeechSynthesizer(
  library: SpeechLibrary,
  platform: 'ios' | 'android',
): SpeechSynthesizer {
  const convertVoices = platform === 'ios' ? convertIosVoices : convertAndroidVoices;
  return {
    listVoices: async () => convertVoices(await library.getAvailableVoicesAsync()),

    speakUtterance({ text, language, voiceId, volume }, listener) {
      let isFinished = false;
      const finishWith = (result: 'completed' | 'failed') => () => {
        if (isFinished) return;
        isFinished = true;
        listener.onEnd(result);
      };

      library.speak(text, {
        // A bare language code: Android passes it to `Locale(language)`, which cannot parse `ko-KR`.
        language,
        voice: voiceId,
        volume,
        rate: SPEECH_RATE,
        useApplicationAudioSession: true,
        onStart: listener.onStart,
        onDone: finishWith('completed'),
        onStopped: finishWith('completed'),
        onError: finishWith('failed'),
      });

      return {
        release() {
          // `stop` is global, so calling it for a finished utterance could cut a later one.
          if (isFinished) return;
          isFinished = true;
          library.stop().catch(() => {});
        },
      };
    },
  };
}
