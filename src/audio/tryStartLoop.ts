import type { AudioSession, LoopPlayback, LoopSound } from '../services/audioOutput';

/** Returns `null` when no player can be created: a walk continues without the loop. */
export function tryStartLoop(
  session: AudioSession,
  sound: LoopSound,
  volume: number,
): LoopPlayback | null {
  try {
    return session.playLoop(sound, volume);
  } catch {
    return null;
  }
}
