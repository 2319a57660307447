import type { Position } from '../model/walk';
import type { Unsubscribe } from './subscription';

export interface LocationFix extends Position {
  epochMs: number;
}

export interface LocationFeed {
  /** Emits unfiltered fixes, also while locked. Without permission it emits none and never prompts. */
  subscribe(onFix: (fix: LocationFix) => void): Unsubscribe;
}
