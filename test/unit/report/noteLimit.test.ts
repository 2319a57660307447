import { limitNoteEdit } from '../../../src/screens/report/noteLimit';

test.each(['a', '한', '🌲', '👨‍👩‍👧', '🇰🇷', '한'.normalize('NFD')])(
  'a paste of 501 × %s keeps 500 whole characters',
  (character) => {
    expect(limitNoteEdit('', character.repeat(501))).toBe(character.repeat(500));
  },
);

test('the 500th Hangul syllable can be composed', () => {
  const prefix = '가'.repeat(499);
  const note = ['ㄱ', '기', '길'].reduce(
    (previousNote, syllable) => limitNoteEdit(previousNote, prefix + syllable),
    prefix,
  );
  expect(note).toBe(`${prefix}길`);
});

test('typing in the middle of a full note changes nothing', () => {
  const note = 'a'.repeat(250) + 'b'.repeat(250);
  expect(limitNoteEdit(note, `${'a'.repeat(250)}X${'b'.repeat(250)}`)).toBe(note);
});

test('a long paste in the middle keeps the text after it', () => {
  expect(limitNoteEdit('start end', `start ${'x'.repeat(600)}end`)).toBe(
    `start ${'x'.repeat(491)}end`,
  );
});
