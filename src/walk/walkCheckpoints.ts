import { SECOND_MS } from '../model/time';
import type { Walk } from '../model/walk';
import { TICK_MS } from './cueTiming';
import type { StepTotal } from './stepTotal';

const CHECKPOINT_INTERVAL_MS = 5 * SECOND_MS;
/** Keeps timer jitter from moving a checkpoint to the sixth tick. */
const TICK_TOLERANCE_MS = TICK_MS / 2;

/** Decides when a running walk is checkpointed, and brings its step count up to date first. */
export class WalkCheckpoints {
  private lastCheckpointMs = 0;

  constructor(
    private readonly walk: Walk,
    private readonly stepTotal: StepTotal,
    private readonly onCheckpoint: () => void,
  ) {}

  handleAction(): void {
    void this.saveCheckpoint();
  }

  handleTick(): void {
    this.saveCheckpointAfter(CHECKPOINT_INTERVAL_MS - TICK_TOLERANCE_MS);
  }

  /** Readings can arrive during a gap in ticks, and must be checkpointed then too. */
  handleReading(): void {
    this.saveCheckpointAfter(CHECKPOINT_INTERVAL_MS);
  }

  private saveCheckpointAfter(intervalMs: number): void {
    if (this.walk.elapsedMs - this.lastCheckpointMs >= intervalMs) void this.saveCheckpoint();
  }

  private async saveCheckpoint(): Promise<void> {
    this.lastCheckpointMs = this.walk.elapsedMs;
    await this.stepTotal.updateTotal();
    this.onCheckpoint();
  }
}
