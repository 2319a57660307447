import { i18n } from '../../i18n/i18n';
import type { HeartSensor } from '../../services/heartSensorPairing';

export function getSensorName(sensor: HeartSensor): string {
  return sensor.name || i18n.t('unnamedSensor', { ns: 'watch' });
}
