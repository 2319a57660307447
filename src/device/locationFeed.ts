import type * as Location from 'expo-location';
import type * as TaskManager from 'expo-task-manager';

import { SECOND_MS } from '../model/time';
import type { AppLifecycle } from '../services/appLifecycle';
import type { LocationFeed, LocationFix } from '../services/locationFeed';
import { createTaskQueue } from '../services/taskQueue';
import { getNoticeContent } from './noticeContent';

const TASK_NAME = 'walk-route';

/** Android only. A walker covers under 5 m, the route's resolution, in this time. */
const FIX_INTERVAL_MS = 2 * SECOND_MS;

interface LocationFeedDependencies {
  location: typeof Location;
  taskManager: Pick<typeof TaskManager, 'defineTask'>;
  appLifecycle: AppLifecycle;
}

interface LocationBatch {
  locations?: Location.LocationObject[];
}

/** An unknown accuracy is negative on iOS and 0 on Android. */
function isKnownAccuracy(accuracyM: number | null): accuracyM is number {
  return accuracyM !== null && accuracyM > 0;
}

function convertToFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  const hasAltitude = coords.altitude !== null && isKnownAccuracy(coords.altitudeAccuracy);
  return {
    epochMs: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: isKnownAccuracy(coords.accuracy) ? coords.accuracy : Infinity,
    altitudeM: hasAltitude ? coords.altitude : null,
    altitudeAccuracyM: hasAltitude ? coords.altitudeAccuracy : null,
  };
}

/** Call at module scope: a headless Android launch needs the task defined without any screen. */
export function createLocationFeed({
  location,
  taskManager,
  appLifecycle,
}: LocationFeedDependencies): LocationFeed {
  const listeners = new Set<(fix: LocationFix) => void>();
  const enqueue = createTaskQueue();

  async function startUpdates() {
    if (!(await location.getForegroundPermissionsAsync()).granted) return;
    const { title, body } = getNoticeContent('route');
    await location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: location.Accuracy.Highest,
      activityType: location.ActivityType.Fitness,
      timeInterval: FIX_INTERVAL_MS,
      // The defaults drop fixes within 50 m on Android, and stop at the first standstill on iOS.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      // With this service, Android needs only the "while using" permission.
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        killServiceOnDestroy: true,
      },
    });
  }

  async function stopUpdates() {
    if (await location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await location.stopLocationUpdatesAsync(TASK_NAME);
    }
  }

  /** Serialized, so that a stop cannot overtake a start. A walk continues without a route. */
  function synchronizeUpdates() {
    enqueue(() => (listeners.size > 0 ? startUpdates() : stopUpdates())).catch(() => {});
  }

  taskManager.defineTask<LocationBatch | null>(TASK_NAME, async ({ data }) => {
    if (listeners.size === 0) return synchronizeUpdates();
    // A task that reports an error has no locations.
    for (const fix of data?.locations?.map(convertToFix) ?? []) {
      listeners.forEach((onFix) => onFix(fix));
    }
  });

  // A start fails in the background on Android, and while location is off or refused.
  appLifecycle.subscribe((isForeground) => {
    if (isForeground && listeners.size > 0) synchronizeUpdates();
  });

  // The task's registration outlives a process that is killed during a walk.
  synchronizeUpdates();

  return {
    subscribe(onFix) {
      listeners.add(onFix);
      synchronizeUpdates();
      return () => {
        listeners.delete(onFix);
        synchronizeUpdates();
      };
    },
  };
}
