import { create, type Font } from 'fontkit';

/** Returns each of `characters` that the font lacks, in the form `가 (U+AC00)`. */
export function findMissingGlyphs(fontData: Buffer, characters: readonly string[]): string[] {
  const font = create(fontData) as Font;
  return characters.flatMap((character) => {
    const codePoint = character.codePointAt(0) ?? 0;
    if (font.hasGlyphForCodePoint(codePoint)) return [];
    return [`${character} (U+${codePoint.toString(16).toUpperCase().padStart(4, '0')})`];
  });
}
