import { openWalkAudio, type WalkAudio } from '../audio/walkAudio';
import type { Cue } from '../model/cue';
import type { Services } from '../services';
import type { HapticKind } from '../services/haptics';
import type { WalkNotice } from '../services/notifier';
import type { WatchCommand, WatchDisplay, WatchSession } from '../services/watchCompanion';
import type { Settings } from '../settings/settingsSchema';
import { getBreathTurn } from './breathCycle';

/**
 * What the walker perceives without the screen: voice, haptics, the notice and the watch. It also
 * holds the background runtime, which keeps them working on a locked phone.
 */
export class WalkFeedback {
  readonly audio: WalkAudio;
  private watchSession: WatchSession | null;
  private notice: WalkNotice | null = null;
  private playingCuePromise: Promise<void> | null = null;
  private lastBreathTurnMs: number | null = null;
  private isReleased = false;

  constructor(
    private readonly services: Services,
    private readonly getSettings: () => Settings,
    onWatchCommand: (command: WatchCommand) => void,
  ) {
    services.backgroundRuntime.start();
    this.audio = openWalkAudio(services, getSettings);
    this.watchSession = getSettings().useAppleWatch
      ? services.watchCompanion.openSession(onWatchCommand)
      : null;
  }

  isPlayingCue(): boolean {
    return this.playingCuePromise !== null;
  }

  /** `onEnd` is not called for a cue that `stopCue` ended. */
  playCue(cue: Cue, onEnd: () => void): void {
    this.playHaptic(cue.kind === 'slowDown' ? 'slowDown' : 'cue');
    const promise = this.audio.playCue(cue);
    this.playingCuePromise = promise;
    void promise.then(() => {
      if (this.playingCuePromise !== promise) return;
      this.playingCuePromise = null;
      onEnd();
    });
  }

  stopCue(): void {
    this.playingCuePromise = null;
    this.audio.stopCue();
  }

  playHaptic(kind: HapticKind): void {
    if (!this.getSettings().haptics) return;
    this.services.haptics.playHaptic(kind);
    this.watchSession?.playHaptic(kind);
  }

  /** Plays once per turn of the breath. Both parameters are elapsed time. */
  playDueBreathHaptic(restStartMs: number, elapsedMs: number): void {
    const turn = getBreathTurn(elapsedMs - restStartMs);
    const turnStartMs = restStartMs + turn.startMs;
    if (turnStartMs === this.lastBreathTurnMs) return;
    this.lastBreathTurnMs = turnStartMs;
    this.playHaptic(turn.direction);
  }

  updateDisplay(display: WatchDisplay): void {
    const notice = display.status === 'walking' ? 'running' : 'paused';
    if (notice !== this.notice) this.services.notifier.showNotice(notice);
    this.notice = notice;
    this.watchSession?.updateDisplay(display);
  }

  closeWatchSession(): void {
    this.watchSession?.close();
    this.watchSession = null;
  }

  /** Fades the sound out, then releases. */
  async close(): Promise<void> {
    await this.audio.close();
    this.release();
  }

  /** Idempotent. After it, a locked phone may suspend the process at any moment. */
  release(): void {
    if (this.isReleased) return;
    this.isReleased = true;
    this.audio.closeImmediately();
    this.services.notifier.hideNotice();
    this.services.backgroundRuntime.stop();
  }
}
