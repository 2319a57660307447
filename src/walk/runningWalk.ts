import { shallow } from 'zustand/vanilla/shallow';

import { MINUTE_MS } from '../model/time';
import type { RestMinutes, WalkRecord } from '../model/walk';
import type { Services } from '../services';
import type { CancelTimer } from '../services/clock';
import type { Unsubscribe } from '../services/subscription';
import type { Settings } from '../settings/settingsSchema';
import { CueSchedule } from './cueSchedule';
import { TICK_MS } from './cueTiming';
import { getCurrentPhase } from './phasePlan';
import { WalkCheckpoints } from './walkCheckpoints';
import { WalkFeedback } from './walkFeedback';
import { WalkSensors } from './walkSensors';
import type { PauseReason, RestState, WalkState } from './walkState';
import { WalkTimeline } from './walkTimeline';

interface RunningWalkDependencies {
  services: Services;
  getSettings(): Settings;
  onCheckpoint(): void;
  onStateChange(state: WalkState): void;
  /** Called once, when the record is final. The receiver must close `feedback`. */
  onFinish(): void;
}

/** Drives one walk from the clock and the walker's actions, from Start or recovery to its end. */
export class RunningWalk {
  readonly feedback: WalkFeedback;
  private readonly timeline: WalkTimeline;
  private readonly sensors: WalkSensors;
  private readonly schedule: CueSchedule;
  private readonly checkpoints: WalkCheckpoints;
  private readonly originMonotonicMs: number;
  private readonly unsubscribeFromHeadphones: Unsubscribe;
  private cancelTicks: CancelTimer | null = null;
  private pauseReason: PauseReason = 'relaunch';
  private restState: RestState | null = null;
  private lastState: WalkState | null = null;

  constructor(
    private readonly record: WalkRecord,
    private readonly dependencies: RunningWalkDependencies,
  ) {
    const { services, getSettings, onCheckpoint } = dependencies;
    this.originMonotonicMs = services.clock.getMonotonicMs() - record.walk.elapsedMs;
    this.timeline = new WalkTimeline(record);
    this.sensors = new WalkSensors(record, services, {
      getElapsedMs: () => this.getElapsedMs(),
      onReading: (recordReading) => this.handleReading(recordReading),
    });
    this.schedule = new CueSchedule(record, this.sensors.heartRateMonitor);
    this.checkpoints = new WalkCheckpoints(record.walk, this.sensors.stepTotal, onCheckpoint);
    this.feedback = new WalkFeedback(services, getSettings, (command) =>
      command === 'pause' ? this.pause('user') : this.resume(),
    );
    this.sensors.subscribe(getSettings());
    this.unsubscribeFromHeadphones = services.audioInterruptions.subscribeToHeadphoneDisconnect(
      () => this.pause('headphones'),
    );
    if (this.timeline.isWalking()) this.setWalking(true);
    this.completeAction();
  }

  /** Brings the walk, its cues and its published state up to the present. */
  update(): void {
    if (this.advanceToPresent()) this.updateOutputs();
  }

  pause(reason: PauseReason): void {
    if (!this.advanceToPresent() || !this.timeline.pause()) return;
    this.pauseReason = reason;
    this.setWalking(false);
    this.feedback.playHaptic('pause');
    this.completeAction();
  }

  resume(): void {
    if (!this.advanceToPresent() || !this.timeline.resume()) return;
    this.setWalking(true);
    this.completeAction();
  }

  startRest(minutes: RestMinutes): void {
    if (!this.advanceToPresent() || !this.timeline.startRest(minutes)) return;
    const startMonotonicMs = this.originMonotonicMs + this.record.walk.elapsedMs;
    this.restState = { startMonotonicMs, durationMs: minutes * MINUTE_MS };
    this.pauseReason = 'user';
    this.completeAction();
  }

  skipRest(): void {
    if (this.advanceToPresent() && this.timeline.endRest()) this.completeAction();
  }

  end(): void {
    const wasWalking = this.timeline.isWalking();
    if (!this.advanceToPresent() || !this.timeline.requestEnd()) return;
    if (this.timeline.isFinished()) {
      void this.finishWalk();
      return;
    }
    if (wasWalking) this.feedback.stopCue();
    else this.setWalking(true);
    this.completeAction();
  }

  private getElapsedMs(): number {
    return this.dependencies.services.clock.getMonotonicMs() - this.originMonotonicMs;
  }

  /** Returns false once the walk has finished. */
  private advanceToPresent(): boolean {
    if (this.timeline.isFinished()) return false;
    this.timeline.advanceTo(this.getElapsedMs());
    this.record.walk.checkpointedAt = this.dependencies.services.clock.getEpochMs();
    if (this.timeline.isFinished()) void this.finishWalk();
    return !this.timeline.isFinished();
  }

  private setWalking(isWalking: boolean): void {
    if (!isWalking) this.feedback.stopCue();
    this.feedback.audio.setPaused(!isWalking);
    this.sensors.setWalking(isWalking);
  }

  /** Restarting the ticks aligns cues, rest haptics and checkpoints with the action. */
  private completeAction(): void {
    this.cancelTicks?.();
    this.cancelTicks = this.dependencies.services.clock.startInterval(TICK_MS, () =>
      this.handleTick(),
    );
    this.updateOutputs();
    this.checkpoints.handleAction();
  }

  private handleTick(): void {
    if (!this.advanceToPresent()) return;
    this.feedback.audio.handleTick();
    this.updateOutputs();
    this.checkpoints.handleTick();
  }

  private handleReading(recordReading: () => void): void {
    if (!this.advanceToPresent()) return;
    recordReading();
    this.checkpoints.handleReading();
  }

  private updateOutputs(): void {
    const { rest } = this.timeline;
    if (rest) this.feedback.playDueBreathHaptic(rest.startMs, this.record.walk.elapsedMs);
    this.playDueCue();
    this.publishState();
  }

  private playDueCue(): void {
    if (!this.timeline.isWalking() || this.feedback.isPlayingCue()) return;
    const cue = this.schedule.takeDueCue();
    if (cue) this.feedback.playCue(cue, () => this.update());
  }

  private publishState(): void {
    const { walk } = this.record;
    const stoppedStatus = this.timeline.rest ? 'resting' : 'paused';
    const status = this.timeline.isWalking() ? 'walking' : stoppedStatus;
    const state: WalkState = {
      status,
      walkId: walk.id,
      phase: getCurrentPhase(walk),
      cue: this.schedule.lastCue,
      pauseReason: status === 'paused' ? this.pauseReason : null,
      rest: status === 'resting' ? this.restState : null,
      endRunsClosing: this.timeline.canRunClosing(),
    };
    if (shallow(state, this.lastState)) return;
    this.lastState = state;
    this.feedback.updateDisplay({ status, cue: state.cue });
    this.dependencies.onStateChange(state);
  }

  private async finishWalk(): Promise<void> {
    this.cancelTicks?.();
    this.unsubscribeFromHeadphones();
    this.sensors.unsubscribe();
    this.feedback.stopCue();
    this.feedback.closeWatchSession();
    await this.sensors.stepTotal.updateTotal();
    this.dependencies.onFinish();
  }
}
