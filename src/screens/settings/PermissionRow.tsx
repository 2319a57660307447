import { useTranslation } from 'react-i18next';

import { useServices } from '../../application/applicationContext';
import { NavigationRow, TextRow } from '../../components/Rows';
import { getHealthStoreName } from '../../i18n/getHealthStoreName';
import type { PermissionState } from './usePermission';

/** Shows the system prompt while it can, and otherwise opens the system settings. */
export function PermissionRow({ kind, status, requestPermission }: PermissionState) {
  const { t } = useTranslation('settings', { keyPrefix: 'permissions' });
  const { permissions } = useServices();
  const texts = {
    label: kind === 'health' ? getHealthStoreName() : t(`names.${kind}`),
    value: status === null ? undefined : t(`statuses.${status}`),
  };

  function changePermission(): void {
    if (status === 'requestable') requestPermission();
    else if (status !== null) void permissions.openSystemSettings(kind);
  }

  if (status === 'unavailable') return <TextRow {...texts} />;
  return <NavigationRow {...texts} onPress={changePermission} />;
}
