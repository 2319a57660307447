import { useEffect, useState } from 'react';

import { useServices } from '../../application/applicationContext';
import { useIsForeground } from '../../components/useIsForeground';
import type { PermissionKind, PermissionStatus } from '../../services/permissions';

export interface PermissionState {
  kind: PermissionKind;
  /** `null` until the first read has finished. */
  status: PermissionStatus | null;
  requestPermission(): void;
}

/** Reads the status again on each return to the foreground, as after a visit to system settings. */
export function usePermission(kind: PermissionKind): PermissionState {
  const { permissions } = useServices();
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (isForeground) void permissions.getStatus(kind).then(setStatus);
  }, [isForeground, kind, permissions]);

  return {
    kind,
    status,
    requestPermission: () => void permissions.requestPermission(kind).then(setStatus),
  };
}
