import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../application/applicationContext';
import { Button } from '../../components/Button';
import { NavigationRow } from '../../components/Rows';
import type { HeartSensor, SensorSearch } from '../../services/heartSensorPairing';
import { space } from '../../theme/tokens';
import { getSensorName } from './getSensorName';
import { PairingCard, type PairingState } from './PairingCard';

interface SensorSearchStepProps {
  onSelect(sensor: HeartSensor): void;
  onSearchAgain(): void;
}

function getPairingState({ status, sensors }: SensorSearch): PairingState {
  if (status !== 'finished') return status;
  return sensors.length > 0 ? 'found' : 'noneFound';
}

/** Searches from mount to unmount. */
export function SensorSearchStep({ onSelect, onSearchAgain }: SensorSearchStepProps) {
  const { t } = useTranslation('watch');
  const { heartSensorPairing, permissions } = useServices();
  const [search, setSearch] = useState<SensorSearch>({ status: 'searching', sensors: [] });

  useEffect(() => heartSensorPairing.searchSensors(setSearch), [heartSensorPairing]);

  return (
    <PairingCard state={getPairingState(search)}>
      {search.sensors.length > 0 && (
        <View style={styles.sensorList}>
          {search.sensors.map((sensor) => (
            <NavigationRow
              key={sensor.id}
              label={getSensorName(sensor)}
              onPress={() => onSelect(sensor)}
            />
          ))}
        </View>
      )}
      {search.status === 'permissionRefused' && (
        <Button
          variant="accent"
          label={t('openSettings')}
          onPress={() => void permissions.openSystemSettings('bluetooth')}
        />
      )}
      {/* Disabled instead of hidden, so that the rows do not move when the search ends. */}
      <Button
        variant="outlined"
        label={t('searchAgain')}
        disabled={search.status === 'searching'}
        onPress={onSearchAgain}
      />
    </PairingCard>
  );
}

const styles = StyleSheet.create({
  sensorList: { marginTop: -space.sm, marginBottom: space.sm },
});
