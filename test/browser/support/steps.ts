import { expect } from '@playwright/test';

import { SECOND_MS } from '../../../src/model/time';
import { INJECTED_ERROR_MESSAGE, type AppDriver } from './appDriver';

export async function startWalk(app: AppDriver, minutes = 10) {
  await app.getControl('radio', 'home:length.minutesLabel', { minutes }).click();
  await app.pressButton('home:start');
  await app.expectText('walk:hold.caption');
}

export async function holdToPause(app: AppDriver) {
  await app.getControl('button', 'walk:hold.label').hover();
  await app.page.mouse.down();
  await app.expectText('walk:pause.title');
  await app.page.mouse.up();
}

/** Ends a walk after 30 s, which is too short for a closing, and waits for its report. */
export async function endShortWalk(app: AppDriver) {
  await app.advanceClock(30 * SECOND_MS);
  await holdToPause(app);
  await app.pressButton('walk:pause.end');
  await app.expectText('report:title');
}

/** A row's name starts with its date and time. */
export function getWalkRows(app: AppDriver) {
  return app.page.getByRole('button', { name: /\d:\d\d/ });
}

export async function swipeFirstWalk(app: AppDriver) {
  await app.swipeLeft(getWalkRows(app).first());
  await expect(app.getControl('button', 'report:deleteWalk')).toBeInViewport({ ratio: 0.9 });
}

export function pressDialogButton(app: AppDriver, key: string) {
  return app.page.getByRole('dialog').locator(app.getControl('button', key)).click();
}

export async function openSheet(app: AppDriver, key: string, values?: Record<string, string>) {
  await app.pressButton(key, values);
  await expect(app.page.getByRole('dialog').getByRole('heading').first()).toBeInViewport();
}

export function openGuidanceSheet(app: AppDriver) {
  const spacing = app.translate('home:spacings.normal');
  return openSheet(app, 'home:guidance.chipLabel', { spacing });
}

export function openMusicSheet(app: AppDriver) {
  const selection = app.translate('home:playlists.piano');
  return openSheet(app, 'home:music.change', { selection });
}

export async function closeSheet(app: AppDriver) {
  await app.pressButton('common:close');
  await expect(app.page.getByRole('dialog')).toBeHidden();
}

export function pressMusicButton(app: AppDriver) {
  return app.pressButton('home:music.open', { playlist: app.translate('home:playlists.piano') });
}

export function pressListen(app: AppDriver, nameKey: string) {
  return app.pressButton('sound:listen', { name: app.translate(nameKey) });
}

/** Makes a History row throw when it renders. */
export function injectRenderError(app: AppDriver) {
  return app.page.evaluate((message) => {
    window.phone.services.clock.getUtcOffsetMinutes = () => {
      throw new Error(message);
    };
  }, INJECTED_ERROR_MESSAGE);
}
