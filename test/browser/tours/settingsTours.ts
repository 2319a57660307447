import { expect } from '@playwright/test';

import {
  STAND_IN_CONNECTION_MS,
  STAND_IN_SEARCH_MS,
  STAND_IN_SENSORS,
} from '../../../dev/standIns/heartSensorPairing';
import { SECOND_MS } from '../../../src/model/time';
import { closeSheet, openSheet, pressListen } from '../support/steps';
import type { Tour } from './tour';

const FAILED_SEARCHES = [
  { pairing: 'noneNearby', state: 'noneFound', name: 'none-found' },
  { pairing: 'bluetoothOff', state: 'bluetoothOff', name: 'bluetooth-off' },
  { pairing: 'permissionRefused', state: 'permissionRefused', name: 'permission-refused' },
  { pairing: 'unavailable', state: 'unavailable', name: 'unavailable' },
] as const;

const VOICE_LISTS = [
  { voices: 'none', textKey: 'sound:voice.install.title', name: 'none-installed' },
  { voices: 'loading', textKey: 'sound:voice.checking', name: 'checking' },
  { voices: 'fails', textKey: 'sound:voice.checkFailed.title', name: 'check-failed' },
] as const;

export const SETTINGS_TOURS: Record<string, Tour> = {
  async settings(app, visitState) {
    await app.launch('/settings');
    await visitState('settings', { capturesAllPages: true });
    await openSheet(app, 'settings:heartRateLimit.label');
    await visitState('settings-heart-rate-limit');
    await closeSheet(app);
    await app.pressButton('settings:deleteAll.label');
    await app.expectText('settings:deleteAll.title');
    await visitState('settings-delete-dialog');

    await app.launch('/settings', {
      health: 'unavailable',
      location: 'blocked',
      motion: 'requestable',
      notifications: 'unavailable',
    });
    await app
      .getControl('button', 'settings:permissions.names.location')
      .evaluate((row) => row.scrollIntoView({ block: 'center' }));
    await visitState('settings-permissions');
  },

  async information(app, visitState) {
    await app.launch('/settings');
    for (const pageName of ['safety', 'privacy', 'licences']) {
      await app.pressButton(`information:${pageName}.title`);
      await app.expectText(`information:${pageName}.lead`);
      await visitState(`information-${pageName}`, { capturesAllPages: true });
      await app.pressButton('common:back');
    }
    await app.pressButton('information:licences.title');
    await app.page.getByRole('button', { name: /^Montserrat/ }).click();
    await expect(app.page.getByRole('dialog').getByRole('heading')).toBeInViewport();
    await visitState('information-licence-sheet');
  },

  async voice(app, visitState) {
    await app.launch('/settings', { speech: 'fails' });
    await openSheet(app, 'sound:voice.title');
    await app.expectText('sound:voice.captions.phoneKorean');
    await visitState('voice');
    await pressListen(app, 'sound:voice.names.builtIn');
    await app.expectText('sound:playing');
    await visitState('voice-playing');
    await pressListen(app, 'sound:voice.names.phoneKorean');
    await app.advanceClock(2 * SECOND_MS);
    await app.expectText('sound:sampleFailures.speechFailed');
    await visitState('voice-speech-failed');
    await app.getControl('radio', 'sound:voice.names.phoneEnglish').click();

    for (const { voices, textKey, name } of VOICE_LISTS) {
      await closeSheet(app);
      await app.setConditions({ voices });
      await openSheet(app, 'sound:voice.title');
      await app.expectText(textKey);
      await visitState(`voice-${name}`, { capturesAllPages: true });
    }
  },

  async 'background-sound'(app, visitState) {
    await app.launch('/settings');
    await openSheet(app, 'sound:background.title');
    await visitState('background-sound');
    await pressListen(app, 'sound:background.names.rain');
    await app.expectText('sound:playing');
    await visitState('background-sound-playing');
    await app.setConditions({ call: 'active' });
    await pressListen(app, 'sound:background.names.wind');
    await app.expectText('sound:sampleFailures.callActive');
    await visitState('background-sound-during-call');
  },

  async pairing(app, visitState) {
    const sensorRow = app.page.getByRole('button', { name: STAND_IN_SENSORS[1].name });
    await app.launch('/settings', { pairing: 'connectionFails' });
    await openSheet(app, 'watch:title');
    await visitState('pairing-idle');
    await app.pressButton('watch:search');
    await app.expectText('watch:states.searching.title');
    await visitState('pairing-searching');
    await app.advanceClock(STAND_IN_SEARCH_MS);
    await app.expectText('watch:states.found.title');
    await visitState('pairing-found', { capturesAllPages: true });
    await sensorRow.click();
    await app.expectText('watch:states.connecting.title');
    await visitState('pairing-connecting');
    await app.advanceClock(STAND_IN_CONNECTION_MS);
    await app.expectText('watch:states.failed.title');
    await visitState('pairing-failed');

    for (const { pairing, state, name } of FAILED_SEARCHES) {
      await app.setConditions({ pairing });
      await app.pressButton('watch:searchAgain');
      await app.advanceClock(STAND_IN_SEARCH_MS);
      await app.expectText(`watch:states.${state}.title`);
      await visitState(`pairing-${name}`);
    }
  },

  async 'pairing-connected'(app, visitState) {
    await app.launch('/settings', { pairing: 'watchAppInstalled' });
    await openSheet(app, 'watch:title');
    await app.expectText('watch:appleWatch.installed');
    await visitState('pairing-apple-watch');

    const settings = JSON.stringify({ heartSensor: STAND_IN_SENSORS[1] });
    await app.launch('/settings', { appleWatch: 'unsupported', settings });
    await openSheet(app, 'watch:title');
    await app.expectText('watch:states.connected.message');
    await visitState('pairing-connected');
  },
};
