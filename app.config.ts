import type { ExpoConfig } from 'expo/config';

import englishTexts from './locales/en.json';

const APPLICATION_ID = 'app.osol.walk';
const BACKGROUND_COLOR = '#04102A';

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APPLICATION_ID,
  buildNumber: '1',
  appleTeamId: process.env.APPLE_TEAM_ID,
  config: { usesNonExemptEncryption: false },
  infoPlist: {
    ...englishTexts.ios,
    UIBackgroundModes: ['audio', 'location', 'bluetooth-central'],
  },
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    // The anonymous walk statistics.
    NSPrivacyCollectedDataTypes: [
      {
        NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeProductInteraction',
        NSPrivacyCollectedDataTypeLinked: false,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAnalytics'],
      },
    ],
    // The reasons that React Native and the Expo modules declare in their own manifests.
    NSPrivacyAccessedAPITypes: Object.entries({
      DiskSpace: 'E174.1',
      FileTimestamp: 'C617.1',
      SystemBootTime: '35F9.1',
      UserDefaults: 'CA92.1',
    }).map(([category, reason]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: [reason],
    })),
  },
};

const qualifyPermission = (name: string) => `android.permission.${name}`;

const android: ExpoConfig['android'] = {
  package: APPLICATION_ID,
  versionCode: 1,
  allowBackup: false,
  adaptiveIcon: {
    foregroundImage: './assets/icons/adaptive-icon.png',
    monochromeImage: './assets/icons/monochrome-icon.png',
    backgroundColor: BACKGROUND_COLOR,
  },
  permissions: [
    // Unless they are listed here, the Bluetooth plugin limits these two to Android 11.
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACTIVITY_RECOGNITION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_CONNECTED_DEVICE',
    'FOREGROUND_SERVICE_HEALTH',
    'FOREGROUND_SERVICE_LOCATION',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'POST_NOTIFICATIONS',
    // expo-task-manager delivers fixes through a persisted job, and crashes without this.
    'RECEIVE_BOOT_COMPLETED',
    'WAKE_LOCK',
    'health.WRITE_EXERCISE',
    'health.WRITE_EXERCISE_ROUTE',
    'health.WRITE_MINDFULNESS',
  ].map(qualifyPermission),
  // Added by the project template or by a library, and never used.
  blockedPermissions: [
    'ACCESS_WIFI_STATE',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ].map(qualifyPermission),
};

const config: ExpoConfig = {
  name: 'Osol',
  slug: 'osol',
  version: '1.0.0',
  scheme: 'osol',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icons/icon.png',
  locales: { en: './locales/en.json', ko: './locales/ko.json' },
  ios,
  android,
  plugins: [
    './plugins/withoutAndroidBackup.ts',
    './plugins/withoutBackgroundFetch.ts',
    'expo-router',
    // Health Connect needs Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-icon.png',
        imageWidth: 200,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    [
      'expo-location',
      {
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        androidForegroundServiceIcon: './assets/icons/notification-icon.png',
      },
    ],
    ['@kingstinct/react-native-healthkit', { background: false }],
    ['react-native-ble-manager', { neverForLocation: true }],
    '@bacons/apple-targets',
  ],
};

export default config;
