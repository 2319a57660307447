import { SECOND_MS } from '../model/time';
import type { Walk } from '../model/walk';
import type { Services } from '../services';
import type { StepInterval } from '../services/stepCounter';
import { waitForPromise } from '../services/waiting';

/** Checkpoints and the final save wait for the pedometer, which must not be able to block them. */
const READ_TIMEOUT_MS = 2 * SECOND_MS;

interface CountedInterval {
  interval: StepInterval;
  stepCount: number;
}

/** Sums `walk.steps` over the walked intervals, so that steps taken in a pause do not count. */
export class StepTotal {
  private currentInterval: CountedInterval | null = null;
  private pendingReads: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly walk: Walk,
    private readonly services: Pick<Services, 'clock' | 'stepCounter'>,
  ) {}

  startCounting(): void {
    this.currentInterval = { interval: this.services.stepCounter.startInterval(), stepCount: 0 };
  }

  stopCounting(): void {
    void this.updateTotal();
    this.currentInterval = null;
  }

  /** Resolves once `walk.steps` includes every step up to this call, or the reads have timed out. */
  async updateTotal(): Promise<void> {
    const { currentInterval } = this;
    if (currentInterval) {
      const read = waitForPromise({ clock: this.services.clock, timeoutMs: READ_TIMEOUT_MS }, () =>
        this.addNewSteps(currentInterval),
      );
      this.pendingReads = this.pendingReads.then(() => read);
    }
    await this.pendingReads;
  }

  private async addNewSteps(countedInterval: CountedInterval): Promise<void> {
    const stepCount = await countedInterval.interval.readStepCount();
    if (stepCount === null || stepCount < countedInterval.stepCount) return;
    this.walk.steps = (this.walk.steps ?? 0) + stepCount - countedInterval.stepCount;
    countedInterval.stepCount = stepCount;
  }
}
