import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '../commands';

export const CLIP_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'assets/voice');
export const MANIFEST_PATH = path.join(CLIP_DIRECTORY, 'manifest.json');
export const DURATION_TABLE_PATH = path.join(
  REPOSITORY_DIRECTORY,
  'src/content/cues/clipDurations.json',
);
export const ASSET_TABLE_PATH = path.join(REPOSITORY_DIRECTORY, 'src/device/audio/clipAssets.ts');
export const VARIANT_PATH = path.join(__dirname, 'calmVariant.txt');
