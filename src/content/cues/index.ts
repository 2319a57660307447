import type { Cue } from '../../model/cue';
import clipDurations from './clipDurations.json';
import { CUE_DEFINITIONS } from './cueDefinitions';

const DURATIONS_MS: Record<string, number> = clipDurations;

function getDurationMs(id: string): number {
  const durationMs = DURATIONS_MS[id];
  if (durationMs === undefined) {
    throw new Error(`clipDurations.json has no cue id "${id}". Run "npm run generate:voice".`);
  }
  return durationMs;
}

export const CUES: readonly Cue[] = CUE_DEFINITIONS.map((definition) => ({
  ...definition,
  durationMs: getDurationMs(definition.id),
}));

const CUES_BY_ID = new Map(CUES.map((cue) => [cue.id, cue]));

export function getCue(id: string): Cue | undefined {
  return CUES_BY_ID.get(id);
}
