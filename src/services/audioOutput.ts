import type { Cue } from '../model/cue';
import type { BackgroundSound } from '../model/sound';

export type LoopSound = BackgroundSound | 'silence';
export type PlaybackResult = 'completed' | 'failed';

export interface Playback {
  /** Stops the sound and frees its player. Idempotent, and required after the sound has ended too. */
  release(): void;
}

export interface LoopPlayback extends Playback {
  /** `volume` is in the range 0–1. */
  setVolume(volume: number): void;
}

/** Holds the phone's audio session, mixed with other apps' audio, until `close`. */
export interface AudioSession {
  /** Resolves once the mode is applied, and never rejects. A change interrupts every player. */
  setDucking(isDucking: boolean): Promise<void>;
  /** Throws when no player can be created. `onEnd` is not guaranteed to fire. */
  playClip(cue: Cue, volume: number, onEnd: (result: PlaybackResult) => void): Playback;
  /** Throws when no player can be created. */
  playLoop(sound: LoopSound, volume: number): LoopPlayback;
  /** Retries a failed mode change, and restarts the loops that the operating system stopped. */
  recoverPlayback(): void;
  /** Ends ducking, even if `setDucking(true)` is called later. Idempotent, and never rejects. */
  close(): Promise<void>;
}

export interface AudioOutput {
  /** Sessions may overlap: closing one does not interrupt another. */
  openSession(): AudioSession;
}
