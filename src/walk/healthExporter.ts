import { MINUTE_MS } from '../model/time';
import type { Walk } from '../model/walk';
import type { Services } from '../services';
import type { SettingsController } from '../settings/settingsController';
import { createTaskQueue } from '../storage/taskQueue';
import type { WalkArchive } from '../storage/walkArchive';
import type { Toasts } from '../toasts/toasts';

const MIN_MINDFUL_MINUTES = 5;

export interface HealthExporter {
  /** Sends each pending walk to the health store, in the foreground only. Never rejects. */
  exportPendingWalks(): Promise<void>;
}

interface HealthExporterDependencies {
  services: Pick<Services, 'appLifecycle' | 'healthStore' | 'permissions'>;
  settings: SettingsController;
  toasts: Toasts;
  walkArchive: WalkArchive;
}

/** The closing that follows End is not walking time. */
function getWalkingMinutes(walk: Walk): number {
  return (walk.endRequestMs ?? walk.phaseClockMs) / MINUTE_MS;
}

export function createHealthExporter(dependencies: HealthExporterDependencies): HealthExporter {
  const { services, settings, toasts, walkArchive } = dependencies;
  const enqueue = createTaskQueue();

  async function checkWriteAllowed(): Promise<boolean> {
    const { healthWrite, healthRefusalShown } = settings.getSettings();
    if (!healthWrite) return false;
    const status = await services.permissions.getStatus('health');
    if (status !== 'granted' && status !== 'unavailable' && !healthRefusalShown) {
      toasts.showToast('healthPermissionRefused');
      settings.updateSettings({ healthRefusalShown: true });
    }
    return status === 'granted';
  }

  /** Writes the walk's next pending record. The walk is read again, since it may have been deleted. */
  async function writeNextRecord(walkId: string): Promise<Walk['pendingHealthWrite']> {
    const record = await walkArchive.loadRecord(walkId);
    if (!record) return null;
    const { walk, routePoints } = record;
    const minutes = getWalkingMinutes(walk);
    const isWorkoutNext = walk.pendingHealthWrite === 'workout';
    try {
      if (isWorkoutNext) {
        const end = new Date(walk.startedAt + walk.elapsedMs);
        await services.healthStore.writeWorkout(routePoints, new Date(walk.startedAt), end, walk);
      } else {
        await services.healthStore.writeMindfulMinutes(minutes, walk);
      }
    } catch {
      if (!walk.healthWriteFailed) toasts.showToast('healthWriteFailed');
      await walkArchive.updateWalk(walkId, { healthWriteFailed: true });
      return null;
    }
    const next = isWorkoutNext && minutes >= MIN_MINDFUL_MINUTES ? 'mindfulMinutes' : null;
    await walkArchive.updateWalk(walkId, { pendingHealthWrite: next, healthSaved: next === null });
    return next;
  }

  async function exportWalk(walkId: string): Promise<void> {
    if (!(await checkWriteAllowed())) {
      return walkArchive.updateWalk(walkId, { pendingHealthWrite: null });
    }
    if (await writeNextRecord(walkId)) await writeNextRecord(walkId);
  }

  async function exportAll(): Promise<void> {
    if (!services.appLifecycle.isForeground()) return;
    for (const walkId of await walkArchive.listPendingHealthWalkIds()) await exportWalk(walkId);
  }

  return {
    // A walk that could not be read stays pending until the next call.
    exportPendingWalks: () => enqueue(exportAll).catch(() => {}),
  };
}
