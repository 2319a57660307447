import { CUE_DEFINITIONS } from '../../src/content/cues/cueDefinitions';
import { resources } from '../../src/i18n/resources';
import type { Language } from '../../src/model/cue';
import licenceCatalog from '../../src/screens/information/licenceCatalog.json';

const PRINTABLE_ASCII = String.fromCodePoint(
  ...Array.from({ length: 0x7f - 0x20 }, (_, index) => 0x20 + index),
);
/** Separators and signs that components place between strings. */
const PUNCTUATION = '·–—…’';
/** Phones print these in Korean times, while some versions of Node's ICU print AM and PM. */
const KOREAN_DAY_PERIODS = '오전오후';
/** Control, format and non-ASCII space characters have no outline, so any font can supply them. */
const INVISIBLE_CHARACTER = /[\p{C}\p{Z}]/u;

function collectStrings(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return Object.values(value as object).flatMap(collectStrings);
}

/** Every month, weekday and day period, and a number with each separator. */
function getIntlSamples(language: Language): string[] {
  const dateFormat = new Intl.DateTimeFormat(language, {
    dateStyle: 'full',
    timeStyle: 'short',
    timeZone: 'UTC',
  });
  const dates = Array.from({ length: 12 }, (_, monthIndex) =>
    dateFormat.format(Date.UTC(2024, monthIndex, 1, 2 * monthIndex)),
  );
  return [...dates, new Intl.NumberFormat(language).format(-1234.5)];
}

/** `sentence` is the text of the `sentence` variants in `theme/typography.ts`. */
export type TextScope = 'interface' | 'sentence';

function getTexts(language: Language, scope: TextScope): string[] {
  if (scope === 'sentence') {
    return [
      ...CUE_DEFINITIONS.map((cue) => (language === 'ko' ? cue.textKo : cue.textEn)),
      ...collectStrings(resources[language].walk),
    ];
  }
  return [
    ...collectStrings(resources[language]),
    ...collectStrings(licenceCatalog),
    ...getIntlSamples(language),
    language === 'ko' ? KOREAN_DAY_PERIODS : '',
  ];
}

/** Returns the sorted, distinct characters that `scopes` can show in `language`. */
export function getRequiredCharacters(language: Language, scopes: readonly TextScope[]): string[] {
  const text =
    PRINTABLE_ASCII + PUNCTUATION + scopes.flatMap((scope) => getTexts(language, scope)).join('');
  // Titles and buttons are set in capitals.
  return [...new Set(text + text.toUpperCase())]
    .filter((character) => character === ' ' || !INVISIBLE_CHARACTER.test(character))
    .sort();
}
