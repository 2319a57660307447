import type { Pedometer } from 'expo-sensors';

import type { Clock } from '../../services/clock';
import type { StepCounter } from '../../services/stepCounter';

interface StepCounterDependencies {
  pedometer: Pick<typeof Pedometer, 'getPermissionsAsync' | 'getStepCountAsync'>;
  clock: Pick<Clock, 'getEpochMs' | 'getMonotonicMs'>;
}

/** Queries the phone's step history, since `watchStepCount` stops in the background. */
export function createHistoryStepCounter({
  pedometer,
  clock,
}: StepCounterDependencies): StepCounter {
  return {
    startInterval() {
      const startMs = clock.getMonotonicMs();
      return {
        async readStepCount() {
          // The start is derived from its age, so a wall clock change cannot invert the range.
          const end = new Date(clock.getEpochMs());
          const start = new Date(end.getTime() - (clock.getMonotonicMs() - startMs));
          try {
            // The query itself would show the permission prompt.
            if (!(await pedometer.getPermissionsAsync()).granted) return null;
            return (await pedometer.getStepCountAsync(start, end)).steps;
          } catch {
            return null;
          }
        },
      };
    },
  };
}
