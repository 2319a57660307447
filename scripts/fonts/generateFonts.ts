import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';

import { FONT_DIRECTORY, FONTS, getFontLicencePath, TYPEFACES } from './fontCatalog';
import { findMissingGlyphs } from './glyphCoverage';
import { getRequiredCharacters } from './requiredCharacters';

const SUBSET_OPTIONS = {
  targetFormat: 'truetype' as const,
  // Kerning, standard ligatures and tabular figures. The other features only add unused glyphs.
  keepFeatures: ['kern', 'liga', 'tnum'],
  noHinting: true,
  // The licence description and its URL, which the OFL requires each copy to carry.
  preserveNameIds: [13, 14],
};

async function generateFonts(): Promise<void> {
  for (const { fontFamily, language, scopes, sourcePath, outputPath } of FONTS) {
    const characters = getRequiredCharacters(language, scopes);
    const subset = await subsetFont(readFileSync(sourcePath), characters.join(''), SUBSET_OPTIONS);
    writeFileSync(outputPath, subset);
    console.log(`${fontFamily}: ${characters.length} characters, ${subset.byteLength} bytes`);

    const missingGlyphs = findMissingGlyphs(subset, characters);
    if (missingGlyphs.length > 0) {
      console.error(
        `The source of ${fontFamily} has no glyph for ${missingGlyphs.join(', ')}. ` +
          `Remove those characters from the "${language}" strings.`,
      );
      process.exitCode = 1;
    }
  }

  for (const typeface of TYPEFACES) {
    const licenceName = `${typeface.name.replaceAll(' ', '')}-OFL.txt`;
    writeFileSync(
      path.join(FONT_DIRECTORY, licenceName),
      readFileSync(getFontLicencePath(typeface)),
    );
  }
}

void generateFonts();
