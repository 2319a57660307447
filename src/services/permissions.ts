export type PermissionKind = 'health' | 'location' | 'motion' | 'notifications';

/** `requestable` can show the system prompt; `blocked` changes only in the system settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked' | 'unavailable';

/** No method rejects: a failing library reports `unavailable`. */
export interface Permissions {
  getStatus(kind: PermissionKind): Promise<PermissionStatus>;
  requestPermission(kind: PermissionKind): Promise<PermissionStatus>;
  openSystemSettings(kind: PermissionKind | 'bluetooth'): Promise<void>;
}
