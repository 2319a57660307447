/** Follows expo-location's LocationModule.kt, the stricter platform, and expo-task-manager. */
export function createLocationSpy(appLifecycle) {
  /** `options` is null while no task is registered. */
  const state = { isGranted: true, options: null };
  let executeTask;

  const location = {
    Accuracy: { Highest: 5 },
    ActivityType: { Fitness: 3 },
    getForegroundPermissionsAsync: async () => ({ granted: state.isGranted }),
    hasStartedLocationUpdatesAsync: async () => state.options !== null,
    async startLocationUpdatesAsync(_taskName, options) {
      await Promise.resolve();
      if (!state.isGranted || !options.foregroundService) {
        throw new Error('Not authorized to use background location services');
      }
      if (!appLifecycle.isForeground()) {
        throw new Error('Foreground service cannot be started in the background');
      }
      state.options = options;
    },
    async stopLocationUpdatesAsync() {
      if (!state.options) throw new Error('Task not found');
      state.options = null;
    },
  };
  const taskManager = { defineTask: (_taskName, executor) => void (executeTask = executor) };
  return { location, taskManager, state, runTask: (body) => executeTask(body) };
}
