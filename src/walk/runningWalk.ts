import { shallow } from 'zustand/vanilla/shallow';

import { SECOND_MS } from '../model/time';
import type { RestMinutes, WalkRecord } from '../model/walk';
import type { Services } from '../services';
import type { CancelTimer } from '../services/clock';
import type { Unsubscribe } from '../services/subscription';
import type { Settings } from '../settings/settingsSchema';
import { getBreathTurn } from './breathCycle';
import { CueSchedule } from './cueSchedule';
import { TICK_MS } from './cueTiming';
import { getCurrentPhase } from './phasePlan';
import { WalkFeedback } from './walkFeedback';
import { WalkSensors } from './walkSensors';
import type { PauseReason, RestState, WalkState } from './walkState';
import { WalkTimeline } from './walkTimeline';

const CHECKPOINT_INTERVAL_MS = 5 * SECOND_MS;
/** Keeps timer jitter from moving a checkpoint to the sixth tick. */
const TICK_TOLERANCE_MS = TICK_MS / 2;

export interface RunningWalkDependencies {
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
  private readonly originMonotonicMs: number;
  private readonly unsubscribeFromHeadphones: Unsubscribe;
  private cancelTicks: CancelTimer | null = null;
  private pauseReason: PauseReason = 'relaunch';
  private restState: RestState | null = null;
  private lastBreathTurnMs = -1;
  private lastCheckpointMs = 0;
  private lastState: WalkState | null = null;

  constructor(
    private readonly record: WalkRecord,
    private readonly dependencies: RunningWalkDependencies,
  ) {
    const { services, getSettings } = dependencies;
    this.originMonotonicMs = services.clock.getMonotonicMs() - record.walk.elapsedMs;
    this.timeline = new WalkTimeline(record);
    this.sensors = new WalkSensors(record, services, {
      getElapsedMs: () => this.getElapsedMs(),
      onReading: (recordReading) => this.handleReading(recordReading),
    });
    this.schedule = new CueSchedule(record, this.sensors.heartRateMonitor);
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
    if (this.synchronize()) this.updateOutputs();
  }

  pause(reason: PauseReason): void {
    if (!this.synchronize() || !this.timeline.pause()) return;
    this.pauseReason = reason;
    this.setWalking(false);
    this.feedback.playHaptic('pause');
    this.completeAction();
  }

  resume(): void {
    if (!this.synchronize() || !this.timeline.resume()) return;
    this.setWalking(true);
    this.completeAction();
  }

  startRest(minutes: RestMinutes): void {
    const rest = this.synchronize() && this.timeline.startRest(minutes) && this.timeline.rest;
    if (!rest) return;
    const startMonotonicMs = this.originMonotonicMs + rest.startMs;
    this.restState = { startMonotonicMs, durationMs: rest.durationMs };
    this.pauseReason = 'user';
    this.completeAction();
  }

  skipRest(): void {
    if (this.synchronize() && this.timeline.endRest()) this.completeAction();
  }

  end(): void {
    const wasWalking = this.timeline.isWalking();
    if (!this.synchronize() || !this.timeline.requestEnd()) return;
    if (this.timeline.isFinished()) return void this.finish();
    if (wasWalking) this.feedback.stopCue();
    else this.setWalking(true);
    this.completeAction();
  }

  private getElapsedMs(): number {
    return this.dependencies.services.clock.getMonotonicMs() - this.originMonotonicMs;
  }

  /** Advances the timeline to the present. Returns false once the walk has finished. */
  private synchronize(): boolean {
    if (this.timeline.isFinished()) return false;
    this.timeline.advanceTo(this.getElapsedMs());
    this.record.walk.checkpointedAt = this.dependencies.services.clock.getEpochMs();
    if (this.timeline.isFinished()) void this.finish();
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
    void this.saveCheckpoint();
  }

  private handleTick(): void {
    if (!this.synchronize()) return;
    this.feedback.audio.handleTick();
    this.updateOutputs();
    this.saveCheckpointAfter(CHECKPOINT_INTERVAL_MS - TICK_TOLERANCE_MS);
  }

  /** Readings can arrive during a gap in ticks, and must be checkpointed then too. */
  private handleReading(recordReading: () => void): void {
    if (!this.synchronize()) return;
    recordReading();
    this.saveCheckpointAfter(CHECKPOINT_INTERVAL_MS);
  }

  private updateOutputs(): void {
    this.playDueCue();
    this.playDueBreathHaptic();
    this.publishState();
  }

  private playDueCue(): void {
    if (!this.timeline.isWalking() || this.feedback.isPlayingCue()) return;
    const cue = this.schedule.takeDueCue();
    if (cue) this.feedback.playCue(cue, () => this.update());
  }

  private playDueBreathHaptic(): void {
    const { rest } = this.timeline;
    if (!rest) return;
    const turn = getBreathTurn(this.record.walk.elapsedMs - rest.startMs);
    const turnStartMs = rest.startMs + turn.startMs;
    if (turnStartMs === this.lastBreathTurnMs) return;
    this.lastBreathTurnMs = turnStartMs;
    this.feedback.playHaptic(turn.direction);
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

  private saveCheckpointAfter(intervalMs: number): void {
    if (this.record.walk.elapsedMs - this.lastCheckpointMs >= intervalMs)
      void this.saveCheckpoint();
  }

  private async saveCheckpoint(): Promise<void> {
    this.lastCheckpointMs = this.record.walk.elapsedMs;
    await this.sensors.stepTotal.updateTotal();
    if (!this.timeline.isFinished()) this.dependencies.onCheckpoint();
  }

  private async finish(): Promise<void> {
    this.cancelTicks?.();
    this.unsubscribeFromHeadphones();
    this.sensors.unsubscribe();
    this.feedback.stopCue();
    this.feedback.closeWatchSession();
    await this.sensors.stepTotal.updateTotal();
    this.dependencies.onFinish();
  }
}
