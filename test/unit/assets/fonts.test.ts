import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { FONT_DIRECTORY, FONTS } from '../../../scripts/fonts/fontCatalog';
import { findMissingGlyphs } from '../../../scripts/fonts/glyphCoverage';
import { getRequiredCharacters } from '../../../scripts/fonts/requiredCharacters';

const MAX_TOTAL_BYTES = 1_500_000;
/** expo-router imports this icon font into the Android bundle. */
const ROUTER_FONT_PATH = path.join(
  __dirname,
  '../../../node_modules/@expo-google-fonts/material-symbols/400Regular/MaterialSymbols_400Regular.ttf',
);

test.each(FONTS)(
  '$fontFamily has every glyph of the "$language" text; if not, run "npm run generate:fonts"',
  ({ language, scopes, outputPath }) => {
    const missingGlyphs = findMissingGlyphs(
      readFileSync(outputPath),
      getRequiredCharacters(language, scopes),
    );

    expect(missingGlyphs).toEqual([]);
  },
);

test('a missing glyph is reported with its code point', () => {
  const latinFont = readFileSync(path.join(FONT_DIRECTORY, 'Montserrat-Regular.ttf'));

  expect(findMissingGlyphs(latinFont, ['a', '가'])).toEqual(['가 (U+AC00)']);
});

test('the required Korean characters include every weekday and day period', () => {
  expect(getRequiredCharacters('ko', ['interface'])).toEqual(
    expect.arrayContaining([...'월화수목금토일오전후년']),
  );
});

test('the bundled fonts total at most 1.5 MB, with the one that expo-router adds', () => {
  const totalBytes = readdirSync(FONT_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.ttf'))
    .reduce((sum, fileName) => sum + statSync(path.join(FONT_DIRECTORY, fileName)).size, 0);

  expect(totalBytes + statSync(ROUTER_FONT_PATH).size).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
});
