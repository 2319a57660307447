import type { Cue } from '../model/cue';
import type { HapticKind } from './haptics';

export type WatchCommand = 'pause' | 'resume';

export interface WatchDisplay {
  status: 'walking' | 'paused' | 'resting';
  cue: Cue | null;
}

/** No method throws or waits for the watch. */
export interface WatchSession {
  updateDisplay(display: WatchDisplay): void;
  playHaptic(kind: HapticKind): void;
  close(): void;
}

export interface WatchCompanion {
  /** False on Android, where a session does nothing. */
  readonly isSupported: boolean;
  openSession(onCommand: (command: WatchCommand) => void): WatchSession;
}
