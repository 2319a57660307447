import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import plist from '@expo/plist';

const ENTITLEMENTS_FILE = '.targets/OsolWatch/generated.entitlements';
const EXPECTED_USAGE_KEYS = ['NSHealthShareUsageDescription', 'NSHealthUpdateUsageDescription'];

/** Maps each build configuration with that `SDKROOT`, or with none, to its value of `name`. */
function listBuildSettings(xcodeProject: string, sdk: 'watchos' | null, name: string): string[] {
  const readSetting = (settings: string, key: string) =>
    new RegExp(`\\s${key} = "?([^";]+)"?;`).exec(settings)?.[1] ?? null;
  return xcodeProject
    .split('isa = XCBuildConfiguration;')
    .filter((settings) => readSetting(settings, 'SDKROOT') === sdk)
    .flatMap((settings) => readSetting(settings, name) ?? []);
}

function checkXcodeProject(xcodeProject: string): void {
  assert.match(
    xcodeProject,
    /name = "Embed Watch Content";\s*files = \(\s*\w+ \/\* OsolWatch\.app /,
    'the phone app does not embed OsolWatch.app',
  );

  const [phoneBundleId] = listBuildSettings(xcodeProject, null, 'PRODUCT_BUNDLE_IDENTIFIER');
  const expectedSettings = {
    CODE_SIGN_ENTITLEMENTS: ENTITLEMENTS_FILE,
    INFOPLIST_FILE: '../targets/watch/Info.plist',
    INFOPLIST_KEY_WKCompanionAppBundleIdentifier: phoneBundleId,
    PRODUCT_BUNDLE_IDENTIFIER: `${phoneBundleId}.watch`,
  };
  for (const [name, value] of Object.entries(expectedSettings)) {
    // One value for Debug and one for Release.
    assert.deepEqual(listBuildSettings(xcodeProject, 'watchos', name), [value, value]);
  }
}

export async function checkWatchTarget(projectDirectory: string): Promise<void> {
  const readText = (file: string) => readFile(path.join(projectDirectory, file), 'utf8');
  const readPlist = async (file: string) => ({ ...plist.parse(await readText(file)) });

  checkXcodeProject(await readText('ios/Osol.xcodeproj/project.pbxproj'));
  assert.deepEqual(await readPlist(`ios/${ENTITLEMENTS_FILE}`), {
    'com.apple.developer.healthkit': true,
  });

  const infoPlist = await readPlist('targets/watch/Info.plist');
  assert.deepEqual(infoPlist.WKBackgroundModes, ['workout-processing']);
  // watchOS requires the audio mode for haptics during a workout session.
  assert.deepEqual(infoPlist.UIBackgroundModes, ['audio']);
  const koreanTexts = await readText('targets/watch/ko.lproj/InfoPlist.strings');
  for (const key of EXPECTED_USAGE_KEYS) {
    assert.match(infoPlist[key], /^Osol /);
    assert.match(koreanTexts, new RegExp(`^"${key}" = ".*[가-힣].*";$`, 'm'));
  }

  // The plugin only warns when it cannot generate the icon.
  const iconManifest = 'targets/watch/Assets.xcassets/AppIcon.appiconset/Contents.json';
  assert.ok(existsSync(path.join(projectDirectory, iconManifest)), `${iconManifest} is missing`);
}
