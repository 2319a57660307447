import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApplication, useSettings } from '../../application/applicationContext';
import { Button } from '../../components/Button';
import type { HeartSensor } from '../../services/heartSensorPairing';
import { PairingCard } from './PairingCard';
import { SensorConnectionStep } from './SensorConnectionStep';
import { SensorSearchStep } from './SensorSearchStep';

/** The paired sensor, or the steps that pair one. */
export function SensorPairing() {
  const { t } = useTranslation('watch');
  const { updateSettings } = useApplication().settings;
  const pairedSensor = useSettings((settings) => settings.heartSensor);

  if (!pairedSensor) return <PairingSteps />;
  return (
    <PairingCard state="connected" sensor={pairedSensor}>
      <Button
        variant="destructive"
        label={t('forget')}
        onPress={() => updateSettings({ heartSensor: null })}
      />
    </PairingCard>
  );
}

/** The search waits for a tap, so that opening the sheet shows no permission prompt. */
function PairingSteps() {
  const { t } = useTranslation('watch');
  const [searchCount, setSearchCount] = useState(0);
  const [selectedSensor, setSelectedSensor] = useState<HeartSensor | null>(null);

  function startSearch(): void {
    setSelectedSensor(null);
    setSearchCount(searchCount + 1);
  }

  if (selectedSensor) {
    return <SensorConnectionStep sensor={selectedSensor} onSearchAgain={startSearch} />;
  }
  if (searchCount > 0) {
    return (
      <SensorSearchStep
        key={searchCount}
        onSelect={setSelectedSensor}
        onSearchAgain={startSearch}
      />
    );
  }
  return (
    <PairingCard state="idle">
      <Button variant="accent" label={t('search')} onPress={startSearch} />
    </PairingCard>
  );
}
