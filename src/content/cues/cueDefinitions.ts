import type { Cue } from '../../model/cue';
import { BODY_POOLS } from './body';
import { BREATH_STEPS_POOLS } from './breathSteps';
import { CLOSING_POOLS } from './closing';
import { FEET_POOLS } from './feet';
import { HERE_NOW_POOLS } from './hereNow';
import { LOOK_AROUND_POOLS } from './lookAround';
import { PACE_POOLS } from './pace';
import { SETTLING_POOLS } from './settling';
import { SOUND_SIGHT_POOLS } from './soundSight';
import { STATION_POOLS } from './station';

export type CueDefinition = Omit<Cue, 'durationMs'>;

const POOLS = [
  ...SETTLING_POOLS,
  ...FEET_POOLS,
  ...BREATH_STEPS_POOLS,
  ...BODY_POOLS,
  ...SOUND_SIGHT_POOLS,
  ...LOOK_AROUND_POOLS,
  ...HERE_NOW_POOLS,
  ...STATION_POOLS,
  ...CLOSING_POOLS,
  ...PACE_POOLS,
];

/** The cues without their durations: the input from which `generate:voice` measures those. */
export const CUE_DEFINITIONS: readonly CueDefinition[] = POOLS.flatMap(
  ({ phase, kind, step, sentences }) =>
    Object.entries(sentences).map(([id, { ko, en }]) => ({
      id,
      phase,
      kind,
      step,
      textKo: ko,
      textEn: en,
      audioFile: `${id}.m4a`,
    })),
);
