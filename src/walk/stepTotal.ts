import type { Walk } from '../model/walk';
import type { StepCounter, StepInterval } from '../services/stepCounter';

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
    private readonly stepCounter: StepCounter,
  ) {}

  startCounting(): void {
    this.currentInterval = { interval: this.stepCounter.startInterval(), stepCount: 0 };
  }

  stopCounting(): void {
    void this.updateTotal();
    this.currentInterval = null;
  }

  /** Resolves once `walk.steps` includes every step up to this call. */
  async updateTotal(): Promise<void> {
    if (this.currentInterval) {
      const read = this.addNewSteps(this.currentInterval);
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
