import { useTranslation } from 'react-i18next';

import { useApplication, useSettings } from '../../application/applicationContext';
import { SwitchRow, TextRow } from '../../components/Rows';
import { getHealthStoreName } from '../../i18n/getHealthStoreName';
import type { PermissionState } from './usePermission';

export function HealthWriteRow({ permission }: { permission: PermissionState }) {
  const { t } = useTranslation('settings', { keyPrefix: 'healthWrite' });
  const { settings } = useApplication();
  const isOn = useSettings(({ healthWrite }) => healthWrite);
  const { status } = permission;
  const label = t('label', { healthStore: getHealthStoreName() });
  const lacksPermission = status === 'requestable' || status === 'blocked';

  function changeHealthWrite(healthWrite: boolean): void {
    settings.updateSettings({ healthWrite });
    if (healthWrite && status === 'requestable') permission.requestPermission();
  }

  if (status === 'unavailable') return <TextRow label={label} caption={t('unavailable')} />;
  return (
    <SwitchRow
      label={label}
      caption={t(isOn && lacksPermission ? 'needsPermission' : 'caption')}
      isOn={isOn}
      onChange={changeHealthWrite}
    />
  );
}
