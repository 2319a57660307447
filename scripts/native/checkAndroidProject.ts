import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { listLinkedModules } from './nativeProject';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;
type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

/** The complete list, so that a permission which a library upgrade adds fails the check. */
const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACTIVITY_RECOGNITION',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'FOREGROUND_SERVICE_HEALTH',
  'FOREGROUND_SERVICE_LOCATION',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WAKE_LOCK',
  'health.WRITE_EXERCISE',
  'health.WRITE_EXERCISE_ROUTE',
  'health.WRITE_MINDFULNESS',
];

/** Applies Gradle's merge rule to the linked modules' manifests. Maven dependencies are not read. */
async function checkPermissions(appManifest: AndroidManifest): Promise<void> {
  const libraryFiles = (await listLinkedModules('android'))
    .flatMap(({ gradleDirectories }) => gradleDirectories)
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file));
  const manifests = [
    appManifest,
    ...(await Promise.all(libraryFiles.map(readAndroidManifestAsync))),
  ];
  const permissions = manifests
    .flatMap(({ manifest }) => [
      ...(manifest['uses-permission'] ?? []),
      ...(manifest['uses-permission-sdk-23'] ?? []),
    ])
    .map(({ $ }) => ({
      name: $['android:name'].replace('android.permission.', ''),
      isRemoved: $['tools:node'] === 'remove',
      hasMaxSdkVersion: 'android:maxSdkVersion' in $,
    }));

  const names = new Set(permissions.map(({ name }) => name));
  for (const { name, isRemoved } of permissions) if (isRemoved) names.delete(name);
  assert.deepEqual([...names].sort(), EXPECTED_PERMISSIONS);

  for (const { name, hasMaxSdkVersion } of permissions) {
    assert.ok(!(name.endsWith('_LOCATION') && hasMaxSdkVersion), `${name} has a maxSdkVersion`);
  }
}

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const mainDirectory = path.join(projectDirectory, 'android/app/src/main');
  const readResource = (file: string) => readFile(path.join(mainDirectory, 'res', file), 'utf8');
  const manifest = await readAndroidManifestAsync(path.join(mainDirectory, 'AndroidManifest.xml'));
  const application = getMainApplicationOrThrow(manifest).$;

  await checkPermissions(manifest);

  assert.equal(application['android:allowBackup'], 'false');
  assert.equal(application['android:dataExtractionRules'], '@xml/data_extraction_rules');
  const rules = await readResource('xml/data_extraction_rules.xml');
  assert.match(rules, /<cloud-backup>\s*<exclude domain="root"/);
  assert.match(rules, /<device-transfer>\s*<exclude domain="root"/);
  assert.doesNotMatch(rules, /<include/);

  assert.equal(getMainActivityOrThrow(manifest).$['android:screenOrientation'], 'portrait');
  assert.match(await readResource('values-b+ko/strings.xml'), /"app_name">"오솔"/);
  assert.match(
    await readFile(path.join(projectDirectory, 'android/gradle.properties'), 'utf8'),
    /^android\.minSdkVersion=26$/m,
  );

  // The Kotlin code names the next two in strings, which no compiler checks.
  assert.ok(
    existsSync(path.join(mainDirectory, 'res/drawable-hdpi/location_foreground_service_icon.png')),
    'the icon that WalkNotification.kt names was not generated',
  );
  assert.ok(
    AndroidConfig.Scheme.hasScheme('osol', manifest),
    'the scheme that PrivacyPolicyActivity.kt opens is not registered',
  );
}
