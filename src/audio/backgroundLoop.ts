import type { BackgroundSound } from '../model/sound';
import type { AudioSession, LoopPlayback } from '../services/audioOutput';
import type { Clock } from '../services/clock';
import { tryStartLoop } from './tryStartLoop';
import { createVolumeRamp } from './volumeRamp';

export const FADE_IN_MS = 2000;
/** Shorter than a clip's leading silence, so the loop is ducked before the first syllable. */
const DUCK_RAMP_MS = 400;

export interface BackgroundLoop {
  /** Fades `sound` in. Has no effect while that sound is playing. */
  startSound(sound: BackgroundSound): void;
  /** Fades out over `fadeOutMs`, then releases the player. */
  stopSound(fadeOutMs: number): void;
  /** 1 is full volume. */
  setDuckLevel(level: number): void;
  hasPlayer(): boolean;
}

/** The loop's volume is the product of two ramps: the fade and the duck level. */
export function createBackgroundLoop(clock: Clock, session: AudioSession): BackgroundLoop {
  let current: { sound: BackgroundSound; playback: LoopPlayback; isStopping: boolean } | null =
    null;
  let duckLevel = 1;
  const fadeRamp = createVolumeRamp(clock, 0, applyVolume);
  const duckRamp = createVolumeRamp(clock, 1, applyVolume);

  function applyVolume(): void {
    if (!current) return;
    current.playback.setVolume(fadeRamp.getLevel() * duckRamp.getLevel());
    if (current.isStopping && fadeRamp.getLevel() === 0) {
      current.playback.release();
      current = null;
      duckRamp.rampTo(duckLevel, 0);
    }
  }

  function stopSound(fadeOutMs: number): void {
    if (!current || (current.isStopping && fadeOutMs > 0)) return;
    current.isStopping = true;
    fadeRamp.rampTo(0, fadeOutMs);
  }

  function startSound(sound: BackgroundSound): void {
    if (current?.sound !== sound) {
      stopSound(0);
      const playback = tryStartLoop(session, sound, 0);
      if (!playback) return;
      current = { sound, playback, isStopping: false };
    } else if (current.isStopping) {
      current.isStopping = false;
    } else {
      return;
    }
    fadeRamp.rampTo(1, FADE_IN_MS);
  }

  function setDuckLevel(level: number): void {
    duckLevel = level;
    duckRamp.rampTo(level, current ? DUCK_RAMP_MS : 0);
  }

  return { startSound, stopSound, setDuckLevel, hasPlayer: () => current !== null };
}
