import type { PermissionKind, Permissions, PermissionStatus } from '../../src/services/permissions';

export interface FakePermissions extends Permissions {
  statuses: Record<PermissionKind, PermissionStatus>;
  /** What the user's answer to a prompt turns a `requestable` permission into. */
  promptResult: PermissionStatus;
  readonly requestedKinds: PermissionKind[];
  readonly openedSettings: string[];
}

export function createFakePermissions(status: PermissionStatus = 'granted'): FakePermissions {
  const permissions: FakePermissions = {
    statuses: { health: status, location: status, motion: status, notifications: status },
    promptResult: 'granted',
    requestedKinds: [],
    openedSettings: [],
    getStatus: async (kind) => permissions.statuses[kind],
    async requestPermission(kind) {
      permissions.requestedKinds.push(kind);
      if (permissions.statuses[kind] === 'requestable') {
        permissions.statuses[kind] = permissions.promptResult;
      }
      return permissions.statuses[kind];
    },
    async openSystemSettings(kind) {
      permissions.openedSettings.push(kind);
    },
  };
  return permissions;
}
