import { standardizePronunciation } from 'es-hangul';
import { joinSyllables, splitSyllables } from './hangul';
import { PRONUNCIATION_OVERRIDES } from './pronunciationOverrides';

const SILENT_ONSET = 'ㅇ';
const LIAISON_CODAS = ['ㄱ', 'ㄴ', 'ㄹ', 'ㅁ', 'ㅂ', 'ㅍ'];
const STOP_CODAS = ['ㄱ', 'ㄷ', 'ㅂ'];
const TENSE_ONSETS: Record<string, string> = { ㄱ: 'ㄲ', ㄷ: 'ㄸ', ㅂ: 'ㅃ', ㅅ: 'ㅆ', ㅈ: 'ㅉ' };

function applyLiaison(word: string): string {
  const syllables = splitSyllables(word);
  syllables.forEach((syllable, index) => {
    const previous = syllables[index - 1];
    if (previous && LIAISON_CODAS.includes(previous.coda) && syllable.onset === SILENT_ONSET) {
      syllable.onset = previous.coda;
      previous.coda = '';
    }
  });
  return joinSyllables(syllables);
}

function applyTensification(word: string): string {
  const syllables = splitSyllables(word);
  syllables.forEach((syllable, index) => {
    const previous = syllables[index - 1];
    if (previous && STOP_CODAS.includes(previous.coda)) {
      syllable.onset = TENSE_ONSETS[syllable.onset] ?? syllable.onset;
    }
  });
  return joinSyllables(syllables);
}

function convertWord(word: string): string {
  // es-hangul 2.4 inserts ㄴ before a y-vowel suffix (기울여 → 기울려), so liaison runs first.
  // Its hardConversion tensifies after every nasal (잠시 → 잠씨), so only stops are handled, last.
  const standardized = standardizePronunciation(applyLiaison(word), { hardConversion: false });
  return applyTensification(standardized);
}

/** Respells Korean text in Hangul as it is pronounced: 걷고 있어요 → 걷꼬 이써요. */
export function convertToPronunciation(text: string): string {
  return Object.entries(PRONUNCIATION_OVERRIDES)
    .reduce((result, [spelling, respelling]) => result.replaceAll(spelling, respelling), text)
    .replace(/[가-힣]+/g, convertWord);
}
