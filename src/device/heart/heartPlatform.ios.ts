import { startWatchApp, WorkoutActivityType } from '@kingstinct/react-native-healthkit';
import { getIsWatchAppInstalled, sendMessage, watchEvents } from 'react-native-watch-connectivity';

import { getLanguage } from '../../i18n/i18n';
import type { Clock } from '../../services/clock';
import { createAppleWatch, type WatchLibrary } from './appleWatch';
import type { HeartPlatform } from './heartServices';

const watchLibrary: WatchLibrary = {
  startWatchApp: () => startWatchApp({ activityType: WorkoutActivityType.walking }),
  getIsWatchAppInstalled,
  sendMessage,
  addMessageListener: (onMessage) => watchEvents.addListener('message', onMessage),
};

export function createHeartPlatform(clock: Clock): HeartPlatform {
  return {
    appleWatch: createAppleWatch(watchLibrary, clock, getLanguage),
    // iOS prompts when the Bluetooth stack starts, and reports a refusal as an adapter state.
    requestBluetoothPermission: async () => true,
  };
}
