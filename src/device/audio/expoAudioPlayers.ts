import type * as ExpoAudio from 'expo-audio';

import type { LoopPlayback, PlaybackResult } from '../../services/audioOutput';

export type PlayerLibrary = Pick<typeof ExpoAudio, 'createAudioPlayer'>;

export interface Player extends LoopPlayback {
  /** Starts a clip once, and a loop whenever it is not playing. Never throws. */
  ensureStarted(): void;
  isPlaying(): boolean;
  /** True when the player is not playing, although it has neither ended nor been released. */
  isInterrupted(): boolean;
}

const PLAYER_OPTIONS: ExpoAudio.AudioPlayerOptions = {
  // Otherwise iOS deactivates the session 100 ms after any player stops.
  keepAudioSessionActive: true,
  // Progress is unused, and completion and errors are reported regardless of this interval.
  updateInterval: 60_000,
};

/** Every call on a released native player throws, so each method checks `isReleased`. */
function wrapPlayer(
  nativePlayer: ExpoAudio.AudioPlayer,
  startPlayer: () => void,
  hasEnded = () => false,
): Player {
  let isReleased = false;
  return {
    ensureStarted() {
      if (!isReleased) startPlayer();
    },
    isPlaying: () => !isReleased && nativePlayer.playing,
    isInterrupted: () => !isReleased && !hasEnded() && !nativePlayer.playing,
    setVolume(volume) {
      if (!isReleased) nativePlayer.volume = volume;
    },
    release() {
      if (isReleased) return;
      isReleased = true;
      // No `pause()`: on Android it would abandon audio focus before the release delay.
      nativePlayer.removeAllListeners('playbackStatusUpdate');
      nativePlayer.remove();
      nativePlayer.release();
    },
  };
}

/** `play()` throws on iOS when the session cannot be activated, as during a call. */
function tryPlay(nativePlayer: ExpoAudio.AudioPlayer): boolean {
  try {
    nativePlayer.play();
    return true;
  } catch {
    return false;
  }
}

export function createClipPlayer(
  library: PlayerLibrary,
  asset: number,
  volume: number,
  onEnd: (result: PlaybackResult) => void,
): Player {
  const nativePlayer = library.createAudioPlayer(asset, PLAYER_OPTIONS);
  nativePlayer.volume = volume;
  let hasStarted = false;
  let hasEnded = false;

  function endClip(result: PlaybackResult): void {
    hasEnded = true;
    onEnd(result);
  }

  function startClip(): void {
    if (hasStarted) return;
    hasStarted = true;
    if (!tryPlay(nativePlayer)) endClip('failed');
  }

  nativePlayer.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
    if (error) endClip('failed');
    else if (didJustFinish) endClip('completed');
  });
  return wrapPlayer(nativePlayer, startClip, () => hasEnded);
}

export function createLoopPlayer(library: PlayerLibrary, asset: number, volume: number): Player {
  const nativePlayer = library.createAudioPlayer(asset, PLAYER_OPTIONS);
  nativePlayer.volume = volume;
  nativePlayer.loop = true;
  return wrapPlayer(nativePlayer, () => {
    if (!nativePlayer.playing) tryPlay(nativePlayer);
  });
}
