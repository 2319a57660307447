import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApplication, useSettings } from '../../application/applicationContext';
import { NavigationRow, SwitchRow } from '../../components/Rows';
import { SectionHeading } from '../../components/SectionHeading';
import { Sheet } from '../../components/Sheet';
import { getSensorName } from './getSensorName';
import { SensorPairing } from './SensorPairing';

/** The Settings row and its pairing sheet. */
export function WatchRow() {
  const { t } = useTranslation('watch');
  const { services, settings } = useApplication();
  const pairedSensor = useSettings(({ heartSensor }) => heartSensor);
  const isAppleWatchOn = useSettings(({ useAppleWatch }) => useAppleWatch);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isWatchAppInstalled, setIsWatchAppInstalled] = useState(false);

  // Reads again when the sheet opens or closes, since the app may have been installed meanwhile.
  useEffect(() => {
    void services.heartSensorPairing.isWatchAppInstalled().then(setIsWatchAppInstalled);
  }, [services, isSheetOpen]);

  function getRowValue(): string {
    if (pairedSensor) return getSensorName(pairedSensor);
    return isAppleWatchOn && isWatchAppInstalled ? t('appleWatch.name') : t('notConnected');
  }

  return (
    <>
      <NavigationRow
        label={t('title')}
        value={getRowValue()}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('title')}
        subtitle={t('subtitle')}
        onClose={() => setIsSheetOpen(false)}
      >
        {services.watchCompanion.isSupported && (
          <SwitchRow
            label={t('appleWatch.use')}
            caption={t(isWatchAppInstalled ? 'appleWatch.installed' : 'appleWatch.notInstalled')}
            isOn={isAppleWatchOn}
            onChange={(isOn) => settings.updateSettings({ useAppleWatch: isOn })}
          />
        )}
        <SectionHeading>{t('sensorHeading')}</SectionHeading>
        <SensorPairing />
      </Sheet>
    </>
  );
}
