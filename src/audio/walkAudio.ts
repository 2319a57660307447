import type { Cue } from '../model/cue';
import type { Unsubscribe } from '../services/subscription';
import { waitForDelay, waitForPromise } from '../services/waiting';
import type { AudioServices, AudioSettings } from './audioDependencies';
import { createBackgroundLoop } from './backgroundLoop';
import { runCueSequence, SESSION_CHANGE_TIMEOUT_MS, type CueFailure } from './cueSequence';

/** Short, because a headphone disconnect pauses the walk with the loop on the speaker. */
const PAUSE_FADE_OUT_MS = 200;
const CLOSE_FADE_OUT_MS = 1500;

/** All sound of one walk. No method throws or rejects. */
export interface WalkAudio {
  /**
   * Plays `cue` in the chosen voice, and resolves once music is restored: after completion, failure,
   * timeout or `stopCue`, and at once during a call or a pause. A cue that is still playing is
   * stopped first.
   */
  playCue(cue: Cue, onFailure?: (failure: CueFailure) => void): Promise<void>;
  stopCue(): void;
  /** The audio starts paused. Pausing also stops the current cue. */
  setPaused(isPaused: boolean): void;
  /** Called on every 1 s tick of the walk. */
  handleTick(): void;
  /**
   * Resolves once every player, timer and subscription is released. A stopped cue's release delay
   * and the loop's fade-out run on `Clock` timers, so stop `BackgroundRuntime` only afterwards.
   */
  close(): Promise<void>;
  /** Silences everything and restores music without waiting for any timer. */
  closeImmediately(): void;
}

export function openWalkAudio(
  services: AudioServices,
  getSettings: () => AudioSettings,
): WalkAudio {
  const { audioInterruptions, audioOutput, clock, speechSynthesizer } = services;
  const session = audioOutput.openSession();
  const backgroundLoop = createBackgroundLoop(clock, session);
  let state: 'paused' | 'running' | 'closed' = 'paused';
  let cueAbortController: AbortController | null = null;
  let lastCuePromise = Promise.resolve();
  let unsubscribeFromCalls: Unsubscribe | null = null;

  /** The device polls for calls, so the subscription is held only while there is a sound to stop. */
  function updateCallSubscription(): void {
    const hasSound = cueAbortController !== null || getSettings().backgroundSound !== null;
    if (state === 'running' && hasSound) {
      unsubscribeFromCalls ??= audioInterruptions.subscribeToCalls(handleCallChange);
    } else {
      unsubscribeFromCalls?.();
      unsubscribeFromCalls = null;
    }
  }

  function handleCallChange(isCallActive: boolean): void {
    if (isCallActive) stopCue();
    updateBackgroundLoop();
  }

  function updateBackgroundLoop(): void {
    const { backgroundSound } = getSettings();
    if (state !== 'running' || !backgroundSound) backgroundLoop.stopSound(PAUSE_FADE_OUT_MS);
    else if (audioInterruptions.isCallActive()) backgroundLoop.stopSound(0);
    else backgroundLoop.startSound(backgroundSound);
    updateCallSubscription();
  }

  function stopCue(): void {
    cueAbortController?.abort();
  }

  function playCue(cue: Cue, onFailure?: (failure: CueFailure) => void): Promise<void> {
    stopCue();
    if (state !== 'running' || audioInterruptions.isCallActive()) return lastCuePromise;
    const abortController = new AbortController();
    cueAbortController = abortController;
    updateCallSubscription();

    lastCuePromise = lastCuePromise.then(async () => {
      await runCueSequence({
        clock,
        speechSynthesizer,
        session,
        backgroundLoop,
        cue,
        settings: getSettings(),
        signal: abortController.signal,
        onFailure,
      });
      if (cueAbortController === abortController) cueAbortController = null;
      updateCallSubscription();
    });
    return lastCuePromise;
  }

  function setPaused(isPaused: boolean): void {
    if (state === 'closed') return;
    state = isPaused ? 'paused' : 'running';
    if (isPaused) stopCue();
    updateBackgroundLoop();
  }

  function handleTick(): void {
    if (state === 'closed') return;
    updateBackgroundLoop();
    session.recoverPlayback();
  }

  function stopAllSound(fadeOutMs: number): void {
    state = 'closed';
    stopCue();
    updateCallSubscription();
    backgroundLoop.stopSound(fadeOutMs);
  }

  async function close(): Promise<void> {
    stopAllSound(CLOSE_FADE_OUT_MS);
    if (backgroundLoop.hasPlayer()) await waitForDelay(clock, CLOSE_FADE_OUT_MS);
    backgroundLoop.stopSound(0);
    await lastCuePromise;
    await waitForPromise({ clock, timeoutMs: SESSION_CHANGE_TIMEOUT_MS }, () => session.close());
  }

  function closeImmediately(): void {
    stopAllSound(0);
    void session.close();
  }

  return { playCue, stopCue, setPaused, handleTick, close, closeImmediately };
}
