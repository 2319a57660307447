import { useTranslation } from 'react-i18next';

import { useApplication, useSettings } from '../../application/applicationContext';
import { SwitchRow } from '../../components/Rows';
import { getHealthStoreName } from './getHealthStoreName';
import type { PermissionState } from './usePermission';

export function HealthWriteRow({ permission }: { permission: PermissionState }) {
  const { t } = useTranslation('settings', { keyPrefix: 'healthWrite' });
  const { settings } = useApplication();
  const isOn = useSettings(({ healthWrite }) => healthWrite);
  const { status } = permission;
  const healthStore = getHealthStoreName();

  function getCaption(): string {
    if (status === 'unavailable') return t('unavailable', { healthStore });
    const lacksPermission = status === 'requestable' || status === 'blocked';
    return t(isOn && lacksPermission ? 'needsPermission' : 'caption');
  }

  function changeHealthWrite(healthWrite: boolean): void {
    settings.updateSettings({ healthWrite });
    if (healthWrite && status === 'requestable') permission.requestPermission();
  }

  return (
    <SwitchRow
      label={t('label', { healthStore })}
      caption={getCaption()}
      isOn={isOn}
      onChange={changeHealthWrite}
    />
  );
}
