import type { Cue } from '../model/cue';
import type { Phase } from '../model/walk';

export type PauseReason = 'user' | 'headphones' | 'relaunch';

export interface RestState {
  /** On the axis of `Clock.getMonotonicMs`. */
  startMonotonicMs: number;
  durationMs: number;
}

/** What the screens show. It is not updated while the app is in the background. */
export interface WalkState {
  status: 'idle' | 'walking' | 'paused' | 'resting' | 'finished';
  walkId: string | null;
  phase: Phase;
  /** The cue whose sentence is on screen. */
  cue: Cue | null;
  pauseReason: PauseReason | null;
  rest: RestState | null;
  /** True when End would run the closing, false when it would finish at once. */
  endRunsClosing: boolean;
}

export const IDLE_WALK_STATE: WalkState = {
  status: 'idle',
  walkId: null,
  phase: 'settling',
  cue: null,
  pauseReason: null,
  rest: null,
  endRunsClosing: false,
};
