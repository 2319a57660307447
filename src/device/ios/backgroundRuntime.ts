import type { IosWalkRuntime } from '../../../modules/walk-runtime/types';
import { SECOND_MS } from '../../model/time';
import type { BackgroundRuntime } from '../../services/backgroundRuntime';
import type { Clock } from '../../services/clock';

/** A background task expires after about 30 s. */
const TASK_RENEWAL_MS = 10 * SECOND_MS;

interface BackgroundRuntimeDependencies {
  runtime: Pick<IosWalkRuntime, 'beginBackgroundTask' | 'endBackgroundTask'>;
  clock: Pick<Clock, 'startInterval'>;
}

/**
 * The audio output's silent loop keeps the process running during a walk. A background task covers
 * the time after that loop has stopped: the final save and the statistics request.
 */
export function createBackgroundTaskRuntime({
  runtime,
  clock,
}: BackgroundRuntimeDependencies): BackgroundRuntime {
  let releaseTask: (() => void) | null = null;

  return {
    start() {
      if (releaseTask) return;
      let taskId = runtime.beginBackgroundTask();
      const cancelRenewal = clock.startInterval(TASK_RENEWAL_MS, () => {
        const previousTaskId = taskId;
        taskId = runtime.beginBackgroundTask();
        runtime.endBackgroundTask(previousTaskId);
      });
      releaseTask = () => {
        cancelRenewal();
        runtime.endBackgroundTask(taskId);
      };
    },

    stop() {
      releaseTask?.();
      releaseTask = null;
    },
  };
}
