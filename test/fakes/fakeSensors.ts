import type { LocationFeed, LocationFix } from '../../src/services/locationFeed';
import type { StepCounter } from '../../src/services/stepCounter';
import { createEmitter, type Emitter } from './emitter';

export type FakeLocationFeed = LocationFeed & Emitter<LocationFix>;

export function createFakeLocationFeed(): FakeLocationFeed {
  return createEmitter<LocationFix>();
}

export interface FakeStepCounter extends StepCounter {
  /** The phone's cumulative step count. `null`, the default, is an unavailable pedometer. */
  totalStepCount: number | null;
}

export function createFakeStepCounter(): FakeStepCounter {
  const counter: FakeStepCounter = {
    totalStepCount: null,
    startInterval() {
      const initialStepCount = counter.totalStepCount ?? 0;
      return {
        readStepCount: async () =>
          counter.totalStepCount === null ? null : counter.totalStepCount - initialStepCount,
      };
    },
  };
  return counter;
}
