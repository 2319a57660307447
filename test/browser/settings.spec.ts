import {
  STAND_IN_CONNECTION_MS,
  STAND_IN_SEARCH_MS,
  STAND_IN_SENSORS,
} from '../../dev/standIns/heartSensorPairing';
import { SECOND_MS } from '../../src/model/time';
import { expect, test } from './support/fixtures';
import { recordPlayback } from './support/playbackLog';
import {
  closeSheet,
  openGuidanceSheet,
  openSheet,
  pressDialogButton,
  pressListen,
  startWalk,
} from './support/steps';

test('changed settings are kept after a reload', async ({ app, page }) => {
  const hapticsSwitch = app.getControl('switch', 'settings:haptics');
  await app.launch('/settings');
  await hapticsSwitch.click();
  await openSheet(app, 'settings:heartRateLimit.label');
  await page.getByRole('combobox').selectOption('135');
  await app.pressButton('settings:heartRateLimit.done');

  await app.reload();

  await expect(hapticsSwitch).not.toBeChecked();
  await app.expectText('settings:heartRateLimit.value', { bpm: 135 });
});

test('Delete all removes the walks and resets settings, but not sharing', async ({ app }) => {
  const settings = JSON.stringify({ analytics: false, haptics: false });
  await app.launch('/settings', { history: 'sample', settings });

  await app.pressButton('settings:deleteAll.label');
  await pressDialogButton(app, 'settings:deleteAll.confirm');

  await app.expectText('common:toasts.allDataDeleted');
  await expect(app.getControl('switch', 'settings:haptics')).toBeChecked();
  await expect(app.getControl('switch', 'settings:statistics.label')).not.toBeChecked();
  await app.launch('/history');
  await app.expectText('history:empty.title');
});

test('releasing the volume slider plays a real clip', async ({ app, page }) => {
  const readPlayback = await recordPlayback(page);
  await app.launch('/settings', { audio: 'real' });

  await app.swipeLeft(app.getControl('slider', 'settings:voiceVolume'));

  await expect.poll(async () => (await readPlayback())[0]?.playedSeconds).toBeGreaterThan(0);
});

test('Listen plays the real background loop', async ({ app, page }) => {
  const readPlayback = await recordPlayback(page);
  await app.launch('/settings', { audio: 'real' });
  await openSheet(app, 'sound:background.title');

  await pressListen(app, 'sound:background.names.rain');

  await expect.poll(async () => (await readPlayback())[0]?.playedSeconds).toBeGreaterThan(0);
  expect(await readPlayback()).toMatchObject([{ name: 'rain' }]);
});

test("the phone's English voice speaks the sentence on screen", async ({ app, page }) => {
  await app.launch();
  await openGuidanceSheet(app);
  await app.getControl('radio', 'sound:voice.names.phoneEnglish').click();
  await closeSheet(app);

  await startWalk(app);
  await app.advanceClock(SECOND_MS);

  const [utterance] = await page.evaluate(
    () => window.phone.services.speechSynthesizer.spokenUtterances,
  );
  await expect(app.getText(utterance.text)).toBeVisible();
});

test('a paired sensor is kept after a reload', async ({ app, page }) => {
  const [{ name }] = STAND_IN_SENSORS;
  await app.launch('/settings');
  await openSheet(app, 'watch:title');
  await app.pressButton('watch:search');
  await app.advanceClock(STAND_IN_SEARCH_MS);
  await page.getByRole('button', { name }).click();
  await app.advanceClock(STAND_IN_CONNECTION_MS);
  await app.expectText('watch:states.connected.message');

  await app.reload();

  await expect(app.getControl('button', 'watch:title')).toContainText(name);
});
