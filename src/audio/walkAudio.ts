import type { Cue } from '../model/cue';

/** All sound of one walk. No method throws or rejects. */
export interface WalkAudio {
  /**
   * Plays `cue` in the chosen voice, and resolves once music is restored: after completion, failure,
   * timeout or `stopCue`, and at once during a call. A cue that is still playing is stopped first.
   */
  playCue(cue: Cue): Promise<void>;
  stopCue(): void;
  /** The audio starts paused. Pausing also stops the current cue. */
  setPaused(isPaused: boolean): void;
  /** Called on every 1 s tick of the walk. */
  handleTick(): void;
  /** Resolves once every player, timer and subscription is released. */
  close(): Promise<void>;
}
