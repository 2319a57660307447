import type { Cue, Language } from '../../model/cue';

/** Interchangeable sentences. A walk draws them in any order, so each must stand alone. */
export interface CuePool extends Pick<Cue, 'phase' | 'kind' | 'step'> {
  /** Keyed by cue id. Saved walks store these ids, so never renumber or reuse one. */
  sentences: Record<string, Record<Language, string>>;
}
