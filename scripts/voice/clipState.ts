import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { CueDefinition } from '../../src/content/cues/cueDefinitions';
import { computeHash, type ClipState } from './manifest';
import { CLIP_DIRECTORY } from './paths';
import { computeSynthesisHash } from './synthesizer';

export function readClipState({ textKo, audioFile }: CueDefinition): ClipState {
  const clipPath = path.join(CLIP_DIRECTORY, audioFile);
  return {
    textKo,
    synthesisHash: computeSynthesisHash(textKo),
    fileHash: existsSync(clipPath) ? computeHash(readFileSync(clipPath)) : null,
  };
}
