import { useTranslation } from 'react-i18next';

import { useApplication, useSettings } from '../../application/applicationContext';
import { SwitchRow } from '../../components/Rows';

export function StatisticsRow() {
  const { t } = useTranslation('settings');
  const { settings } = useApplication();
  const isOn = useSettings(({ analytics }) => analytics);
  return (
    <SwitchRow
      label={t('statistics.label')}
      caption={t('statistics.caption')}
      isOn={isOn}
      onChange={(analytics) => settings.updateSettings({ analytics })}
    />
  );
}
