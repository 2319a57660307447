import assert from 'node:assert/strict';

import type { Platform } from '../commands';
import { listLinkedModules } from './nativeProject';

const SHARED_MODULES = [
  'expo-audio',
  'expo-location',
  'expo-sensors',
  'expo-sqlite',
  'expo-task-manager',
  'react-native-ble-manager',
  'walk-runtime',
];

/** Linked and bundled on that platform alone. */
export const PLATFORM_MODULES: Record<Platform, string[]> = {
  android: ['react-native-health-connect'],
  ios: [
    '@kingstinct/react-native-healthkit',
    '@react-native-healthkit/core',
    'react-native-nitro-modules',
    'react-native-watch-connectivity',
  ],
};

/** Each of these contacts a hosted service. */
const FORBIDDEN_MODULES = ['expo-notifications', 'expo-updates'];

export function listForeignModules(platform: Platform): string[] {
  return [...PLATFORM_MODULES[platform === 'ios' ? 'android' : 'ios'], ...FORBIDDEN_MODULES];
}

export async function checkLinkedModules(platform: Platform): Promise<void> {
  const names = (await listLinkedModules(platform)).map(({ name }) => name);
  for (const name of [...SHARED_MODULES, ...PLATFORM_MODULES[platform]]) {
    assert.ok(names.includes(name), `${name} is not linked`);
  }
  for (const name of listForeignModules(platform)) {
    assert.ok(!names.includes(name), `${name} must not be linked`);
  }
}
