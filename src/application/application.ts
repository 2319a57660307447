import type { Services } from '../services';
import type { SettingsController } from '../settings/settingsController';
import type { WalkArchive } from '../storage/walkArchive';
import type { Toasts } from '../toasts/toasts';
import type { WalkController } from '../walk/walkController';

export interface Application {
  services: Services;
  settings: SettingsController;
  toasts: Toasts;
  walkArchive: WalkArchive;
  walkController: WalkController;
  /** Deletes every walk and resets the settings. Rejects, changing nothing, when storage refuses. */
  deleteAllData(): Promise<void>;
}
