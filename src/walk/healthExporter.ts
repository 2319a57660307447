import { MINUTE_MS } from '../model/time';
import type { Walk, WalkRecord } from '../model/walk';
import type { Services } from '../services';
import { createTaskQueue } from '../services/taskQueue';
import { waitForPromise } from '../services/waiting';
import type { SettingsController } from '../settings/settingsController';
import type { WalkArchive } from '../storage/walkArchive';
import type { Toasts } from '../toasts/toasts';

const MIN_MINDFUL_MINUTES = 5;
/** A write that never settles would otherwise block every later export. */
const WRITE_TIMEOUT_MS = MINUTE_MS;

export interface HealthExporter {
  /** Sends each pending walk to the health store, in the foreground only. Never rejects. */
  exportPendingWalks(): Promise<void>;
}

interface HealthExporterDependencies {
  services: Pick<Services, 'appLifecycle' | 'clock' | 'healthStore' | 'permissions'>;
  settings: SettingsController;
  toasts: Toasts;
  walkArchive: WalkArchive;
}

/** The closing that follows End is not walking time. */
function getWalkingMinutes(walk: Walk): number {
  return (walk.endRequestMs ?? walk.phaseClockMs) / MINUTE_MS;
}

function getFollowingWrite(walk: Walk): Walk['pendingHealthWrite'] {
  const isMindfulDue = getWalkingMinutes(walk) >= MIN_MINDFUL_MINUTES;
  return walk.pendingHealthWrite === 'workout' && isMindfulDue ? 'mindfulMinutes' : null;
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

  function sendPendingWrite({ walk, routePoints }: WalkRecord): Promise<void> {
    if (walk.pendingHealthWrite === 'mindfulMinutes') {
      return services.healthStore.writeMindfulMinutes(getWalkingMinutes(walk), walk);
    }
    const end = new Date(walk.startedAt + walk.elapsedMs);
    return services.healthStore.writeWorkout(routePoints, new Date(walk.startedAt), end, walk);
  }

  /** Each write checks everything again: the user can lock the phone or delete the walk meanwhile. */
  async function exportWalk(walkId: string): Promise<void> {
    if (!services.appLifecycle.isForeground()) return;
    if (!(await checkWriteAllowed())) {
      return walkArchive.updateWalk(walkId, { pendingHealthWrite: null });
    }
    const record = await walkArchive.loadRecord(walkId);
    if (!record) return;

    const result = await waitForPromise(
      { clock: services.clock, timeoutMs: WRITE_TIMEOUT_MS },
      () => sendPendingWrite(record),
    );
    // No toast: a write also times out when the phone suspends the app during it.
    if (result === 'timedOut') return;
    if (result === 'failed') {
      if (!record.walk.healthWriteFailed) toasts.showToast('healthWriteFailed');
      return walkArchive.updateWalk(walkId, { healthWriteFailed: true });
    }

    const pendingHealthWrite = getFollowingWrite(record.walk);
    const healthSaved = pendingHealthWrite === null;
    await walkArchive.updateWalk(walkId, { pendingHealthWrite, healthSaved });
    if (!healthSaved) await exportWalk(walkId);
  }

  async function exportAllWalks(): Promise<void> {
    for (const walkId of await walkArchive.listPendingHealthWalkIds()) await exportWalk(walkId);
  }

  return {
    // A walk that could not be read stays pending until the next call.
    exportPendingWalks: () => enqueue(exportAllWalks).catch(() => {}),
  };
}
