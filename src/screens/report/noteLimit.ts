import { collectGraphemes } from 'unicode-segmenter/grapheme';

import { MAX_NOTE_LENGTH } from '../../model/walk';

/**
 * Limits an edit to `MAX_NOTE_LENGTH` characters as the user sees them. The excess is dropped from
 * the inserted text, so typing in the middle of a full note does not erase its end.
 */
export function limitNoteEdit(previousNote: string, editedNote: string): string {
  const characters = collectGraphemes(editedNote);
  const excessCount = characters.length - MAX_NOTE_LENGTH;
  if (excessCount <= 0) return editedNote;

  const previousCharacters = collectGraphemes(previousNote);
  let insertionEnd = characters.length;
  while (insertionEnd > excessCount && characters[insertionEnd - 1] === previousCharacters.pop()) {
    insertionEnd -= 1;
  }
  characters.splice(insertionEnd - excessCount, excessCount);
  return characters.join('');
}
