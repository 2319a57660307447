import type { Cue } from '../../src/model/cue';
import type {
  AudioOutput,
  AudioSession,
  LoopPlayback,
  LoopSound,
  Playback,
  PlaybackResult,
} from '../../src/services/audioOutput';
import type { CancelTimer, Clock } from '../../src/services/clock';

export const CLIP_BEHAVIORS = ['complete', 'fail', 'neverComplete', 'throwOnPlay'] as const;
export type ClipBehavior = (typeof CLIP_BEHAVIORS)[number];

export interface PlayedClip {
  cue: Cue;
  volume: number;
  /** Monotonic time. */
  startMs: number;
  /** Monotonic time at which the player was released; `null` until then. */
  endMs: number | null;
}

export interface PlayingLoop {
  sound: LoopSound;
  volume: number;
}

export interface FakeAudioOutput extends AudioOutput {
  /** Every cue that reached `playClip`, whatever its behavior, in order. */
  readonly playedClips: readonly PlayedClip[];
  /** Applies to the clips that start afterwards. `complete` ends after `cue.durationMs`. */
  setClipBehavior(behavior: ClipBehavior): void;
  /** Duration of every later `setDucking` and `close`. The default is 0. */
  setSessionChangeDelay(delayMs: number): void;
  /** Whether other apps' audio is ducked. */
  isMusicDucked(): boolean;
  getPlayingLoops(): PlayingLoop[];
  /** Unreleased clip and loop players. */
  getOpenPlayerCount(): number;
  getOpenSessionCount(): number;
}

export function createFakeAudioOutput(clock: Clock): FakeAudioOutput {
  const playedClips: PlayedClip[] = [];
  const openClips = new Set<PlayedClip>();
  const openLoops = new Set<PlayingLoop>();
  const openSessions = new Set<{ isDucking: boolean }>();
  let clipBehavior: ClipBehavior = 'complete';
  let sessionChangeDelayMs = 0;

  function playClip(cue: Cue, volume: number, onEnd: (result: PlaybackResult) => void): Playback {
    const clip: PlayedClip = { cue, volume, startMs: clock.getMonotonicMs(), endMs: null };
    playedClips.push(clip);
    if (clipBehavior === 'throwOnPlay') {
      clip.endMs = clip.startMs;
      throw new Error(`No player could be created for cue ${cue.id}`);
    }

    openClips.add(clip);
    let cancelEnd: CancelTimer | undefined;
    if (clipBehavior === 'complete') {
      cancelEnd = clock.startTimeout(cue.durationMs, () => onEnd('completed'));
    } else if (clipBehavior === 'fail') {
      cancelEnd = clock.startTimeout(0, () => onEnd('failed'));
    }
    return {
      release() {
        cancelEnd?.();
        clip.endMs ??= clock.getMonotonicMs();
        openClips.delete(clip);
      },
    };
  }

  function playLoop(sound: LoopSound, volume: number): LoopPlayback {
    const loop = { sound, volume };
    openLoops.add(loop);
    return {
      setVolume: (nextVolume) => (loop.volume = nextVolume),
      release: () => openLoops.delete(loop),
    };
  }

  async function changeSession(applyChange: () => void): Promise<void> {
    if (sessionChangeDelayMs > 0) {
      await new Promise<void>((resolve) => clock.startTimeout(sessionChangeDelayMs, resolve));
    }
    applyChange();
  }

  function openSession(): AudioSession {
    const session = { isDucking: false };
    openSessions.add(session);
    return {
      playClip,
      playLoop,
      recoverPlayback() {},
      setDucking: (isDucking) => changeSession(() => (session.isDucking = isDucking)),
      close: () => changeSession(() => openSessions.delete(session)),
    };
  }

  return {
    openSession,
    playedClips,
    setClipBehavior: (behavior) => (clipBehavior = behavior),
    setSessionChangeDelay: (delayMs) => (sessionChangeDelayMs = delayMs),
    isMusicDucked: () => [...openSessions].some((session) => session.isDucking),
    getPlayingLoops: () => [...openLoops].map((loop) => ({ ...loop })),
    getOpenPlayerCount: () => openClips.size + openLoops.size,
    getOpenSessionCount: () => openSessions.size,
  };
}
