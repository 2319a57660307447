import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApplication } from '../../application/applicationContext';
import { Button } from '../../components/Button';
import type { HeartSensor } from '../../services/heartSensorPairing';
import { PairingCard } from './PairingCard';

interface SensorConnectionStepProps {
  sensor: HeartSensor;
  onSearchAgain(): void;
}

/** Stores `sensor` in the settings once it is verified. Unmounting cancels the connection. */
export function SensorConnectionStep({ sensor, onSearchAgain }: SensorConnectionStepProps) {
  const { t } = useTranslation(['watch', 'common']);
  const { services, settings } = useApplication();
  const [state, setState] = useState<'connecting' | 'failed'>('connecting');

  useEffect(() => {
    if (state !== 'connecting') return;
    return services.heartSensorPairing.verifySensor(sensor.id, (isVerified) => {
      if (isVerified) settings.updateSettings({ heartSensor: sensor });
      else setState('failed');
    });
  }, [state, sensor, services, settings]);

  return (
    <PairingCard state={state} sensor={sensor}>
      {state === 'connecting' ? (
        <Button variant="outlined" label={t('common:cancel')} onPress={onSearchAgain} />
      ) : (
        <>
          <Button
            variant="accent"
            label={t('common:retry')}
            onPress={() => setState('connecting')}
          />
          <Button variant="outlined" label={t('searchAgain')} onPress={onSearchAgain} />
        </>
      )}
    </PairingCard>
  );
}
