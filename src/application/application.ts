import type { Services } from '../services';
import type { Database } from '../services/database';
import { loadSettingsController, type SettingsController } from '../settings/settingsController';
import { createWalkArchive, type WalkArchive } from '../storage/walkArchive';
import { openWalkRepository } from '../storage/walkRepository';
import { createToasts, type Toasts } from '../toasts/toasts';
import { createHealthExporter } from '../walk/healthExporter';
import { createWalkController, type WalkController } from '../walk/walkController';

export interface Application {
  services: Services;
  settings: SettingsController;
  toasts: Toasts;
  walkArchive: WalkArchive;
  walkController: WalkController;
  /** Deletes every walk and resets the settings. Rejects, changing nothing, when storage refuses. */
  deleteAllData(): Promise<void>;
}

async function assembleApplication(services: Services, database: Database): Promise<Application> {
  const toasts = createToasts();
  const [settings, repository] = await Promise.all([
    loadSettingsController(services, toasts),
    openWalkRepository(database),
  ]);
  const walkArchive = createWalkArchive(repository, services.clock, toasts);
  const healthExporter = createHealthExporter({ services, settings, toasts, walkArchive });
  const walkController = createWalkController({ services, settings, walkArchive, healthExporter });
  await walkController.recoverWalk();

  void healthExporter.exportPendingWalks();
  services.appLifecycle.subscribe((isForeground) => {
    if (isForeground) void healthExporter.exportPendingWalks();
  });

  async function deleteAllData(): Promise<void> {
    await walkArchive.deleteAllWalks();
    settings.resetSettings();
  }

  return { services, settings, toasts, walkArchive, walkController, deleteAllData };
}

/** Loads the settings, opens the database and recovers an interrupted walk. */
export async function openApplication(services: Services): Promise<Application> {
  const database = await services.openDatabase();
  try {
    return await assembleApplication(services, database);
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}
