import * as fc from 'fast-check';

import { BACKGROUND_SOUNDS, VOICE_CHOICES } from '../../../src/model/sound';
import { CUE, startWalkAudio } from './audioFixture';
import { ASSETS, createDeviceServices } from './deviceOutputFixture';

const getPlayingClip = (spy) => spy.getPlayers(ASSETS.clip).find(({ playing }) => playing);

const ACTIONS = {
  playCue: ({ audio }) => audio.playCue(CUE),
  stopCue: ({ audio }) => audio.stopCue(),
  pause: ({ audio }) => audio.setPaused(true),
  resume: ({ audio }) => audio.setPaused(false),
  tick: ({ audio }) => audio.handleTick(),
  beginCall: ({ audioInterruptions }) => audioInterruptions.setCallActive(true),
  endCall: ({ audioInterruptions }) => audioInterruptions.setCallActive(false),
  finishClip: ({ spy }) => getPlayingClip(spy)?.finish(),
  failClip: ({ spy }) => getPlayingClip(spy)?.fail(),
  pausePlayers: ({ spy }) => spy.pauseAllPlayers(),
  toggleInterruption: ({ spy }) => (spy.isInterrupted = !spy.isInterrupted),
  rejectDeactivation: ({ spy }) => (spy.rejections = ['deactivate']),
  breakSpeech: ({ speechSynthesizer }) => speechSynthesizer.setSpeechBehavior('neverStart'),
};

const scenarios = fc.record({
  settings: fc.record({
    voice: fc.constantFrom(...VOICE_CHOICES),
    backgroundSound: fc.option(fc.constantFrom(...BACKGROUND_SOUNDS), { freq: 2 }),
    duckVol: fc.constantFrom(0.3, 1),
  }),
  steps: fc.array(
    fc.tuple(
      fc.oneof(fc.constant('playCue'), fc.constantFrom(...Object.keys(ACTIONS))),
      fc.constantFrom(0, 5, 15, 25, 100, 600, 3000),
    ),
    { maxLength: 20, size: 'max' },
  ),
});

function assertForAllScenarios(platform, { afterStep, afterClose }) {
  const property = fc.asyncProperty(scenarios, async ({ settings, steps }) => {
    const walk = startWalkAudio(settings, createDeviceServices(platform));
    for (const [action, delayMs] of steps) {
      ACTIONS[action](walk);
      await walk.clock.advanceBy(delayMs);
      afterStep?.(walk);
    }
    let timerCountAtClose = null;
    walk.audio.close().then(() => (timerCountAtClose = walk.clock.getTimerCount()));
    await walk.clock.advanceBy(3000);
    afterClose?.(walk, timerCountAtClose);
  });
  return fc.assert(property, { seed: 1, numRuns: 200 });
}

describe.each(['ios', 'android'])('after any sequence of events on %s', (platform) => {
  test('at most one voice is audible, and none during a call', () =>
    assertForAllScenarios(platform, {
      afterStep({ spy, speechSynthesizer, audioInterruptions }) {
        const clipCount = spy.getPlayingAssets().filter((asset) => asset === ASSETS.clip).length;
        const voiceCount = clipCount + Number(speechSynthesizer.isSpeaking());
        expect(voiceCount).toBeLessThanOrEqual(audioInterruptions.isCallActive() ? 0 : 1);
      },
    }));

  test('close restores music and releases everything', () =>
    assertForAllScenarios(platform, {
      afterClose({ spy, speechSynthesizer, audioInterruptions }, timerCount) {
        expect(spy).toMatchObject({ isMusicDucked: false, wasMusicStopped: false });
        expect(spy.getOpenPlayerCount()).toBe(0);
        expect(spy.openTaskIds.size).toBe(0);
        expect(speechSynthesizer.isSpeaking()).toBe(false);
        expect(audioInterruptions.getSubscriberCount()).toBe(0);
        expect(timerCount).toBe(0);
      },
    }));
});
