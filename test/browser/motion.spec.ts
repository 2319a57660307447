import { MINUTE_MS } from '../../src/model/time';
import { expect, test } from './support/fixtures';
import { closeSheet, holdToPause, openMusicSheet, startWalk } from './support/steps';

// The other tests run with reduced motion.
test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('with every animation running, a walk reaches its report', async ({ app }) => {
  await app.launch();
  await openMusicSheet(app);
  await closeSheet(app);
  await startWalk(app);
  await app.advanceClock(1.5 * MINUTE_MS);
  await holdToPause(app);
  await app.pressButton('walk:pause.restLabel', { minutes: 1 });
  await app.pressButton('walk:rest.skip');
  await app.pressButton('walk:pause.end');

  await expect(app.getText('1:30').first()).toBeVisible();
  await app.pressButton('report:done');
  await app.pressButton('home:history');
});
