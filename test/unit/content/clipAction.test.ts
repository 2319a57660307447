import { chooseClipAction } from '../../../scripts/voice/manifest';

const clip = { textKo: '걸어 보세요.', synthesisHash: 'settings-1', fileHash: 'file-1' };
const synthesizedEntry = { ...clip, durationMs: 3000, loudnessLufs: -18, truePeakDb: -3 };
const recordedEntry = { ...synthesizedEntry, synthesisHash: null };

describe('a new cue', () => {
  test('without a file is synthesized', () => {
    expect(chooseClipAction({ ...clip, fileHash: null }, undefined)).toBe('synthesize');
  });

  test('with a file is imported as a recording', () => {
    expect(chooseClipAction(clip, undefined)).toBe('importRecording');
  });
});

describe('a synthesized clip', () => {
  test('is kept when nothing changed', () => {
    expect(chooseClipAction(clip, synthesizedEntry)).toBe('keep');
  });

  test('is synthesized again when its text changed', () => {
    expect(chooseClipAction({ ...clip, textKo: '서 보세요.' }, synthesizedEntry)).toBe(
      'synthesize',
    );
  });

  test('is synthesized again when its pronunciation or the voice changed', () => {
    expect(chooseClipAction({ ...clip, synthesisHash: 'settings-2' }, synthesizedEntry)).toBe(
      'synthesize',
    );
  });

  test('that was overwritten is imported as a recording', () => {
    expect(chooseClipAction({ ...clip, fileHash: 'file-2' }, synthesizedEntry)).toBe(
      'importRecording',
    );
  });

  test('that was overwritten is imported even when its text changed too', () => {
    const changedClip = { ...clip, textKo: '서 보세요.', fileHash: 'file-2' };
    expect(chooseClipAction(changedClip, synthesizedEntry)).toBe('importRecording');
  });
});

describe('an imported recording', () => {
  test('is not padded or encoded a second time', () => {
    expect(chooseClipAction(clip, recordedEntry)).toBe('keep');
  });

  test('is kept when the synthesized voice changed', () => {
    expect(chooseClipAction({ ...clip, synthesisHash: 'settings-2' }, recordedEntry)).toBe('keep');
  });

  test('is reported, not overwritten, when its text changed', () => {
    expect(chooseClipAction({ ...clip, textKo: '서 보세요.' }, recordedEntry)).toBe(
      'reportOutdatedRecording',
    );
  });

  test('that was deleted is synthesized', () => {
    expect(chooseClipAction({ ...clip, fileHash: null }, recordedEntry)).toBe('synthesize');
  });
});
