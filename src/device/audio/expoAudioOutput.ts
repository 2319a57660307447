import type { AudioOutput, AudioSession, LoopSound } from '../../services/audioOutput';
import { createTaskQueue } from '../../services/taskQueue';
import {
  createClipPlayer,
  createLoopPlayer,
  type Player,
  type PlayerLibrary,
} from './expoAudioPlayers';
import { createIosKeepAlive, type BackgroundTasks } from './iosKeepAlive';
import { createSessionModeController, type SessionLibrary, type SessionMode } from './sessionMode';

export interface ExpoAudioOutputDependencies {
  library: PlayerLibrary & SessionLibrary;
  /** Metro asset ids by cue id. */
  clipAssets: Readonly<Record<string, number>>;
  soundAssets: Readonly<Record<LoopSound, number>>;
  /** Given on iOS only, where it turns on the silent loop. */
  backgroundTasks?: BackgroundTasks;
  /** Given on Android only, where it turns on the handling of calls and lost audio focus. */
  isCallActive?: () => boolean;
}

interface SessionState {
  isDucking: boolean;
  /**
   * Another app took audio focus during the last cue. expo-audio cannot abandon focus until Android
   * returns it, and no event reports that, so the deactivation is repeated on each tick.
   */
  hasLostFocus: boolean;
  players: Set<Player>;
}

/**
 * Imports no native module, so the dev entry point can play the real clips in a browser:
 *
 *     import * as ExpoAudio from 'expo-audio';
 *     createExpoAudioOutput({ library: ExpoAudio, clipAssets: CLIP_ASSETS, soundAssets: SOUND_ASSETS });
 *
 * The phone has one audio session. Its mode is derived from the open sessions and applied through
 * a queue, so a pause or an end in the middle of a change is applied right after that change.
 */
export function createExpoAudioOutput(dependencies: ExpoAudioOutputDependencies): AudioOutput {
  const { library, clipAssets, soundAssets, backgroundTasks, isCallActive } = dependencies;
  const modeController = createSessionModeController(library, isCallActive);
  const keepAlive =
    backgroundTasks &&
    createIosKeepAlive(backgroundTasks, () => createLoopPlayer(library, soundAssets.silence, 1));
  const sessions = new Set<SessionState>();
  const enqueueChange = createTaskQueue();
  let pendingChangeCount = 0;

  function getRequiredMode(): SessionMode {
    if (sessions.size === 0) return 'inactive';
    return [...sessions].some(({ isDucking }) => isDucking) ? 'duckOthers' : 'mixWithOthers';
  }

  /** Players wait for the mode: under the default iOS category, `play()` stops the user's music. */
  function startPlayers(): void {
    const mode = getRequiredMode();
    if (pendingChangeCount > 0 || !modeController.canPlayIn(mode)) return;
    if (mode === 'mixWithOthers') keepAlive?.ensureLoop();
    for (const { players } of sessions) players.forEach((player) => player.ensureStarted());
  }

  function synchronizeMode(): Promise<void> {
    pendingChangeCount += 1;
    return enqueueChange(async () => {
      const mode = getRequiredMode();
      if (!modeController.isApplied(mode)) {
        keepAlive?.suspendLoop();
        await modeController.applyMode(mode);
      }
      if (mode === 'inactive') keepAlive?.release();
      pendingChangeCount -= 1;
      startPlayers();
    });
  }

  function shouldAbandonFocus(): boolean {
    const states = [...sessions];
    const isIdle = states.every(({ isDucking, players }) => !isDucking && players.size === 0);
    return isIdle && states.some(({ hasLostFocus }) => hasLostFocus);
  }

  function recoverPlayback(): void {
    if (pendingChangeCount > 0) return;
    if (shouldAbandonFocus()) modeController.invalidateMode();
    // A failed change to `duckOthers` is not retried, since that would cut the cue.
    const mode = getRequiredMode();
    if (mode === 'duckOthers' || modeController.isApplied(mode)) startPlayers();
    else void synchronizeMode();
  }

  function getClipAsset(cueId: string): number {
    const asset = clipAssets[cueId];
    if (asset === undefined) throw new Error(`clipAssets has no entry for cue id "${cueId}"`);
    return asset;
  }

  function openSession(): AudioSession {
    const state: SessionState = { isDucking: false, hasLostFocus: false, players: new Set() };
    sessions.add(state);
    void synchronizeMode();

    function addPlayer(player: Player): Player {
      state.players.add(player);
      startPlayers();
      return {
        ...player,
        release() {
          if (isCallActive && state.isDucking) {
            state.hasLostFocus ||= isCallActive() || player.isInterrupted();
          }
          state.players.delete(player);
          player.release();
        },
      };
    }

    return {
      playClip: (cue, volume, onEnd) =>
        addPlayer(createClipPlayer(library, getClipAsset(cue.id), volume, onEnd)),
      playLoop: (sound, volume) => addPlayer(createLoopPlayer(library, soundAssets[sound], volume)),
      recoverPlayback,
      setDucking(isDucking) {
        state.isDucking = isDucking;
        if (isDucking) state.hasLostFocus = false;
        return synchronizeMode();
      },
      close() {
        sessions.delete(state);
        state.players.forEach((player) => player.release());
        return synchronizeMode();
      },
    };
  }

  return { openSession };
}
