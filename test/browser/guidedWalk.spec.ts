import { expect, test } from './support/fixtures';
import { recordPlayback } from './support/playbackLog';
import { getWalkRows, startWalk } from './support/steps';

const WALK_TIMEOUT_MS = 300_000;

test('a 10 min walk plays every real clip to its end, and is stored', async ({ app, page }) => {
  test.setTimeout(WALK_TIMEOUT_MS);
  const readPlayback = await recordPlayback(page);
  await app.launch('/', { audio: 'real', speed: '60', heartRate: 'calm', network: 'offline' });

  await startWalk(app);
  await page.waitForURL('/report/*');

  const clips = await readPlayback();
  const cueCount = await page.evaluate(
    () => window.phone.services.haptics.played.filter(({ kind }) => kind === 'cue').length,
  );
  const phaseNames = clips.map(({ name }) => name.split('-')[0]);
  expect(clips).toHaveLength(cueCount);
  expect(clips.filter(({ hasEnded }) => !hasEnded)).toEqual([]);
  expect(phaseNames.slice(0, 3)).toEqual(['settling', 'settling', 'settling']);
  expect(phaseNames.slice(-3)).toEqual(['closing', 'closing', 'closing']);
  // The main walk lasts 450 s, and a normal interval is at most 72 s.
  expect(phaseNames.slice(3, -3).length).toBeGreaterThanOrEqual(7);

  await expect(app.getText(/^Saved on this phone and to/)).toBeVisible();
  await app.reload();
  await expect(app.getText('10:00').first()).toBeVisible();
  await expect(page.getByRole('img', { name: /^Your route/ })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Heart rate chart/ })).toBeVisible();
  await app.launch('/history');
  await expect(getWalkRows(app)).toHaveCount(1);
});
