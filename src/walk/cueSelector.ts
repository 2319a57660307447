import { uniformInt } from 'pure-rand/distribution/uniformInt';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

import { CUES } from '../content/cues';
import type { Cue } from '../model/cue';

export type CuePool = Pick<Cue, 'phase' | 'kind' | 'step'>;

/** Draws cues without repeat from each pool, and resets a pool that is exhausted. */
export class CueSelector {
  private readonly usedCues: Cue[];

  constructor(
    private readonly random: RandomGenerator,
    usedCues: readonly Cue[],
  ) {
    this.usedCues = [...usedCues];
  }

  drawCue(pool: CuePool): Cue {
    const isInPool = ({ phase, kind, step }: Cue) =>
      phase === pool.phase && kind === pool.kind && step === pool.step;
    const poolCues = CUES.filter(isInPool);
    const drawnCues = this.usedCues.filter(isInPool);

    // Right after a reset, only the previous cue is excluded, so no sentence plays twice in a row.
    const countSinceReset = drawnCues.length % poolCues.length;
    const excludedCues = drawnCues.slice(-Math.max(countSinceReset, 1));
    const candidates = poolCues.filter((cue) => !excludedCues.includes(cue));

    const cue = candidates[uniformInt(this.random, 0, candidates.length - 1)];
    if (!cue) throw new Error(`cue pool ${JSON.stringify(pool)} has fewer than 2 cues`);
    this.usedCues.push(cue);
    return cue;
  }
}
