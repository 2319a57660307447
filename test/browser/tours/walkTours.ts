import { MINUTE_MS, SECOND_MS } from '../../../src/model/time';
import { holdToPause, startWalk } from '../support/steps';
import type { Tour } from './tour';

/** A second of a 20 min walk that is late in each phase, when its own sentence is showing. */
const PHASE_SECONDS = {
  settling: 10,
  feet: 100,
  'breath-steps': 380,
  body: 545,
  'sound-sight': 614,
  station: 630,
  'look-around': 935,
  'here-now': 1100,
  closing: 1120,
};

/** The time after which react-native-web reports a press. */
const PRESS_DELAY_MS = 50;
/** Fills a little more than half of the ring. */
const PARTIAL_HOLD_MS = 540;

export const WALK_TOURS: Record<string, Tour> = {
  async walk(app, visitState) {
    await app.launch();
    await startWalk(app, 20);
    let walkedSeconds = 0;
    for (const [phaseName, seconds] of Object.entries(PHASE_SECONDS)) {
      await app.advanceClock((seconds - walkedSeconds) * SECOND_MS);
      walkedSeconds = seconds;
      await visitState(`walk-${phaseName}`);
    }
    await app.pressButton('walk:hold.label');
    await app.expectText('walk:hold.hint');
    await visitState('walk-hold-hint');
  },

  async hold(app, visitState) {
    const { clock, mouse } = app.page;
    await clock.install();
    await app.launch();
    await startWalk(app, 20);
    await app.advanceClock(PHASE_SECONDS.closing * SECOND_MS);
    await app.getControl('button', 'walk:hold.label').hover();
    await app.waitUntilSettled();
    await clock.pauseAt((await app.page.evaluate(() => Date.now())) + 10 * SECOND_MS);
    await mouse.down();
    // Two runs, since React renders the press between them.
    await clock.runFor(PRESS_DELAY_MS);
    await clock.runFor(PARTIAL_HOLD_MS);
    await visitState('walk-hold', { isFrozen: true });
    await mouse.up();
    await clock.resume();
  },

  async pause(app, visitState) {
    await app.launch();
    await startWalk(app);
    await app.page.evaluate(() => window.phone.services.audioInterruptions.disconnectHeadphones());
    await app.expectText('walk:pause.reasons.headphones');
    await visitState('pause-headphones');
    await app.pressButton('walk:pause.resume');
    await app.advanceClock(3 * MINUTE_MS);
    await holdToPause(app);
    await visitState('pause');
    await app.pressButton('walk:pause.restLabel', { minutes: 3 });
    await app.expectText('walk:rest.inhale');
    await visitState('rest-inhale');
    await app.advanceClock(25 * SECOND_MS);
    await app.expectText('walk:rest.exhale');
    await visitState('rest-exhale');
    await app.reload();
    await app.expectText('walk:pause.reasons.relaunch');
    await visitState('pause-relaunch');
  },
};
