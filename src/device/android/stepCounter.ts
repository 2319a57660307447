import type { AndroidWalkRuntime } from '../../../modules/walk-runtime/types';
import type { StepCounter } from '../../services/stepCounter';

/** Reads the sensor that the foreground service starts, since Pedometer stops in the background. */
export function createSensorStepCounter(
  runtime: Pick<AndroidWalkRuntime, 'getStepCount'>,
): StepCounter {
  return {
    startInterval() {
      // A sensor that starts later, once its permission is granted, counts from 0.
      const baseline = runtime.getStepCount() ?? 0;
      return {
        async readStepCount() {
          const stepCount = runtime.getStepCount();
          return stepCount === null ? null : Math.max(0, stepCount - baseline);
        },
      };
    },
  };
}
