import { combineCharacter, disassembleCompleteCharacter } from 'es-hangul';

export interface Syllable {
  onset: string;
  /** A compound vowel is spelled as its parts: ㅘ is `ㅗㅏ`. */
  vowel: string;
  /** Empty in an open syllable. A cluster is spelled as its parts: ㄺ is `ㄹㄱ`. */
  coda: string;
}

export function splitSyllables(word: string): Syllable[] {
  return [...word].map((character) => {
    const parts = disassembleCompleteCharacter(character);
    if (!parts) throw new Error(`"${character}" in word "${word}" is not a Hangul syllable`);
    return { onset: parts.choseong, vowel: parts.jungseong, coda: parts.jongseong };
  });
}

export function joinSyllables(syllables: Syllable[]): string {
  return syllables.map(({ onset, vowel, coda }) => combineCharacter(onset, vowel, coda)).join('');
}
