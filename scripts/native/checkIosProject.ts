import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import plist from '@expo/plist';

/** The complete list: no microphone and no "always" location. */
const EXPECTED_USAGE_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];

export async function checkIosProject(projectDirectory: string): Promise<void> {
  const readText = (file: string) =>
    readFile(path.join(projectDirectory, 'ios/Osol', file), 'utf8');
  // The parser's objects have no prototype, which a strict comparison would report.
  const readPlist = async (file: string) => structuredClone(plist.parse(await readText(file)));

  const infoPlist = await readPlist('Info.plist');
  assert.deepEqual(infoPlist.UIBackgroundModes.sort(), ['audio', 'bluetooth-central', 'location']);
  assert.equal(infoPlist.UIUserInterfaceStyle, 'Dark');
  assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  assert.notEqual(infoPlist.RCTAsyncStorageExcludeFromBackup, false);

  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
  const koreanTexts = await readText('Supporting/ko.lproj/InfoPlist.strings');
  assert.match(koreanTexts, /^CFBundleDisplayName = "오솔";$/m);
  for (const key of usageKeys) {
    assert.match(infoPlist[key], /^Osol /, `${key} has a library's default text`);
    assert.match(koreanTexts, new RegExp(`^${key} = "[^"]*[가-힣][^"]*";$`, 'm'));
  }

  // No push notifications and no HealthKit background delivery.
  assert.deepEqual(await readPlist('Osol.entitlements'), { 'com.apple.developer.healthkit': true });

  const privacyManifest = await readPlist('PrivacyInfo.xcprivacy');
  assert.equal(privacyManifest.NSPrivacyTracking, false);
  assert.deepEqual(privacyManifest.NSPrivacyCollectedDataTypes, [
    {
      NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeProductInteraction',
      NSPrivacyCollectedDataTypeLinked: false,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAnalytics'],
    },
  ]);
  assert.notDeepEqual(privacyManifest.NSPrivacyAccessedAPITypes, []);
}
