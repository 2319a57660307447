import { MINUTE_MS, SECOND_MS } from '../../src/model/time';
import { CLOSING_MS } from '../../src/walk/phasePlan';
import { expect, test } from './support/fixtures';
import { holdToPause, startWalk } from './support/steps';

const CHECKPOINT_PERIOD_MS = 5 * SECOND_MS;

test.beforeEach(async ({ app }) => {
  await app.launch();
  await startWalk(app);
});

test('the walk shows no numbers', async ({ app }) => {
  await app.advanceClock(3 * MINUTE_MS);

  await expect(app.getText(/^[A-Z].+[.?]$/)).toHaveCount(1);
  await expect(app.getText(/\d/)).toHaveCount(0);
});

test('a short tap shows the hint and does not pause', async ({ app }) => {
  await app.pressButton('walk:hold.label');

  await app.expectText('walk:hold.hint');
  await expect(app.getControl('button', 'walk:pause.resume')).toBeHidden();
});

test('a hold pauses although the thumb drifts', async ({ app, page }) => {
  const pauseButton = app.getControl('button', 'walk:hold.label');
  await pauseButton.hover({ position: { x: 25, y: 41 } });

  await page.mouse.down();
  await pauseButton.hover({ position: { x: 55, y: 41 } });

  await app.expectText('walk:pause.title');
});

test('a walk is paused, rested, resumed and ended with its closing', async ({ app, page }) => {
  await app.advanceClock(2 * MINUTE_MS);
  await holdToPause(app);

  await app.pressButton('walk:pause.restLabel', { minutes: 1 });
  await app.advanceClock(MINUTE_MS - SECOND_MS);
  await expect(app.getControl('img', 'walk:rest.progress', { current: 6, total: 6 })).toBeVisible();
  await app.advanceClock(SECOND_MS);
  await app.pressButton('walk:pause.resume');

  await app.advanceClock(MINUTE_MS);
  await holdToPause(app);
  await app.pressButton('walk:pause.end');
  await app.expectText('walk:hold.caption');
  await app.advanceClock(CLOSING_MS);

  await expect(app.getText('4:30').first()).toBeVisible();
  await expect(page.locator('body')).toContainText(/2\s*Pauses\s*1\s*Rest/);
});

test('a walk reopens on Pause after a reload, and continues', async ({ app, page }) => {
  await app.advanceClock(4 * MINUTE_MS);

  await app.reload();
  await app.expectText('walk:pause.reasons.relaunch');
  await app.pressButton('walk:pause.resume');
  await app.advanceClock(6 * MINUTE_MS + CHECKPOINT_PERIOD_MS);

  await expect(app.getText('10:00').first()).toBeVisible();
  await expect(page.locator('body')).toContainText(/1\s*Pause/);
});

test('a walk that ends while locked shows its report on unlock', async ({ app }) => {
  await app.setConditions({ lock: 'locked' });
  await app.advanceClock(10 * MINUTE_MS);

  await app.setConditions({ lock: 'unlocked' });

  await expect(app.getText('10:00').first()).toBeVisible();
});

test('a walk that storage refused is saved by a retry', async ({ app }) => {
  await app.setConditions({ storage: 'full' });
  await app.advanceClock(10 * MINUTE_MS);
  await app.expectText('common:toasts.walkNotSaved');

  await app.setConditions({ storage: 'works' });
  await app.pressButton('common:retry');
  await app.expectText('common:toasts.walkSaved');

  await app.reload();
  await expect(app.getText('10:00').first()).toBeVisible();
});
