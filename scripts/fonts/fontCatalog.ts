import path from 'node:path';

import type { Language } from '../../src/model/cue';
import type { FontFamily } from '../../src/theme/fonts';
import type { TextScope } from './requiredCharacters';

export const FONT_DIRECTORY = path.join(__dirname, '../../assets/fonts');

export interface Typeface {
  name: string;
  packageName: string;
  /** The interface language whose text the typeface must cover. */
  language: Language;
  scopes: readonly TextScope[];
}

const MONTSERRAT: Typeface = {
  name: 'Montserrat',
  packageName: '@expo-google-fonts/montserrat',
  language: 'en',
  scopes: ['interface', 'sentence'],
};
const NOTO_SANS_KR: Typeface = {
  name: 'Noto Sans KR',
  packageName: '@expo-google-fonts/noto-sans-kr',
  language: 'ko',
  scopes: ['interface'],
};
const GOWUN_BATANG: Typeface = {
  name: 'Gowun Batang',
  packageName: '@expo-google-fonts/gowun-batang',
  language: 'ko',
  scopes: ['sentence'],
};

export const TYPEFACES = [MONTSERRAT, NOTO_SANS_KR, GOWUN_BATANG];

const SOURCES: Record<FontFamily, { typeface: Typeface; weight: string }> = {
  'Montserrat-Regular': { typeface: MONTSERRAT, weight: '400Regular' },
  'Montserrat-Medium': { typeface: MONTSERRAT, weight: '500Medium' },
  'Montserrat-SemiBold': { typeface: MONTSERRAT, weight: '600SemiBold' },
  'Montserrat-ExtraBold': { typeface: MONTSERRAT, weight: '800ExtraBold' },
  'NotoSansKR-Regular': { typeface: NOTO_SANS_KR, weight: '400Regular' },
  'NotoSansKR-SemiBold': { typeface: NOTO_SANS_KR, weight: '600SemiBold' },
  'GowunBatang-Regular': { typeface: GOWUN_BATANG, weight: '400Regular' },
};

function getPackageFilePath({ packageName }: Typeface, relativePath: string): string {
  return path.join(__dirname, '../../node_modules', packageName, relativePath);
}

export function getFontLicencePath(typeface: Typeface): string {
  return getPackageFilePath(typeface, 'LICENSE_FONT');
}

export const FONTS = Object.entries(SOURCES).map(([fontFamily, { typeface, weight }]) => {
  const sourceName = `${typeface.name.replaceAll(' ', '')}_${weight}.ttf`;
  return {
    fontFamily,
    language: typeface.language,
    scopes: typeface.scopes,
    sourcePath: getPackageFilePath(typeface, `${weight}/${sourceName}`),
    outputPath: path.join(FONT_DIRECTORY, `${fontFamily}.ttf`),
  };
});
