import { Platform } from 'react-native';

import { i18n } from './i18n';

export function getHealthStoreName(): string {
  return i18n.t(Platform.OS === 'android' ? 'healthStores.android' : 'healthStores.ios');
}
