import type { TextStyle } from 'react-native';

import type { Language } from '../model/cue';
import type { FontFamily } from './fonts';

type FontStyle = TextStyle & { fontFamily: FontFamily };

function createFontStyle(fontFamily: FontFamily, fontSize: number, lineHeight: number): FontStyle {
  return { fontFamily, fontSize, lineHeight };
}

function createCapitalsStyle(fontStyle: FontStyle, letterSpacing: number): FontStyle {
  return { ...fontStyle, letterSpacing, textTransform: 'uppercase' };
}

const en = {
  /** Screen titles, in capitals. */
  title: createCapitalsStyle(createFontStyle('Montserrat-ExtraBold', 23, 31), 0.6),
  /** Titles of sheets, dialogs and messages. */
  heading: createFontStyle('Montserrat-SemiBold', 19, 26),
  /** Tracked capitals above a title. */
  overline: createCapitalsStyle(createFontStyle('Montserrat-SemiBold', 12, 18), 2.4),
  /** The label of a filled button. */
  action: createCapitalsStyle(createFontStyle('Montserrat-ExtraBold', 13, 20), 1.6),
  /** The guidance sentence. */
  sentence: createFontStyle('Montserrat-Regular', 27, 40),
  /** The sentence on a short phone, and the instruction inside the rest circle. */
  sentenceSmall: createFontStyle('Montserrat-Regular', 23, 33),
  /** Digits only: `figure` and `figureSmall` are Montserrat in both languages. */
  figure: createFontStyle('Montserrat-SemiBold', 24, 30),
  figureSmall: createFontStyle('Montserrat-SemiBold', 17, 22),
  body: createFontStyle('Montserrat-Regular', 15, 22),
  bodyMedium: createFontStyle('Montserrat-Medium', 15, 22),
  bodyStrong: createFontStyle('Montserrat-SemiBold', 15, 22),
  /** Section labels. */
  label: createFontStyle('Montserrat-Medium', 13, 20),
  caption: createFontStyle('Montserrat-Regular', 13, 20),
  footnote: createFontStyle('Montserrat-Regular', 12, 18),
};

export type TextVariant = keyof typeof en;

const ko: typeof en = {
  title: createFontStyle('NotoSansKR-SemiBold', 24, 34),
  heading: createFontStyle('NotoSansKR-SemiBold', 19, 28),
  overline: { ...createFontStyle('NotoSansKR-SemiBold', 13, 19), letterSpacing: 1.2 },
  action: { ...createFontStyle('NotoSansKR-SemiBold', 15, 22), letterSpacing: 0.4 },
  sentence: createFontStyle('GowunBatang-Regular', 30, 48),
  sentenceSmall: createFontStyle('GowunBatang-Regular', 25, 40),
  figure: en.figure,
  figureSmall: en.figureSmall,
  body: { ...en.body, fontFamily: 'NotoSansKR-Regular' },
  bodyMedium: { ...en.bodyMedium, fontFamily: 'NotoSansKR-Regular' },
  bodyStrong: { ...en.bodyStrong, fontFamily: 'NotoSansKR-SemiBold' },
  label: { ...en.label, fontFamily: 'NotoSansKR-SemiBold' },
  caption: { ...en.caption, fontFamily: 'NotoSansKR-Regular' },
  footnote: { ...en.footnote, fontFamily: 'NotoSansKR-Regular' },
};

export const typography: Record<Language, typeof en> = { en, ko };

const DISPLAY_VARIANTS: readonly TextVariant[] = ['title', 'sentence', 'sentenceSmall', 'figure'];

/** Display type stops at 150%, where one long word still fits a 320 pt screen. */
export function getMaxFontScale(variant: TextVariant): number {
  return DISPLAY_VARIANTS.includes(variant) ? 1.5 : 2;
}
