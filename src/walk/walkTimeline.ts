import { MINUTE_MS, SECOND_MS } from '../model/time';
import {
  isWalkingStatus,
  type RestMinutes,
  type WalkEventType,
  type WalkRecord,
} from '../model/walk';
import { advancePhaseClock } from './phaseClock';
import { getCurrentPhase, getPlanEndMs } from './phasePlan';

const MIN_PHASE_CLOCK_FOR_CLOSING_MS = 2 * MINUTE_MS;
const DOUBLE_TAP_MS = 2 * SECOND_MS;
const PAUSE_TIMEOUT_MS = 30 * MINUTE_MS;

export interface Rest {
  startMs: number;
  durationMs: number;
}

/**
 * The status machine of one walk. It changes `record` in place and has no other effect.
 * An action applies at `walk.elapsedMs`, and returns false when it does not apply.
 */
export class WalkTimeline {
  rest: Rest | null = null;
  private pauseTimeoutStartMs: number;
  private lastEndTapMs = -Infinity;

  constructor(private readonly record: WalkRecord) {
    this.pauseTimeoutStartMs = record.walk.elapsedMs;
  }

  isWalking(): boolean {
    return isWalkingStatus(this.record.walk.status);
  }

  isFinished(): boolean {
    return this.record.walk.status === 'finished';
  }

  canRunClosing(): boolean {
    const { walk } = this.record;
    return (
      walk.phaseClockMs >= MIN_PHASE_CLOCK_FOR_CLOSING_MS && getCurrentPhase(walk) !== 'closing'
    );
  }

  advanceTo(elapsedMs: number): void {
    if (this.isFinished()) return;
    if (this.isWalking()) this.advanceWalking(elapsedMs);
    else this.advancePaused(elapsedMs);
  }

  pause(): boolean {
    if (!this.isWalking()) return false;
    this.logEvent('pause');
    this.enterPause();
    return true;
  }

  resume(): boolean {
    this.endRest();
    if (this.record.walk.status !== 'paused') return false;
    this.logEvent('resume');
    this.updateWalkingStatus();
    return true;
  }

  startRest(minutes: RestMinutes): boolean {
    const { walk } = this.record;
    if (walk.status !== 'paused') return false;
    this.logEvent('restStart', String(minutes));
    this.rest = { startMs: walk.elapsedMs, durationMs: minutes * MINUTE_MS };
    walk.status = 'resting';
    return true;
  }

  endRest(): boolean {
    if (!this.rest) return false;
    this.logEvent('restEnd');
    this.rest = null;
    this.enterPause();
    return true;
  }

  requestEnd(): boolean {
    const { walk } = this.record;
    if (this.isFinished() || walk.elapsedMs - this.lastEndTapMs <= DOUBLE_TAP_MS) return false;
    this.lastEndTapMs = walk.elapsedMs;
    this.endRest();
    const runsClosing = this.canRunClosing();
    walk.endRequestMs ??= walk.phaseClockMs;
    if (runsClosing) {
      if (walk.status === 'paused') this.logEvent('resume');
      this.updateWalkingStatus();
    } else {
      this.finish();
    }
    return true;
  }

  private advanceWalking(elapsedMs: number): void {
    const { walk } = this.record;
    advancePhaseClock(this.record, elapsedMs);
    if (walk.phaseClockMs >= getPlanEndMs(walk)) this.finish();
    else this.updateWalkingStatus();
  }

  private advancePaused(elapsedMs: number): void {
    const { walk } = this.record;
    const restEndMs = this.rest ? this.rest.startMs + this.rest.durationMs : Infinity;
    if (elapsedMs >= restEndMs) {
      walk.elapsedMs = restEndMs;
      this.endRest();
    }
    walk.elapsedMs = elapsedMs;
    if (!this.rest && elapsedMs - this.pauseTimeoutStartMs >= PAUSE_TIMEOUT_MS) {
      this.finishAtPauseStart();
    }
  }

  private finishAtPauseStart(): void {
    const { walk, events, heartSamples } = this.record;
    walk.elapsedMs = events.findLast(({ type }) => type === 'pause')?.atMs ?? 0;
    this.record.heartSamples = heartSamples.filter(({ tMs }) => tMs <= walk.elapsedMs);
    walk.hadWatch = this.record.heartSamples.length > 0;
    this.finish();
  }

  private finish(): void {
    const { walk } = this.record;
    walk.status = 'finished';
    walk.endedAt = walk.startedAt + walk.elapsedMs;
  }

  private enterPause(): void {
    this.record.walk.status = 'paused';
    this.pauseTimeoutStartMs = this.record.walk.elapsedMs;
  }

  private updateWalkingStatus(): void {
    const { walk } = this.record;
    walk.status = getCurrentPhase(walk) === 'closing' ? 'closing' : 'active';
  }

  private logEvent(type: WalkEventType, value: string | null = null): void {
    this.record.events.push({ type, atMs: this.record.walk.elapsedMs, value });
  }
}
