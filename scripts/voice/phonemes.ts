import { splitSyllables, type Syllable } from './hangul';

type PhonemeTable = Record<string, string>;

// prettier-ignore
const ONSETS: PhonemeTable = {
  ㄱ: 'g', ㄲ: 'k-', ㅋ: 'kh',
  ㄷ: 'd', ㄸ: 't-', ㅌ: 'th',
  ㅂ: 'b', ㅃ: 'p-', ㅍ: 'ph',
  ㅈ: 'dZ;', ㅉ: 'tS;-', ㅊ: 'tSh',
  ㅅ: 's', ㅆ: 's-', ㅎ: 'h',
  ㄴ: 'n', ㅁ: 'm', ㄹ: '*', ㅇ: '',
};
const WORD_INITIAL_ONSETS: PhonemeTable = { ㅂ: 'p', ㅈ: 'tS;' };

// prettier-ignore
const VOWELS: PhonemeTable = {
  ㅏ: 'a', ㅐ: 'E', ㅓ: '@', ㅔ: 'e', ㅗ: 'o', ㅜ: 'u', ㅡ: 'u-', ㅣ: 'i',
  ㅑ: 'ja', ㅒ: 'jE', ㅕ: 'j@', ㅖ: 'je', ㅛ: 'jo', ㅠ: 'ju',
  ㅗㅏ: 'wa', ㅗㅐ: 'wE', ㅗㅣ: 'we', ㅜㅓ: 'w@', ㅜㅔ: 'we', ㅜㅣ: 'wi', ㅡㅣ: 'u-j',
};
const CODAS: PhonemeTable = {
  '': '',
  ㄱ: 'q',
  ㄴ: 'n',
  ㄷ: 't-',
  ㄹ: 'l',
  ㅁ: 'm',
  ㅂ: 'p',
  ㅇ: 'N',
};

const SIBILANTS = new Set('ㅅㅆ');
const AFFRICATES = new Set('ㅈㅉㅊ');
/** Tense, aspirated and fricative onsets, which start a word on a high tone. */
const HIGH_TONE_ONSETS = new Set('ㄲㄸㅃㅉㅋㅌㅍㅊㅅㅆㅎ');
const STRESS_MARK = "'";

function getPhoneme(table: PhonemeTable, jamo: string): string {
  const phoneme = table[jamo];
  if (phoneme === undefined) throw new Error(`jamo "${jamo}" has no phoneme in this position`);
  return phoneme;
}

function getOnsetPhoneme({ onset, vowel }: Syllable, previous: Syllable | undefined): string {
  if (onset === 'ㄹ' && previous?.coda === 'ㄹ') return 'l';
  if (SIBILANTS.has(onset) && /^(i|j|wi)/.test(getPhoneme(VOWELS, vowel))) return 'S;';
  const wordInitialPhoneme = previous ? undefined : WORD_INITIAL_ONSETS[onset];
  return wordInitialPhoneme ?? getPhoneme(ONSETS, onset);
}

function getVowelPhoneme({ onset, vowel }: Syllable): string {
  const phoneme = getPhoneme(VOWELS, vowel);
  // The glide is silent after an affricate: 져 is pronounced 저.
  return AFFRICATES.has(onset) ? phoneme.replace(/^j/, '') : phoneme;
}

function getPitchPeakIndex([first, second]: Syllable[]): number {
  return first && second && !HIGH_TONE_ONSETS.has(first.onset) ? 1 : 0;
}

function convertWord(word: string): string {
  const syllables = splitSyllables(word);
  const pitchPeakIndex = getPitchPeakIndex(syllables);
  return syllables
    .flatMap((syllable, index) => [
      getOnsetPhoneme(syllable, syllables[index - 1]),
      (index === pitchPeakIndex ? STRESS_MARK : '') + getVowelPhoneme(syllable),
      getPhoneme(CODAS, syllable.coda),
    ])
    .filter((phoneme) => phoneme !== '')
    .join('|');
}

/** Converts the output of `convertToPronunciation` to espeak-ng's `[[phoneme]]` input. */
export function convertToPhonemes(pronunciation: string): string {
  return pronunciation.replace(
    /[가-힣]+( [가-힣]+)*/g,
    (phrase) => `[[${phrase.split(' ').map(convertWord).join(' ')}]]`,
  );
}
