import { Platform } from 'react-native';

import { i18n } from '../../i18n/i18n';

export function getHealthStoreName(): string {
  return i18n.t(`report:healthStore.${Platform.OS === 'android' ? 'android' : 'ios'}`);
}
