import BleManager from 'react-native-ble-manager';

import type { Clock } from '../../services/clock';
import { createHeartPlatform } from './heartPlatform';
import { createHeartServices, type HeartServices } from './heartServices';

export function createDeviceHeart(clock: Clock): HeartServices {
  return createHeartServices(BleManager, createHeartPlatform(clock), clock);
}
