import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

export const CLIP_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/voice');
export const MANIFEST_PATH = path.join(CLIP_DIRECTORY, 'manifest.json');
export const DURATION_TABLE_PATH = path.join(
  PROJECT_DIRECTORY,
  'src/content/cues/clipDurations.json',
);
export const ASSET_TABLE_PATH = path.join(PROJECT_DIRECTORY, 'src/device/audio/clipAssets.ts');
export const VARIANT_PATH = path.join(__dirname, 'calmVariant.txt');
