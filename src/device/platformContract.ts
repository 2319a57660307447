import type { Services } from '../services';
import type { PermissionProvider } from './permissions';

/** What differs between iOS and Android. Each platform's bundle holds only its own libraries. */
export interface PlatformServices extends Pick<
  Services,
  'backgroundRuntime' | 'clock' | 'healthStore' | 'notifier' | 'stepCounter'
> {
  healthPermission: PermissionProvider;
  notificationPermission: PermissionProvider;
  openHealthSettings(): Promise<unknown>;
  excludeDirectoryFromBackup(path: string): Promise<void>;
}
