import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import { useApplication } from '../../application/applicationContext';
import { AppText } from '../../components/AppText';
import { MAX_NOTE_LENGTH, type Walk } from '../../model/walk';
import { colors, radii, space } from '../../theme/tokens';
import { getMaxFontScale, typography } from '../../theme/typography';
import { limitNoteEdit } from './noteLimit';

/** Fits above the keyboard of a 568 pt screen. A longer note scrolls inside the field. */
const MAX_INPUT_HEIGHT = 150;

interface NoteFieldProps {
  walk: Walk;
  onFocusChange(isFocused: boolean): void;
}

/** Saves every edit, so leaving the screen or the app needs no handling. */
export function NoteField({ walk, onFocusChange }: NoteFieldProps) {
  const { t } = useTranslation('report');
  const { walkArchive } = useApplication();
  const [note, setNote] = useState(walk.note);
  const [isFocused, setIsFocused] = useState(false);
  const length = countGraphemes(note);

  // `maxLength` counts UTF-16 units and, on iOS, blocks the composition of the last syllable. Text
  // within the limit is kept unchanged, so nothing is written back to the field during composition.
  function saveEdit(editedNote: string): void {
    const limitedNote = limitNoteEdit(note, editedNote);
    setNote(limitedNote);
    void walkArchive.updateWalk(walk.id, { note: limitedNote });
  }

  function updateFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange(hasFocus);
  }

  return (
    <View style={[styles.field, isFocused && styles.focusedField]}>
      <TextInput
        multiline
        aria-label={t('note.label')}
        placeholder={t('note.placeholder')}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={getMaxFontScale('body')}
        value={note}
        onChangeText={saveEdit}
        onFocus={() => updateFocus(true)}
        onBlur={() => updateFocus(false)}
        style={styles.input}
      />
      <AppText
        variant="footnote"
        color={length < MAX_NOTE_LENGTH ? 'textSecondary' : 'overline'}
        style={styles.counter}
      >
        {t('note.length', { length, maxLength: MAX_NOTE_LENGTH })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
  focusedField: { borderColor: colors.accent },
  // No `fontFamily`: the bundled fonts hold only the glyphs of the app's own text.
  input: {
    minHeight: 84,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingTop: 14,
    paddingBottom: space.xs,
    paddingHorizontal: 14,
    color: colors.text,
    fontSize: typography.en.body.fontSize,
    textAlignVertical: 'top',
    // The field's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  counter: { alignSelf: 'flex-end', paddingHorizontal: 14, paddingBottom: space.sm },
});
