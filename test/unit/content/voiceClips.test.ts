import { readdirSync, readFileSync } from 'node:fs';
import { validateClip } from '../../../scripts/voice/clipFormat';
import { readClipState } from '../../../scripts/voice/clipState';
import { chooseClipAction, readManifest } from '../../../scripts/voice/manifest';
import { ASSET_TABLE_PATH, CLIP_DIRECTORY } from '../../../scripts/voice/paths';
import { CUES } from '../../../src/content/cues';

const manifest = readManifest();
const expectedFiles = CUES.map((cue) => cue.audioFile);
const clipFiles = readdirSync(CLIP_DIRECTORY).filter((name) => name.endsWith('.m4a'));

test('every cue has its clip', () => {
  expect(expectedFiles.filter((name) => !clipFiles.includes(name))).toEqual([]);
});

test('every clip belongs to a cue', () => {
  expect(clipFiles.filter((name) => !expectedFiles.includes(name))).toEqual([]);
});

test('every clip matches its current text, so generate:voice has nothing to do', () => {
  const outdatedCues = CUES.filter(
    (cue) => chooseClipAction(readClipState(cue), manifest[cue.id]) !== 'keep',
  );
  expect(outdatedCues.map((cue) => cue.id)).toEqual([]);
});

test('every cue has the measured duration of its clip', () => {
  expect(CUES.map((cue) => cue.durationMs)).toEqual(CUES.map((cue) => manifest[cue.id].durationMs));
});

test('every clip was measured within the duration, loudness and peak limits', () => {
  expect(() => Object.values(manifest).forEach(validateClip)).not.toThrow();
});

test('the asset table maps every cue id to its clip', () => {
  const rows = readFileSync(ASSET_TABLE_PATH, 'utf8').matchAll(/'(.+)': require\('.+\/(.+)'\)/g);
  expect([...rows].map(([, id, audioFile]) => [id, audioFile])).toEqual(
    CUES.map((cue) => [cue.id, cue.audioFile]),
  );
});
