import type { Language } from '../model/cue';
import type { VoiceChoice } from '../model/sound';
import type { SpeechVoice } from '../services/speechSynthesizer';

export type PhoneVoiceChoice = Exclude<VoiceChoice, 'builtIn'>;

export const PHONE_VOICE_LANGUAGES: Record<PhoneVoiceChoice, Language> = {
  phoneKorean: 'ko',
  phoneEnglish: 'en',
};

const PREFERRED_LANGUAGE_TAGS: Record<Language, string> = { ko: 'ko-KR', en: 'en-US' };

/** The best on-device voice for `choice`. The result does not depend on the order of `voices`. */
export function selectPhoneVoice(
  voices: readonly SpeechVoice[],
  choice: PhoneVoiceChoice,
): SpeechVoice | undefined {
  const language = PHONE_VOICE_LANGUAGES[choice];
  const getRegionRank = (voice: SpeechVoice) =>
    Number(voice.languageTag === PREFERRED_LANGUAGE_TAGS[language]);

  return voices
    .filter((voice) => voice.isOnDevice && voice.languageTag.split('-')[0] === language)
    .sort(
      (first, second) =>
        second.quality - first.quality ||
        getRegionRank(second) - getRegionRank(first) ||
        (first.id < second.id ? -1 : 1),
    )[0];
}
